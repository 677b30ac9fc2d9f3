{% import "admin/controls.html" as controls with context %}
{% macro details(item) %}
<div class="row spread">
  <div class="row">
    <h2>{{ label(item.content_type) }}</h2>
    {% for reason, count in item.flag_counts.most_common() %}<span class="badge tone-danger">{{ label(reason) }} × {{ count }}</span>{% endfor %}
  </div>
  <small>{{ controls.timestamp(item.created_at) }}</small>
</div>
<p class="secondary">
  {{ t("익명", "Anonymous") if item.content_type == "one_liner" else controls.user_link(item.author) }}
  {% if item.place %} · {{ controls.place_link(item.place) }}{% endif %}
  {% if item.body.rating %} · ★ {{ item.body.rating }}{% endif %}
</p>
<p class="panel user-text">{{ item.body.text }}</p>
{{ controls.photos(item.body.photo_urls) }}
{% if item.body.parent_text %}
<div class="panel tone-cream"><small>{{ t("원글", "The post") }}</small><p class="user-text">{{ item.body.parent_text }}</p></div>
{% endif %}
{% if item.body.owner_reply %}
<div class="panel tone-cream"><small>{{ t("사장님 답글", "Owner's reply") }}</small><p class="user-text">{{ item.body.owner_reply }}</p></div>
{% endif %}
{% endmacro %}
