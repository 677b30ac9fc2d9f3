{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block description %}{{ t("공식 목록 등록은 자율이라, 빠졌다고 폐업한 것은 아니에요. 공식 배지는 이미 내렸어요.", "Listing is voluntary, so leaving does not prove closure. The official badge is already gone.") }}{% endblock %}
{% block item %}
{% set place = row.Place %}
{{ place_facts.heading(place, row.queued_at) }}
{{ place_facts.facts(place, ("address", "location", "phone", "pet_policy")) }}
<div class="row actions">
  {{ controls.action("places/%s/keep?queue=%s" % (place.id, queue), t("그대로 유지", "Keep listed")) }}
  {{ controls.action_with_reason("places/%s/close?queue=%s" % (place.id, queue), t("폐업 처리", "Close place")) }}
</div>
{% endblock %}
