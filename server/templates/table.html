{% if self.has_totals() %}
<h3 class="totals-title">Totals</h3>
<dl class="totals">
  {% for column in detail_columns %}{% if let Some(total) = column.total %}
  <div><dt>{{ column.label }}</dt><dd class="{{ column.class }}{% if total.is_negative() %} loss{% endif %}">{{ self::format_cents(total.clone()) }}</dd></div>
  {% endif %}{% endfor %}
</dl>
{% endif %}
{% if detail_columns.len() > 2 %}<p class="footnote scroll-hint">Scroll the table sideways for more columns.</p>{% endif %}
<div class="scroller" role="region" aria-label="Tickets" tabindex="0">
  <table>
    <thead>
      <tr>
        <th scope="col">Date</th>
        <th scope="col">Opponent</th>
        {% for column in detail_columns %}<th scope="col" class="{{ column.class }}">{{ column.label }}</th>{% endfor %}
      </tr>
    </thead>
    {% for event in sheet.events %}
    {%- let date = event.date.format("%b %-d").to_string() -%}
    <tbody>
      {%- for row in event.rows -%}
      <tr>{# -#}
        <td>{{ date }}</td>{# -#}
        <th scope="row">{{ event.get_short_opponent() }}{% call macros::disruption(event) %}{% endcall %}</th>
        {%- for column in detail_columns -%}
        {%- match row[column.index] -%}
        {%- when None -%}
        <td></td>
        {%- when Some(SheetValue::Status(status)) -%}
        {%- let label = self::get_status_label(status.clone()) -%}
        <td><span class="pill" data-status="{{ label }}">{{ label }}</span></td>
        {%- when Some(SheetValue::Cents(cents)) -%}
        <td class="{{ column.class }}{% if cents.is_negative() %} loss{% endif %}">{{ self::format_cents(cents.clone()) }}</td>
        {%- when Some(value) -%}
        <td{% if !column.class.is_empty() %} class="{{ column.class }}"{% endif %}>{{ value }}</td>
        {%- endmatch -%}
        {%- endfor -%}
      </tr>
      {%- endfor -%}
    </tbody>
    {%- endfor %}
    {% if self.has_totals() %}
    <tfoot>
      <tr>
        <td></td>
        <th scope="row">Total</th>
        {% for column in detail_columns -%}
        {%- if let Some(total) = column.total -%}
        <td class="{{ column.class }}{% if total.is_negative() %} loss{% endif %}">{{ self::format_cents(total.clone()) }}</td>
        {%- else -%}
        <td></td>
        {%- endif -%}
        {%- endfor %}
      </tr>
    </tfoot>
    {% endif %}
  </table>
</div>
{% if sheet.is_profit_estimated %}<p class="footnote">Profit is estimated where a ticket’s cost was not entered.</p>{% endif %}
