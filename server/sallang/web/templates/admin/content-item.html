{% import "admin/controls.html" as controls with context %}
{% macro details(item) %}
<div class="row spread">
  <div class="row">
    <h2>{{ label(item.content_type) }}</h2>
    {% if item.is_hidden %}<span class="badge tone-cream">{{ t("숨김", "Hidden") }}</span>{% endif %}
    {% for reason, count in item.flag_counts.most_common() %}<span class="badge tone-danger">{{ label(reason) }} × {{ count }}</span>{% endfor %}
  </div>
  {# A one-liner stores only its day. #}
  <small>{{ format_time(item.created_at).split()[0] if item.content_type == "one_liner" else controls.timestamp(item.created_at) }}</small>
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
{% if item.hiding_decision %}
{% set decision = item.hiding_decision %}
<div class="panel tone-cream">
  <small>{{ t("숨긴 사유", "Why it was hidden") }} · {{ decision.moderator.username }} · {{ controls.timestamp(decision.created_at) }}</small>
  <p class="user-text">{{ decision.reason }}</p>
</div>
{% endif %}
{% endmacro %}

{# Each item offers the decision that reverses its visibility. #}
{% macro list_page(page) %}
{% for row in page.items %}
{% set item = load_content_item(row.content_type, row.item_id) %}
{% if item %}
{% set path = "content/%s/%s/" % (item.content_type, item.id) %}
<article class="card item stack">
  {{ details(item) }}
  <div class="row actions">
    {% if item.is_hidden %}{{ controls.action(path ~ "restore", t("복구", "Restore"), "button-secondary") }}
    {% else %}{{ controls.action_with_reason(path ~ "hide", t("숨기기", "Hide")) }}{% endif %}
  </div>
</article>
{% endif %}
{% endfor %}
{{ controls.next_page_link(page) }}
{% endmacro %}
