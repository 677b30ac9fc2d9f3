{# Forms, links and states that several pages share. #}
{% macro hidden_fields() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
<input type="hidden" name="return_path" value="{{ current_path }}">
{% endmacro %}

{% macro action(path, text, style="") %}
<form method="post" action="/admin/{{ path }}">
  {{ hidden_fields() }}
  <button class="button {{ style }}">{{ text }}</button>
</form>
{% endmacro %}

{% macro action_with_reason(path, text) %}
<details>
  <summary class="button button-secondary">{{ text }}…</summary>
  <form class="panel stack" method="post" action="/admin/{{ path }}">
    {{ hidden_fields() }}
    <label>{{ t("사유 (당사자에게 그대로 전달돼요)", "Reason (the affected user will read it)") }}
      <textarea name="reason" maxlength="{{ max_reason_length }}" required></textarea>
    </label>
    <div><button class="button button-danger">{{ text }}</button></div>
  </form>
</details>
{% endmacro %}

{% macro search(text) %}
<form class="search" role="search">
  <label>{{ text }}<input type="search" name="query" value="{{ query }}" maxlength="100"></label>
  <button class="button">{{ t("검색", "Search") }}</button>
</form>
{% endmacro %}

{% macro user_link(user) %}
{% if user %}
<a href="/admin/users/{{ user.id }}">{{ user.nickname or t("닉네임 없음", "No nickname") }}</a>
{%- if user.suspended_at %} <span class="badge tone-danger">{{ t("이용 제한", "Suspended") }}</span>{% endif %}
{% else %}
{{ t("탈퇴한 사용자", "Deleted user") }}
{% endif %}
{% endmacro %}

{% macro place_link(place) %}<a href="/admin/places/{{ place.id }}">{{ place.name }}</a>{% endmacro %}

{% macro timestamp(instant) %}<time datetime="{{ instant.isoformat() }}">{{ format_time(instant) }}</time>{% endmacro %}

{% macro photos(urls) %}
{% if urls %}
<div class="row photos">
  {% for url in urls %}<a href="{{ url }}"><img src="{{ url }}?size=thumbnail" alt="{{ t('사진', 'Photo') }} {{ loop.index }}"></a>{% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro empty_state(text) %}
<div class="stack empty">{% include "admin/mascot.svg" %}<p class="secondary">{{ text }}</p></div>
{% endmacro %}

{% macro truncation_notice(results) %}
{% if results | length == max_result_count %}
<p class="secondary">{{ t("처음 %d건만 보여요. 검색어를 더 자세히 적어 주세요.", "These are the first %d results. Narrow the search to see others.") % max_result_count }}</p>
{% endif %}
{% endmacro %}

{% macro next_page_link(page) %}
{% if page.next_cursor %}
<div><a class="button button-secondary" href="?cursor={{ page.next_cursor }}">{{ t("다음 페이지", "Next page") }}</a></div>
{% endif %}
{% endmacro %}

{% macro import_status(run) %}
<span class="badge tone-{{ {'succeeded': 'success', 'failed': 'danger', 'running': 'cream'}[run.status] }}">{{ label(run.status) }}</span>
{% endmacro %}

{% macro audit_table(entries) %}
{% if entries %}
<div class="table" tabindex="0">
  <table class="audit-table">
    <thead>
      <tr>
        <th>{{ t("시각", "Time") }}</th><th>{{ t("운영자", "Moderator") }}</th><th>{{ t("처리", "Decision") }}</th>
        <th>{{ t("대상", "Subject") }}</th><th>{{ t("사유", "Reason") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for entry in entries %}
      <tr>
        <td class="secondary">{{ timestamp(entry.created_at) }}</td>
        <td>{{ entry.moderator.username }}</td>
        <td><strong>{{ label(entry.action) }}</strong>{% if entry.content_type %} · {{ label(entry.content_type) }}{% endif %}</td>
        <td>
          {% if entry.place %}{{ place_link(entry.place) }}{% endif %}
          {{ " · " if entry.place and entry.user }}
          {% if entry.user %}{{ user_link(entry.user) }}{% endif %}
          {% if entry.action == "merge_place" %} ← <a href="/admin/places/{{ entry.target_id }}">{{ t("중복 장소", "duplicate") }}</a>{% endif %}
        </td>
        <td class="user-text">{{ entry.reason or "" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<p class="panel secondary">{{ t("아직 처리 기록이 없어요.", "No decisions yet.") }}</p>
{% endif %}
{% endmacro %}
