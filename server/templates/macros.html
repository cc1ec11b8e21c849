{% macro ticket_icon() %}
<svg class="icon-tile" viewBox="0 0 72 72" aria-hidden="true">
  <path d="M21 25h30a2 2 0 0 1 2 2v5a4 4 0 0 0 0 8v5a2 2 0 0 1-2 2H21a2 2 0 0 1-2-2v-5a4 4 0 0 0 0-8v-5a2 2 0 0 1 2-2z"/>
  <path d="M43 26v20" stroke-dasharray="2 4"/>
</svg>
{% endmacro %}

{% macro team_logo(team) -%}
{%- if let Some(logo_url) = team.logo_url -%}
<img class="logo color-{{ self::get_background_color(Some(team)) }}" src="{{ logo_url }}" alt="{{ team.abbreviation }}" loading="lazy" aria-hidden="true">
{%- else -%}
<span class="logo color-{{ self::get_background_color(Some(team)) }}" aria-hidden="true">{{ team.abbreviation }}</span>
{%- endif -%}
{%- endmacro %}

{% macro disruption(event) -%}
{%- if let Some(label) = event.disruption_label %} <span class="pill disruption">{{ label }}</span>{% endif -%}
{%- endmacro %}
