{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block description %}{{ t("보호자 3명이 확인하거나 운영자가 승인하면 정식 장소가 돼요.", "A place becomes active with three confirmations or your approval.") }}{% endblock %}
{% block item %}
{% set place = row.Place %}
{{ place_facts.heading(place, row.queued_at) }}
{{ place_facts.facts(place) }}
{{ controls.photos(place.photo_urls) }}
<p class="secondary">{{ t("등록한 사람", "Registered by") }} {{ controls.user_link(row.User) }}</p>
{% for similar_place in list_similar_places(place) %}
<p class="panel tone-cream">
  {{ t("근처에 이름이 비슷한 곳이 있어요", "A place nearby has a similar name") }}: <strong>{{ similar_place.name }}</strong> ·
  <a href="/admin/places/{{ place.id }}/merge/{{ similar_place.id }}">{{ t("비교하기", "Compare") }}</a>
</p>
{% endfor %}
<div class="row actions">
  {{ controls.action("places/%s/approve" % place.id, t("승인", "Approve")) }}
  {{ controls.action_with_reason("places/%s/reject" % place.id, t("반려", "Reject")) }}
</div>
{% endblock %}
