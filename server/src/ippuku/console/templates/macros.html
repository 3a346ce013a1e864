{# Import these `with context`: they read `request`. #}
{% from "web/macros.html" import icon %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ request.state.csrf_token }}">
{%- endmacro %}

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
