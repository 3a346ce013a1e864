{% extends "base.html" %}
{% from "web/macros.html" import empty_state, input_field, select_field %}
{% from "macros.html" import paged_table with context %}
{% block title %}Places{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Places</h1>
    <p class="muted">Where members can plan to meet. Hide a place when it closes.</p>
  </div>
  <div class="row">
    <a class="button secondary" href="/places.csv">Download CSV</a>
    <a class="button" href="/console/places/new">Add a place</a>
  </div>
</header>
<form class="filters" role="search">
  {{ input_field("query", "Name or station", filters.query, type="search", maxlength=120) }}
  {{ select_field("city", "City", [("", "All cities"), ("tokyo", "Tokyo"), ("osaka", "Osaka"), ("kyoto", "Kyoto")], filters.city) }}
  {{ select_field("visibility", "Visibility", [("", "All places"), ("shown", "Shown"), ("hidden", "Hidden")], filters.visibility) }}
  <button class="button secondary">Search</button>
</form>
{% set empty = empty_state("cafe", "No places found", "Try fewer words or another filter, or add the place.") %}
{% call(place) paged_table("Places", ["Name", "Kind", "Nearest station", "Edited", "Visibility"], places, next_cursor, empty) %}
<td>
  <a class="row-link" href="/console/places/{{ place.id }}"><strong>{{ place.name }}</strong></a>
  {% if place.name_ja and place.name_ja != place.name %}
  <p class="muted small" lang="ja">{{ place.name_ja }}</p>
  {% endif %}
</td>
<td class="nowrap" data-label="Kind">{{ kind_labels[place.kind] }}</td>
<td data-label="Station">{{ place.station.name }}, {{ place.city | label }}</td>
<td class="nowrap small muted" data-label="Edited">{{ place.edited_at | japan_date if place.edited_at else "Never" }}</td>
<td class="chip-cell"><span class="chip {{ 'danger' if place.is_hidden else 'matcha' }}">{{ "Hidden" if place.is_hidden else "Shown" }}</span></td>
{% endcall %}
<p class="muted small">Place data © OpenStreetMap contributors and the Overture Maps Foundation. Edits are published under the Open Database License, so don’t copy from a map that forbids it.</p>
{% endblock %}
