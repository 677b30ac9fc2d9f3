{% extends "admin/page.html" %}
{% block heading %}{{ t("운영자 로그인", "Moderator sign-in") }}{% endblock %}
{% block body %}
<main class="centered">
  <form class="stack" method="post" action="/admin/sign-in">
    {% include "admin/mascot.svg" %}
    <div>
      <h1>{{ self.heading() }}</h1>
      <p class="secondary">{{ t("살랑의 지도와 동네 글을 관리해요.", "Look after Sallang's map and feed.") }}</p>
    </div>
    {% if refused_username is not none %}
    <p class="panel tone-danger" role="alert">{{ t("아이디나 비밀번호가 맞지 않아요.", "The username or password is wrong.") }}</p>
    {% endif %}
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    <label>{{ t("아이디", "Username") }}
      <input name="username" value="{{ refused_username or '' }}" autocomplete="username" autocapitalize="none" required {{ 'autofocus' if not refused_username }}>
    </label>
    <label>{{ t("비밀번호", "Password") }}
      <input name="password" type="password" autocomplete="current-password" required {{ 'autofocus' if refused_username }}>
    </label>
    <button class="button">{{ t("로그인", "Sign in") }}</button>
  </form>
</main>
{% endblock %}
