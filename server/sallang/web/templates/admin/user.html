{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/content-item.html" as content_item with context %}
{% block heading %}{{ user.nickname or t("닉네임 없음", "No nickname") }}{% endblock %}
{% block description %}{{ t("가입", "Joined") }} {{ controls.timestamp(user.created_at) }}{% endblock %}
{% block content %}
<section class="card item stack">
  {% if user.suspended_at %}
  <p class="panel tone-danger"><strong>{{ t("이용 제한 중", "Suspended") }}</strong> · {{ controls.timestamp(user.suspended_at) }}</p>
  {% endif %}
  <p class="secondary">{{ t("이용이 제한되면 글을 올릴 수 없고, 이름이 붙은 글은 목록과 별점에서 빠져요. 강아지 기록은 계속 쓸 수 있어요.", "A suspended user can't publish, and their named content leaves lists and ratings. They can still keep their dog's log.") }}</p>
  <div class="row actions">
    {% if user.suspended_at %}{{ controls.action("users/%s/reinstate" % user.id, t("제한 해제", "Reinstate")) }}
    {% else %}{{ controls.action_with_reason("users/%s/suspend" % user.id, t("이용 제한", "Suspend")) }}{% endif %}
  </div>
</section>
{% if claims %}
<h2>{{ t("가게", "Shops") }}</h2>
<ul class="panel stack">
  {% for claim, place in claims %}
  <li>{{ controls.place_link(place) }} <span class="badge tone-{{ 'primary' if claim.status == 'approved' else 'cream' }}">{{ label(claim.status) }}</span></li>
  {% endfor %}
</ul>
{% endif %}
<h2>{{ t("처리 기록", "Decisions") }}</h2>
{{ controls.audit_table(entries) }}
<h2>{{ t("작성한 글", "Posts, comments and reviews") }}</h2>
{% if page.items %}{{ content_item.list_page(page) }}
{% else %}<p class="panel secondary">{{ t("작성한 글이 없어요.", "Nothing published yet.") }}</p>{% endif %}
{% endblock %}
