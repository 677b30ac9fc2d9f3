{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% block heading %}{{ t("처리 기록", "Audit log") }}{% endblock %}
{% block description %}{{ t("운영자의 모든 결정이에요. 시각은 한국 기준이에요.", "Every moderator's decisions, newest first, in Korean time.") }}{% endblock %}
{% block content %}
{{ controls.audit_table(page.items) }}
{{ controls.next_page_link(page) }}
{% endblock %}
