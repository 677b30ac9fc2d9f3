{% extends "admin/page.html" %}
{% set messages = {
  "already_decided": t("다른 운영자가 먼저 처리했거나 상태가 바뀌었어요.", "Another moderator decided this first, or its state has changed."),
  "not_found": t("삭제됐거나 없는 항목이에요.", "This item was deleted or does not exist."),
  "has_owner": t("인증된 사장님이 이미 있어요. 먼저 그 인증을 해제해 주세요.", "The place already has another verified owner. Revoke them first."),
  "place_not_listed": t("폐업했거나 반려된 장소예요.", "The place is closed or rejected."),
  "field_set_by_owner": t("사장님이 직접 입력한 정보라 바꿀 수 없어요.", "The owner set this field, so a report can't change it."),
  "owner_review": t("이 장소의 사장님이 쓴 후기라 복구할 수 없어요.", "The review's author now owns the place, so it stays hidden."),
  "invalid_merge": t("서로 다른 두 장소를 골라 주세요.", "Choose two different places."),
  "invalid_reason": t("사유를 1~%d자로 적어 주세요.", "Give a reason of 1 to %d characters.") % max_reason_length,
  "invalid_csrf_token": t("오래된 페이지예요. 다시 열고 시도해 주세요.", "The page was out of date. Open it again and retry."),
  "rate_limited": t("로그인 시도가 너무 많아요. 15분 뒤에 다시 시도해 주세요.", "Too many sign-in attempts. Try again in 15 minutes."),
  "service_unavailable": t("데이터베이스에 연결하지 못했어요. 잠시 뒤 다시 시도해 주세요.", "The database is unavailable. Try again shortly."),
} %}
{% block heading %}{{ t("요청을 처리하지 못했어요", "That didn't go through") }}{% endblock %}
{% block body %}
<main class="centered stack">
  {% include "admin/mascot.svg" %}
  <h1>{{ self.heading() }}</h1>
  <p class="panel tone-cream" role="alert">{{ messages.get(code, t("주소나 입력값이 올바르지 않아요.", "The address or a value is invalid.")) }}</p>
  <a class="button" href="{{ back_path }}">{{ t("돌아가기", "Go back") }}</a>
</main>
{% endblock %}
