{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% block heading %}{{ t("사용자", "Users") }}{% endblock %}
{% block description %}{{ t("검색어가 없으면 최근에 이용이 제한된 사용자를 보여 드려요.", "Without a search, this lists the most recently suspended users.") }}{% endblock %}
{% block content %}
{{ controls.search(t("닉네임", "Nickname")) }}
{% if users %}
<div class="table" tabindex="0">
  <table>
    <thead><tr><th>{{ t("닉네임", "Nickname") }}</th><th>{{ t("가입", "Joined") }}</th></tr></thead>
    <tbody>
      {% for user in users %}<tr><td>{{ controls.user_link(user) }}</td><td class="secondary">{{ controls.timestamp(user.created_at) }}</td></tr>{% endfor %}
    </tbody>
  </table>
</div>
{{ controls.truncation_notice(users) }}
{% else %}
{{ controls.empty_state(t("찾는 사용자가 없어요.", "No users found.") if query else t("이용이 제한된 사용자가 없어요.", "Nobody is suspended.")) }}
{% endif %}
{% endblock %}
