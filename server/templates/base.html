<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex, nofollow">
  <meta name="format-detection" content="telephone=no, date=no">
  <meta property="og:site_name" content="Homestand">
  <meta property="og:type" content="website">
  <link rel="icon" href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%23C9973F'/%3E%3Cpath fill='%2316304F' d='M6 9h20v4a3 3 0 0 0 0 6v4H6v-4a3 3 0 0 0 0-6z'/%3E%3C/svg%3E">
  {% block head %}{% endblock %}
  <style nonce="{{ style_nonce }}">
    {% include "base.css" %}
    {% block styles %}{% endblock %}
  </style>
</head>
{% block body %}{% endblock %}
</html>
