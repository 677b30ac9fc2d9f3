{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% block heading %}{{ label(queue) }}{% endblock %}
{% block content %}
{% for row in page.items %}
<article class="card item stack">{% block item scoped %}{% endblock %}</article>
{% else %}
{{ controls.empty_state(t("남은 일이 없어요.", "Nothing is waiting.")) }}
{% endfor %}
{{ controls.next_page_link(page) }}
{% endblock %}
