{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/content-item.html" as content_item with context %}
{% block heading %}{{ t("숨긴 글", "Hidden content") }}{% endblock %}
{% block description %}{{ t("최근에 숨긴 순서예요.", "Most recently hidden first.") }}{% endblock %}
{% block content %}
{% if page.items %}{{ content_item.list_page(page) }}
{% else %}{{ controls.empty_state(t("숨긴 글이 없어요.", "Nothing is hidden.")) }}{% endif %}
{% endblock %}
