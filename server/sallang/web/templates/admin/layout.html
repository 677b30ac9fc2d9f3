{% extends "admin/page.html" %}
{% macro link(path, text, count=none) %}
<li>
  <a href="{{ path }}" {% if current_path.startswith(path) %}aria-current="page"{% endif %}>
    {{ text }}
    {% if count is not none %}<span class="badge {{ 'has-items' if count }}">{{ count }}</span>{% endif %}
  </a>
</li>
{% endmacro %}
{% block body %}
<a class="button skip-link" href="#content">{{ t("본문으로 건너뛰기", "Skip to content") }}</a>
<div class="shell">
  <header class="sidebar">
    <div class="stack">
      <a class="brand" href="/admin/">{% include "admin/mascot.svg" %}{{ t("살랑 운영", "Sallang admin") }}</a>
      <nav aria-label="{{ t('처리할 일', 'Queues') }}">
        <h2>{{ t("처리할 일", "Queues") }}</h2>
        <ul>
          {% for queue, count in queue_counts.items() %}{{ link("/admin/queues/" ~ queue, label(queue), count) }}{% endfor %}
        </ul>
      </nav>
      <nav aria-label="{{ t('찾아보기', 'Records') }}">
        <h2>{{ t("찾아보기", "Records") }}</h2>
        <ul>
          {{ link("/admin/places", t("장소", "Places")) }}
          {{ link("/admin/users", t("사용자", "Users")) }}
          {{ link("/admin/hidden-content", t("숨긴 글", "Hidden content")) }}
          {{ link("/admin/imports", t("데이터 가져오기", "Import runs")) }}
          {{ link("/admin/audit-log", t("처리 기록", "Audit log")) }}
        </ul>
      </nav>
      <form class="account row spread" method="post" action="/admin/sign-out">
        <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
        <small>{{ moderator.username }}</small>
        <button class="button button-secondary">{{ t("로그아웃", "Sign out") }}</button>
      </form>
    </div>
  </header>
  <main id="content" class="stack" tabindex="-1">
    <div>
      <h1>{{ self.heading() }}</h1>
      <p class="secondary">{% block description %}{% endblock %}</p>
    </div>
    {% if completed_action %}
    <p class="panel tone-success" role="status"><strong>{{ t("처리했어요", "Done") }}</strong> · {{ label(completed_action) }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
