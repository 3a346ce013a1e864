{# `name` is the id of a symbol in static/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro input_field(name, label, value="", error=none, hint=none, type="text") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ '' if value is none else value }}"{{ field_attributes(name, error, hint, kwargs) }}>
  {{ field_message(name, error, hint) }}
</div>
{% endmacro %}

{# Pass `id` if two forms on one page have a field of the same `name`. #}
{% macro textarea_field(name, label, value="", error=none, hint=none, id=name) %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  <textarea id="{{ id }}" name="{{ name }}"{{ field_attributes(id, error, hint, kwargs) }}>{{ value }}</textarea>
  {{ field_message(id, error, hint) }}
</div>
{% endmacro %}

{# `options` is a list of (value, text) pairs. #}
{% macro select_field(name, label, options, value="", error=none, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select id="{{ name }}" name="{{ name }}"{{ field_attributes(name, error, hint, kwargs) }}>
    {% for option_value, text in options %}
    <option value="{{ option_value }}"{{ " selected" if option_value == value else "" }}>{{ text }}</option>
    {% endfor %}
  </select>
  {{ field_message(name, error, hint) }}
</div>
{% endmacro %}

{# An invalid field takes the focus, so that a long page opens at its error. #}
{% macro field_attributes(id, error, hint, attributes) -%}
{% set error_attributes = {"aria-invalid": "true", "autofocus": ""} if error else {} %}
{{ dict(attributes, **error_attributes) | xmlattr }}{{ {"aria-describedby": id ~ "-message" if error or hint else none} | xmlattr }}
{%- endmacro %}

{% macro field_message(name, error, hint) %}
{% if error %}
<p id="{{ name }}-message" class="field-error" role="alert">{{ error }}</p>
{% elif hint %}
<p id="{{ name }}-message" class="field-hint">{{ hint }}</p>
{% endif %}
{% endmacro %}

{# `tone` is "matcha", "treat" or "danger". Further keyword arguments become attributes. #}
{% macro banner(tone, icon_name, text) %}
<p class="banner {{ tone }}"{{ kwargs | xmlattr }}>{{ icon(icon_name) }} {{ text }}</p>
{% endmacro %}

{% macro empty_state(icon_name, heading, text) %}
<div class="empty-state">
  <span class="icon-circle">{{ icon(icon_name) }}</span>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
</div>
{% endmacro %}
