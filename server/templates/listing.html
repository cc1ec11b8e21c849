{% for month in months %}
<table>
  <caption>{{ month.title }}</caption>
  <thead>
    <tr>
      <th scope="col" class="date">Date</th>
      <th scope="col">Game and seats</th>
      {% if self.has_list_price() %}<th scope="col" class="price">List price</th>{% endif %}
    </tr>
  </thead>
  <tbody>
    {% for entry in month.entries %}
    <tr>
      <td class="date"><time datetime="{{ entry.event.date }}"><small>{{ entry.event.date.format("%a") }}</small> {{ entry.event.date.format("%-d") }}</time></td>
      <th scope="row">
        <div class="game">
          {% if let Some(team) = entry.event.opponent_team -%}
          {% call macros::team_logo(team) %}{% endcall %}
          {%- else -%}
          <span class="logo color-{{ self::get_background_color(None) }}" aria-hidden="true">{{ entry.event.get_opponent_initial() }}</span>
          {%- endif %}
          <div>{{ entry.matchup }}{% call macros::disruption(entry.event) %}{% endcall %} <small>{% for detail in entry.event_details %}{{ detail }} · {% endfor %}<span class="tickets">{{ entry.tickets }}</span></small></div>
        </div>
      </th>
      {% if self.has_list_price() %}<td class="price">{{ entry.price }}{% if entry.is_price_per_seat %} <small>each</small>{% endif %}</td>{% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endfor %}
