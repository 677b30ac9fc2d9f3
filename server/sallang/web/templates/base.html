<!doctype html>
<html lang="{{ language | default('ko') }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title required %}{% endblock %}</title>
  {% block head %}{% endblock %}
  <style nonce="{{ style_nonce }}">
    {% include "base.css" %}
    {% block styles %}{% endblock %}
  </style>
</head>
<body>
  {% block body required %}{% endblock %}
</body>
</html>
