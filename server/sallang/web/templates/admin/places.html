{% extends "admin/layout.html" %}
{% import "admin/controls.html" as controls with context %}
{% import "admin/place-facts.html" as place_facts with context %}
{% block heading %}{{ t("장소", "Places") }}{% endblock %}
{% block description %}{{ t("폐업했거나 반려된 장소도 찾을 수 있어요.", "The search includes closed and rejected places.") }}{% endblock %}
{% block content %}
{{ controls.search(t("이름이나 주소", "Name or address")) }}
{% if places %}{{ place_facts.table(places) }}
{% elif query %}{{ controls.empty_state(t("찾는 장소가 없어요.", "No places found.")) }}
{% else %}{{ controls.empty_state(t("폐업 처리하거나 합칠 장소를 검색해 보세요.", "Search for a place to close or merge.")) }}{% endif %}
{% endblock %}
