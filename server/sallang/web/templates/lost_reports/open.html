{% extends "public_layout.html" %}
{% block head %}
<meta property="og:title" content="{{ self.heading() }}">
<meta property="og:description" content="{{ summary.area }} · {{ summary.traits }}">
<meta property="og:image" content="{{ flyer_url }}">
{% endblock %}
{% block content %}
{% if report.dog.photo_url %}
<img src="{{ report.dog.photo_url }}" alt="{{ report.dog.name }}">
{% endif %}
<div>
  <h1>{% block heading %}{{ texts.open_title }} · {{ report.dog.name }}{% endblock %}</h1>
  <p class="secondary">{{ summary.traits }}</p>
</div>
<section class="card stack tone-danger">
  <div>
    <h2>{{ texts.contact }}</h2>
    <p class="contact">{{ report.contact }}</p>
  </div>
  {% if report.phone_number %}
  <a class="button button-danger" href="tel:{{ report.phone_number }}">{{ texts.call }}</a>
  {% endif %}
</section>
<dl class="card">
  <dt>{{ texts.when }}</dt>
  <dd>{{ summary.last_seen_time }}</dd>
  <dt>{{ texts.where }}</dt>
  <dd>{{ summary.area }}</dd>
  {% if report.description %}
  <dt>{{ texts.description }}</dt>
  <dd class="user-text">{{ report.description }}</dd>
  {% endif %}
</dl>
<p class="card tone-cream">{{ texts.advice }}</p>
<a class="button button-secondary" href="{{ map_url }}">{{ texts.open_map }}</a>
<a class="button button-secondary" href="{{ flyer_url }}">{{ texts.open_flyer }}</a>
<a class="button" href="sallang://lost-reports/{{ report.id }}">{{ texts.open_app }}</a>
{% endblock %}
