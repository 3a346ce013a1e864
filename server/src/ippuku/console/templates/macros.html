{# Import these `with context`: they read `request`. #}
{% from "web/macros.html" import icon, select_field %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ request.state.csrf_token }}">
{%- endmacro %}

{% macro back_link(text, url) %}
<a class="back-link" href="{{ url }}">{{ icon("chevron-back") }} {{ text }}</a>
{% endmacro %}

{# The caller renders the cells of one row. `empty` is shown in place of a table with no rows. #}
{% macro paged_table(caption, headings, rows, next_cursor, empty) %}
<div class="card table-card">
  {% if rows %}
  <table>
    <caption class="visually-hidden">{{ caption }}</caption>
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col">{{ heading }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      <tr>{{ caller(row) }}</tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  {{ empty }}
  {% endif %}
</div>
{{ pagination(next_cursor) }}
{% endmacro %}

{# Keyset paging through the query parameter `after`. `next_cursor` is none on the last page. #}
{% macro pagination(next_cursor) %}
{% if next_cursor is not none or "after" in request.query_params %}
<nav class="pagination" aria-label="Pages">
  {% if "after" in request.query_params %}
  <a class="button secondary" href="?{{ request.url.remove_query_params('after').query }}">{{ icon("chevron-back") }} First page</a>
  {% endif %}
  {% if next_cursor is not none %}
  <a class="button secondary" href="?{{ request.url.include_query_params(after=next_cursor).query }}">Next page {{ icon("chevron-forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{# A select with an option for each member of the enum `values`, after `all_text` if it is given. #}
{% macro enum_filter(name, label, values, selected_value, all_text=none) %}
{% set options = namespace(pairs=[("", all_text)] if all_text else []) %}
{% for value in values %}
{% set options.pairs = options.pairs + [(value, value | label)] %}
{% endfor %}
{{ select_field(name, label, options.pairs, selected_value) }}
{% endmacro %}
