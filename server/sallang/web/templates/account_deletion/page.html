{% extends "public_layout.html" %}
{% block styles %}
{{ super() }}
label { display: flex; flex-direction: column; gap: 8px; font-weight: 700; }
label.confirmation { flex-direction: row; align-items: center; min-height: 44px; font-weight: 400; }
input[type="text"] {
  height: 54px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}
input[type="checkbox"] { flex: none; width: 22px; height: 22px; accent-color: var(--danger); }
{% endblock %}
{% block content %}
<h1>{% block heading %}{{ texts.title }}{% endblock %}</h1>
{% if outcome == "deleted" %}
<section class="card notice tone-success" role="status"><h2>{{ texts.deleted }}</h2></section>
{% else %}
{% if outcome %}
<p class="card tone-danger" role="alert">{{ texts[outcome] }}</p>
{% endif %}
<p class="secondary">{{ texts.in_app }}</p>
<section class="card"><h2>{{ texts.removed_title }}</h2><p>{{ texts.removed }}</p></section>
<section class="card"><h2>{{ texts.kept_title }}</h2><p>{{ texts.kept }}</p></section>
<form class="stack" method="post">
  <label>
    {{ texts.recovery_code }}
    <input type="text" name="recovery_code" required autocomplete="off" autocapitalize="characters" spellcheck="false">
  </label>
  <label class="confirmation">
    <input type="checkbox" name="is_confirmed" required>{{ texts.confirmation }}
  </label>
  <button class="button button-danger">{{ texts.submit }}</button>
</form>
{% if contact_email %}
<p class="secondary">{{ texts.contact }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
{% endif %}
{% endif %}
{% if operator_name %}
<p class="secondary">{{ operator_name }}</p>
{% endif %}
{% endblock %}
