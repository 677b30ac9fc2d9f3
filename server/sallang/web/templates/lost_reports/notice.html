{% extends "public_layout.html" %}
{% block content %}
<section class="card notice stack {{ 'tone-success' if notice == 'found' }}">
  <h1>{% block heading %}{{ texts[notice ~ "_title"] }}{% endblock %}</h1>
  <p>{{ texts[notice ~ "_message"] }}</p>
</section>
{% endblock %}
