{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block description %}{{ t("서류의 상호와 주소가 장소와 같은지 확인해 주세요. 서류는 결정과 함께 삭제돼요.", "Check the document's name and address against the place. Your decision deletes the document.") }}{% endblock %}
{% block item %}
{% set place, claim = row.Place, row.OwnerClaim %}
{{ place_facts.heading(place, row.queued_at) }}
<div class="columns">
  <a class="document" href="/admin/claims/{{ claim.id }}/document">
    <img src="/admin/claims/{{ claim.id }}/document" alt="{{ t('사업자 서류', 'Business document') }}" loading="lazy">
  </a>
  <div class="stack">
    {{ place_facts.facts(place, ("name", "address", "location", "phone")) }}
    <div class="panel">
      <small>{{ t("신청한 사람", "Claimed by") }}</small>
      {{ controls.user_link(row.User) }}
      <p class="user-text">{{ claim.note or "" }}</p>
    </div>
    {% if place.verified_owner_id %}
    <p class="panel tone-cream">{{ t("인증된 사장님이 이미 있어요. 승인하려면 장소 페이지에서 먼저 해제해 주세요.", "The place has a verified owner. To approve, first revoke them on the place's page.") }}</p>
    {% endif %}
  </div>
</div>
<div class="row actions">
  {% if not place.verified_owner_id and place.status in ("pending", "active") %}
  {{ controls.action("claims/%s/approve" % claim.id, t("승인", "Approve")) }}
  {% endif %}
  {{ controls.action_with_reason("claims/%s/reject" % claim.id, t("반려", "Reject")) }}
</div>
{% endblock %}
