{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% block heading %}{{ t("데이터 가져오기", "Import runs") }}{% endblock %}
{% block description %}{{ t("실패한 실행은 아무것도 바꾸지 않아요.", "A failed run changes nothing.") }}{% endblock %}
{% block content %}
{% if page.items %}
<div class="table" tabindex="0">
  <table>
    <thead>
      <tr>
        <th>{{ t("시작", "Started") }}</th><th>{{ t("데이터", "Source") }}</th><th>{{ t("결과", "Result") }}</th>
        {% for name in (t("전체", "Records"), t("추가", "Created"), t("수정", "Updated"), t("제외", "Removed"), t("건너뜀", "Skipped")) %}<th class="number">{{ name }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for run in page.items %}
      <tr>
        <td class="secondary">{{ controls.timestamp(run.created_at) }}</td>
        <td>
          <strong>{{ label(run.kind) }}</strong> <small>{{ run.input_name }}</small>
          {% if run.error_message %}<p class="panel tone-danger">{{ run.error_message }}</p>{% endif %}
          {% if run.warnings %}
          <details>
            <summary>{{ t("경고", "Warnings") }} {{ run.warnings | length }}</summary>
            <ul>{% for warning in run.warnings %}<li><small>{{ warning }}</small></li>{% endfor %}</ul>
          </details>
          {% endif %}
        </td>
        <td>{{ controls.import_status(run) }}</td>
        {% for count in (run.record_count, run.created_count, run.updated_count, run.removed_count, run.skipped_count) %}<td class="number">{{ "{:,}".format(count) }}</td>{% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ controls.empty_state(t("아직 실행한 적이 없어요.", "No import has run yet.")) }}
{% endif %}
{{ controls.next_page_link(page) }}
{% endblock %}
