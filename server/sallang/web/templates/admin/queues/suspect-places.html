{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block description %}{{ t("3명 이상이 폐업했거나 강아지를 받지 않는다고 알려 준 곳이에요.", "Three or more guardians say that these have closed or turn dogs away.") }}{% endblock %}
{% block item %}
{% set place = row.Place %}
{% set reports = list_suspect_reports(place.id) %}
{% set no_dogs_report = reports | map(attribute="ErrorReport") | selectattr("field", "eq", "no_dogs") | first | default(none) %}
{{ place_facts.heading(place, row.queued_at) }}
<div class="columns">
  {{ place_facts.facts(place, ("address", "location", "phone", "pet_policy")) }}
  <ul class="panel stack">
    {% for report, reporter in reports %}
    <li>
      <span class="badge tone-danger">{{ label(report.field) }}</span>
      {{ controls.user_link(reporter) }} <small>{{ controls.timestamp(report.created_at) }}</small>
      <p class="user-text">{{ report.note or "" }}</p>
    </li>
    {% endfor %}
  </ul>
</div>
<div class="row actions">
  {{ controls.action("places/%s/keep?queue=%s" % (place.id, queue), t("그대로 유지", "Keep listed")) }}
  {% if no_dogs_report and not is_overruled_by_owner(no_dogs_report, place) %}
  {{ controls.action("error-reports/%s/accept" % no_dogs_report.id, t("동반 불가로 표시", "Mark as no dogs"), "button-secondary") }}
  {% endif %}
  {{ controls.action_with_reason("places/%s/close?queue=%s" % (place.id, queue), t("폐업 처리", "Close place")) }}
</div>
{% endblock %}
