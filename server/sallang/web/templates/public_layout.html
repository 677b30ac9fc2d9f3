{% extends "base.html" %}
{% set app_name = "살랑" if language == "ko" else "Sallang" %}
{% block title %}{{ self.heading() }} · {{ app_name }}{% endblock %}
{% block styles %}
header, main { max-width: 520px; margin: 0 auto; padding: 0 18px; }
header { display: flex; align-items: center; justify-content: space-between; min-height: 56px; }
header strong { color: var(--primary); font-size: 20px; }
header a { padding: 10px 0 10px 16px; }
main { padding-bottom: 32px; }
img { width: 100%; max-height: 60vh; border-radius: 20px; background: var(--card); object-fit: contain; }
dt { color: var(--text-secondary); font-size: 13px; font-weight: 700; }
dd + dt { margin-top: 12px; }
.contact { font-size: 20px; font-weight: 700; }
.notice { padding: 48px 16px; text-align: center; }
{% endblock %}
{% block body %}
<header>
  <strong>{{ app_name }}</strong>
  {% if language == "ko" %}<a href="?language=en" lang="en">English</a>
  {% else %}<a href="?language=ko" lang="ko">한국어</a>{% endif %}
</header>
<main class="stack">{% block content %}{% endblock %}</main>
{% endblock %}
