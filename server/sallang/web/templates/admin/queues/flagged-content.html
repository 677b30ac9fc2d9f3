{% extends "admin/queue.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/content-item.html" as content_item with context %}
{% block description %}{{ t("숨긴 글은 목록과 별점에서 빠지고, 언제든 복구할 수 있어요.", "Hidden content leaves every list and rating, and can be restored.") }}{% endblock %}
{% block item %}
{% set item = load_content_item(row.content_type, row.item_id) %}
{% if item %}
{% set path = "content/%s/%s/" % (item.content_type, item.id) %}
{{ content_item.details(item) }}
<div class="row actions">
  {{ controls.action(path ~ "dismiss", t("문제없음", "Dismiss flags")) }}
  {{ controls.action_with_reason(path ~ "hide?queue=" ~ queue, t("숨기기", "Hide")) }}
  {% if item.body.owner_reply %}{{ controls.action_with_reason(path ~ "remove-reply", t("답글만 삭제", "Remove the reply")) }}{% endif %}
</div>
{% endif %}
{% endblock %}
