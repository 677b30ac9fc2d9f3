{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block description %}{{ t("반영하면 장소 정보가 바로 바뀌고, 내용이 같은 신고도 함께 처리돼요.", "Accepting changes the place at once, and settles identical reports too.") }}{% endblock %}
{% block item %}
{% set place, report = row.Place, row.ErrorReport %}
{{ place_facts.heading(place, row.queued_at) }}
<p class="secondary">{{ place.address }}{% if place.phone %} · <span class="number">{{ place.phone }}</span>{% endif %}</p>
<div class="columns">
  <div class="panel">
    <small>{{ t("현재", "Current") }}{% if report.field not in ("closed", "no_dogs") %} · {{ label(report.field) }}{% endif %}</small>
    {% if report.field == "closed" %}{{ label(place.status) }}
    {% else %}{{ place_facts.field_value("pet_policy" if report.field == "no_dogs" else report.field, place) }}{% endif %}
  </div>
  <div class="panel tone-primary">
    <small>{{ t("제안", "Proposed") }}</small>
    {% if report.field in ("closed", "no_dogs") %}{{ label(report.field) }}
    {% else %}{{ place_facts.field_value(report.field, report.proposal) }}{% endif %}
    {% if report.field == "location" %} · {{ t("%s 이동", "moves %s") % format_distance(measure_distance(place, report.proposal)) }}{% endif %}
  </div>
</div>
<p>{{ controls.user_link(row.User) }}{% if report.note %} · <span class="user-text">{{ report.note }}</span>{% endif %}</p>
<div class="row actions">
  {% if is_overruled_by_owner(report, place) %}
  <p class="panel tone-cream">{{ t("사장님이 직접 입력한 정보라 바꿀 수 없어요.", "The owner set this field, so a report can't change it.") }}</p>
  {% else %}
  {{ controls.action("error-reports/%s/accept" % report.id, t("반영", "Accept")) }}
  {% endif %}
  {{ controls.action_with_reason("error-reports/%s/reject" % report.id, t("반려", "Reject")) }}
</div>
{% endblock %}
