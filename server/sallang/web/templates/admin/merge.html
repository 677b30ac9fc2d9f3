{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block heading %}{{ t("중복 장소 합치기", "Merge a duplicate") }}{% endblock %}
{% block description %}{{ t("후기, 방문, 한 줄 팁, 약 가격, 사장님 인증이 남는 장소로 옮겨져요. 되돌릴 수 없어요.", "Reviews, visits, one-liners, prices and the owner move to the place that stays. This can't be undone.") }}{% endblock %}
{% block content %}
<div class="columns">
  {% for place in (duplicate, survivor) %}
  <section class="card item stack">
    <p class="panel tone-{{ 'danger' if loop.first else 'success' }}"><strong>{{ t("없어지는 장소", "This one goes") if loop.first else t("남는 장소", "This one stays") }}</strong></p>
    {{ place_facts.heading(place) }}
    {{ place_facts.facts(place) }}
  </section>
  {% endfor %}
</div>
{% if is_nearby %}
<p class="panel">{{ t("두 장소는 %s 떨어져 있어요.", "The two places are %s apart.") % format_distance(distance) }}</p>
{% else %}
<p class="panel tone-cream" role="alert"><strong>{{ t("두 장소는 %s나 떨어져 있어요.", "The two places are %s apart.") % format_distance(distance) }}</strong> {{ t("같은 곳이 맞는지 주소를 확인해 주세요.", "Check the addresses to be sure that they are one venue.") }}</p>
{% endif %}
<div class="row">
  {{ controls.action("places/%s/merge/%s" % (duplicate.id, survivor.id), t("합치기", "Merge"), "button-danger") }}
  <a class="button button-secondary" href="/admin/places/{{ survivor.id }}/merge/{{ duplicate.id }}">{{ t("서로 바꾸기", "Swap") }}</a>
  <a class="button button-secondary" href="/admin/places/{{ duplicate.id }}">{{ t("취소", "Cancel") }}</a>
</div>
{% endblock %}
