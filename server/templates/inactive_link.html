{% extends "base.html" %}
{% import "macros.html" as macros %}

{% block head %}
<title>Sheet no longer shared · Homestand</title>
<meta property="og:title" content="Sheet no longer shared">
{% endblock %}

{% block body %}
<body class="inactive">
  <main class="notice">
    {% call macros::ticket_icon() %}{% endcall %}
    <h1>Sheet no longer shared</h1>
    <p>This link was turned off, or it was copied incompletely. Ask the person who sent it for a new one.</p>
  </main>
  <footer>Homestand keeps season tickets in one place.<br>Not affiliated with any team or league.</footer>
</body>
{% endblock %}
