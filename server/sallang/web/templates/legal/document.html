{% extends "public_layout.html" %}
{% block content %}
<h1>{% block heading %}{{ document.title }}{% endblock %}</h1>
<p class="card tone-cream">{{ document.summary }}</p>
{% for section in document.sections.values() %}
<section><h2>{{ section.heading }}</h2><p class="secondary">{{ section.body }}</p></section>
{% endfor %}
{% if operator_name or contact_email %}
<section class="card">
  <h2>{{ "운영자" if language == "ko" else "Operator" }}</h2>
  {% if operator_name %}<p>{{ operator_name }}</p>{% endif %}
  {% if contact_email %}<a href="mailto:{{ contact_email }}">{{ contact_email }}</a>{% endif %}
</section>
{% endif %}
{% endblock %}
