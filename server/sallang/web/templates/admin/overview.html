{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% block heading %}{{ t("오늘의 운영", "Overview") }}{% endblock %}
{% block description %}{{ t("기다리는 일 %d건. 오래된 것부터 보여 드려요.", "Waiting for a decision: %d. Each queue shows its oldest item first.") % (queue_counts.values() | sum) }}{% endblock %}
{% block content %}
<div class="columns">
  {% for queue, count in queue_counts.items() %}
  <a class="card tile {{ 'tone-primary' if count }}" href="/admin/queues/{{ queue }}"><span>{{ label(queue) }}</span><strong>{{ count }}</strong></a>
  {% endfor %}
</div>
{% if last_run %}
<p class="panel row">
  <a href="/admin/imports">{{ t("마지막 가져오기", "Last import") }}</a>
  {{ label(last_run.kind) }} <small>{{ controls.timestamp(last_run.created_at) }}</small> {{ controls.import_status(last_run) }}
</p>
{% endif %}
<h2>{{ t("최근 처리", "Recent decisions") }}</h2>
{{ controls.audit_table(entries) }}
{% endblock %}
