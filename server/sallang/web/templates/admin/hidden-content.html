{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/content-item.html" as content_item with context %}
{% block heading %}{{ t("숨긴 글", "Hidden content") }}{% endblock %}
{% block description %}{{ t("최근에 숨긴 순서예요.", "Most recently hidden first.") }}{% endblock %}
{% block content %}
{% for row in page.items %}
{% set item = load_content_item(row.content_type, row.item_id) %}
{% if item %}
<article class="card item stack">
  {{ content_item.details(item) }}
  {{ controls.action("content/%s/%s/restore" % (item.content_type, item.id), t("복구", "Restore"), "button-secondary") }}
</article>
{% endif %}
{% else %}
{{ controls.empty_state(t("숨긴 글이 없어요.", "Nothing is hidden.")) }}
{% endfor %}
{{ controls.next_page_link(page) }}
{% endblock %}
