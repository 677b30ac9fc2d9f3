{% extends "base.html" %}
{% block title %}{% block heading %}{% endblock %} · {{ t("살랑 운영", "Sallang admin") }}{% endblock %}
{% block styles %}{% include "admin/admin.css" %}{% endblock %}
