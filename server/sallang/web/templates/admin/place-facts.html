{# A place's fields. `source` is a place or an error report's proposal, which share attribute names. #}
{% import "admin/controls.html" as controls with context %}

{% macro day_hours(hours) %}
{%- if hours == "closed" %}{{ t("휴무", "Closed") }}
{%- elif hours is none or hours == "unknown" %}{{ t("알 수 없음", "Unknown") }}
{%- else %}{{ hours.open }}–{{ hours.close }}{% if hours.break_start %} ({{ t("쉬는 시간", "break") }} {{ hours.break_start }}–{{ hours.break_end }}){% endif %}
{%- endif %}
{% endmacro %}

{% macro weekly_hours(source) %}
<ul>
  {% if not source.hours %}
  <li>{{ source.hours_text | default(t("알 수 없음", "Unknown"), true) }}</li>
  {% elif source.hours | length == 7 and source.hours.values() | map("string") | unique | list | length == 1 %}
  <li>{{ t("매일", "Daily") }} {{ day_hours(source.hours.values() | first) }}</li>
  {% else %}
  {% for weekday in Weekday %}<li>{{ label(weekday) }} {{ day_hours(source.hours.get(weekday, "closed")) }}</li>{% endfor %}
  {% endif %}
  {% if source.holiday_hours %}<li>{{ t("공휴일", "Public holidays") }} {{ day_hours(source.holiday_hours) }}</li>{% endif %}
  {% for rule in source.closure_rules %}
  <li>
    {{ t("휴무", "Closed") }}:
    {% if rule.kind == "holiday" %}{{ label(rule.holiday) }}
    {% elif rule.week == -1 %}{{ t("매달 마지막 %s요일", "last %s of the month") % label(rule.weekday) }}
    {% else %}{{ t("매달 {0}번째 {1}요일", "{1} no. {0} of the month").format(rule.week, label(rule.weekday)) }}{% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro admission(source) %}
{% set policy = source.admission_policy %}
{% set conditions = [
  (t("소형견", "Small"), policy.allows_small), (t("중형견", "Medium"), policy.allows_medium),
  (t("대형견", "Large"), policy.allows_large), (t("실내", "Indoor"), policy.indoor),
  (t("목줄 필수", "Leash required"), policy.leash_required),
] | rejectattr("1", "none") | list %}
<div class="row">
  {% for name, value in conditions %}
  <span class="badge tone-{{ 'success' if value else 'danger' }}">{{ name }}: {{ t("예", "yes") if value else t("아니요", "no") }}</span>
  {% endfor %}
  {% if policy.weight_limit %}<span class="badge tone-cream">{{ "≤" if policy.weight_limit.is_inclusive else "<" }} {{ "%g" % policy.weight_limit.kg }} kg</span>{% endif %}
  {% if not (conditions or policy.weight_limit or source.pet_policy) %}{{ t("알 수 없음", "Unknown") }}{% endif %}
</div>
{% if source.pet_policy %}<p class="user-text">{{ source.pet_policy }}</p>{% endif %}
{% endmacro %}

{% macro field_value(field, source) %}
{% if field == "hours" %}{{ weekly_hours(source) }}
{% elif field == "pet_policy" %}{{ admission(source) }}
{% elif field == "location" %}
<a href="https://map.kakao.com/link/map/{{ source.lat }},{{ source.lon }}" rel="noreferrer">{{ "%.5f, %.5f" % (source.lat, source.lon) }}</a>
{% if source.location_precision | default("exact") != "exact" %}<span class="badge tone-cream">{{ label(source.location_precision) }}</span>{% endif %}
{% elif field in ("category", "parking") %}{{ label(source[field]) }}
{% else %}{{ source[field] or "–" }}
{% endif %}
{% endmacro %}

{% macro facts(place, fields=("address", "location", "phone", "hours", "pet_policy", "parking")) %}
<dl class="facts">
  {% for field in fields %}
  <dt>{{ label(ReportedField(field)) }}</dt><dd>{{ field_value(field, place) }}</dd>
  {% endfor %}
  <dt>{{ t("후기", "Reviews") }}</dt>
  <dd>{{ place.rating_count }}{% if place.rating_count %} · ★ {{ "%.1f" % (place.rating_sum / place.rating_count) }}{% endif %}</dd>
  <dt>{{ t("확인한 보호자", "Confirmations") }}</dt>
  <dd>{{ place.confirmation_count }}{% if place.last_confirmed_at %} <small>· {{ t("최근", "last") }} {{ controls.timestamp(place.last_confirmed_at) }}</small>{% endif %}</dd>
</dl>
{% endmacro %}

{% macro badges(place) %}
<span class="badge">{{ label(place.category) }}</span>
<span class="badge">{{ label(place.source) }}</span>
{% if place.status != "active" %}<span class="badge tone-{{ 'cream' if place.status == 'pending' else 'danger' }}">{{ label(place.status) }}</span>{% endif %}
{% if place.verified_owner_id %}<span class="badge tone-primary">✓ {{ t("사장님 인증", "Owner-verified") }}</span>{% endif %}
{% endmacro %}

{% macro heading(place, queued_at=none) %}
<div class="row spread">
  <div class="row"><h2>{{ controls.place_link(place) }}</h2>{{ badges(place) }}</div>
  {% if queued_at %}<small>{{ controls.timestamp(queued_at) }}</small>{% endif %}
</div>
{% endmacro %}

{% macro table(places, duplicate=none) %}
<div class="table" tabindex="0">
  <table>
    <thead><tr><th>{{ t("이름", "Name") }}</th><th>{{ t("주소", "Address") }}</th><th>{{ t("구분", "Kind") }}</th>{% if duplicate %}<th>{{ t("병합", "Merge") }}</th>{% endif %}</tr></thead>
    <tbody>
      {% for place in places %}
      <tr>
        <td>{{ controls.place_link(place) }}</td>
        <td>{{ place.address }}</td>
        <td>{{ badges(place) }}</td>
        {% if duplicate %}<td>{% if place.status != "rejected" %}<a href="/admin/places/{{ duplicate.id }}/merge/{{ place.id }}">{{ t("비교하기", "Compare") }}</a>{% endif %}</td>{% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ controls.truncation_notice(places) }}
{% endmacro %}
