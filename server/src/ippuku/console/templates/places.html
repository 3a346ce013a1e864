{% extends "base.html" %}
{% from "web/macros.html" import empty_state, input_field, select_field %}
{% from "macros.html" import pagination with context %}
{% block title %}Places{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Places</h1>
    <p class="muted">Where members can plan to meet. Hide a place when it closes.</p>
  </div>
  <div class="filters">
    <a class="button secondary" href="/places.csv">Download CSV</a>
    <a class="button" href="/console/places/new">Add a place</a>
  </div>
</header>
<form class="filters" role="search">
  {{ input_field("query", "Name or station", filters.query, type="search", maxlength=120, placeholder="Doutor Namba") }}
  {{ select_field("city", "City", [("", "All cities"), ("tokyo", "Tokyo"), ("osaka", "Osaka"), ("kyoto", "Kyoto")], filters.city) }}
  {{ select_field("visibility", "Visibility", [("", "Shown and hidden"), ("shown", "Shown"), ("hidden", "Hidden")], filters.visibility) }}
  <button class="button secondary">Search</button>
</form>
<div class="card table-card">
  {% if places %}
  <table>
    <thead>
      <tr>
        <th scope="col">Name</th>
        <th scope="col">Kind</th>
        <th scope="col">Nearest station</th>
        <th scope="col">Visibility</th>
        <th scope="col">Edited</th>
      </tr>
    </thead>
    <tbody>
      {% for place in places %}
      <tr>
        <td>
          <a href="/console/places/{{ place.id }}"><strong>{{ place.name }}</strong></a>
          {% if place.name_ja and place.name_ja != place.name %}
          <span class="muted small" lang="ja">{{ place.name_ja }}</span>
          {% endif %}
        </td>
        <td class="nowrap">{{ kind_labels[place.kind] }}</td>
        <td>{{ place.station.name }} <span class="muted small">{{ place.city | label }}</span></td>
        <td><span class="chip {{ 'danger' if place.is_hidden else 'matcha' }}">{{ "Hidden" if place.is_hidden else "Shown" }}</span></td>
        <td class="muted nowrap">{{ place.edited_at | japan_date if place.edited_at else "Never" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  {{ empty_state("cafe", "No places found", "Try fewer words, or add the place.") }}
  {% endif %}
</div>
{{ pagination(next_cursor) }}
<p class="muted small">Place data © OpenStreetMap contributors and the Overture Maps Foundation. Edits are published under the Open Database License, so don’t copy from a map that forbids it.</p>
{% endblock %}
