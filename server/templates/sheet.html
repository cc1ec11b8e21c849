{% extends "base.html" %}
{% import "macros.html" as macros %}

{% block head %}
<title>{{ self.format_title() }} · Homestand</title>
<meta property="og:title" content="{{ self.format_title() }}">
<meta property="og:description" content="{{ self.format_summary() }} · {{ self.format_subtitle() }}">
{% if let Some(logo_url) = sheet.team.logo_url %}<meta property="og:image" content="{{ logo_url }}">{% endif %}
<meta name="twitter:card" content="summary">
{% endblock %}

{% block styles %}
{% include "sheet.css" %}
{% if listing.is_some() %}{% include "listing.css" %}{% else %}{% include "table.css" %}{% endif %}
{% for color in self.list_team_colors() %}.color-{{ color }} { --team: #{{ color }}; }
{% endfor %}
{% endblock %}

{% block body %}
<body>
  <header class="hero color-{{ self::get_background_color(Some(sheet.team)) }}">
    <div class="identity">
      {% call macros::team_logo(sheet.team) %}{% endcall %}
      <div>
        <h1>{{ sheet.team.name }}</h1>
        <p>{{ self.format_subtitle() }}</p>
      </div>
    </div>
    {% if let Some(message) = sheet.public_message %}<p class="message">{{ message }}</p>{% endif %}
  </header>
  <main>
    <div class="summary">
      <div>
        <h2>{{ self.format_summary() }}</h2>
        <p>As of {{ sheet.as_of_date.format("%b %-d, %Y") }}{% if let Some(time_zone) = sheet.time_zone %} · {{ self::format_time_zone(time_zone) }}{% endif %}</p>
      </div>
      {% if !sheet.events.is_empty() %}
      <a class="button" href="/s/{{ slug }}/sheet.csv" aria-label="Download CSV">
        <svg viewBox="0 0 20 20" aria-hidden="true"><path d="M10 3v10m-4-4 4 4 4-4M4 16.5h12"/></svg>CSV
      </a>
      {% endif %}
    </div>
    {% if sheet.events.is_empty() %}
    <div class="notice">
      {% call macros::ticket_icon() %}{% endcall %}
      <h3>{{ self.get_empty_title() }}</h3>
      <p>This sheet stays up to date, so check back later.</p>
    </div>
    {% else if let Some(months) = listing %}
    {% include "listing.html" %}
    {% else %}
    {% include "table.html" %}
    {% endif %}
    <p class="app-link"><a class="button" href="homestand://s/{{ slug }}">Open in app</a></p>
  </main>
  <footer>Read-only sheet shared with Homestand.<br>Not affiliated with any team or league.</footer>
</body>
{% endblock %}
