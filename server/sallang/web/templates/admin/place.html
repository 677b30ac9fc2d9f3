{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block heading %}{{ place.name }}{% endblock %}
{% block description %}{{ place.region_label }} {{ place_facts.badges(place) }}{% endblock %}
{% block content %}
<section class="card item stack">
  {{ place_facts.facts(place) }}
  {{ controls.photos(place.photo_urls) }}
  <div class="row actions">
    {% if place.status == "pending" %}
    {{ controls.action("places/%s/approve" % place.id, t("승인", "Approve")) }}
    {{ controls.action_with_reason("places/%s/reject" % place.id, t("반려", "Reject")) }}
    {% elif place.status == "active" %}
    {{ controls.action_with_reason("places/%s/close" % place.id, t("폐업 처리", "Close place")) }}
    {% elif place.status == "closed" %}
    {{ controls.action("places/%s/reopen" % place.id, t("폐업 취소", "Reopen")) }}
    {% endif %}
  </div>
</section>
{% if ownership %}
<section class="card item row spread actions">
  <div><h2>{{ t("인증된 사장님", "Verified owner") }}</h2>{{ controls.user_link(ownership.User) }}</div>
  {{ controls.action_with_reason("claims/%s/revoke" % ownership.OwnerClaim.id, t("인증 해제", "Revoke owner")) }}
</section>
{% endif %}
{% if place.status != "rejected" %}
<h2>{{ t("중복 장소 합치기", "Merge a duplicate") }}</h2>
{{ controls.search(t("같은 곳으로 보이는 장소의 이름이나 주소", "Name or address of the same venue")) }}
{% if candidates %}{{ place_facts.table(candidates, place) }}
{% else %}<p class="panel secondary">{{ t("찾는 장소가 없어요.", "No places found.") if query else t("근처에 다른 장소가 없어요.", "No other place is nearby.") }}</p>{% endif %}
{% endif %}
<h2>{{ t("처리 기록", "Decisions") }}</h2>
{{ controls.audit_table(entries) }}
{% endblock %}
