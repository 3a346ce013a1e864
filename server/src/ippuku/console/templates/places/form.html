{% extends "base.html" %}
{% from "web/macros.html" import icon, input_field, select_field %}
{% from "macros.html" import back_link, csrf_field with context %}
{% block title %}{{ place.name if place else "Add a place" }}{% endblock %}
{% block content %}
<header class="page-header form-card">
  <div>
    {{ back_link("Places", "/console/places") }}
    <h1 class="user-text">{{ place.name if place else "Add a place" }}</h1>
    <p class="muted">{{ "Near %s, %s" | format(place.station.name, place.city | label) if place else "Its station and city follow from the coordinates." }}</p>
  </div>
  {% if place %}
  <a class="button secondary" href="https://www.openstreetmap.org/?mlat={{ place.lat }}&amp;mlon={{ place.lng }}&amp;zoom=19" rel="noreferrer">View on a map {{ icon("open") }}</a>
  {% endif %}
</header>
<form class="card stack form-card" method="post">
  {{ csrf_field() }}
  <div class="form-grid">
    {{ input_field("name", "Name", values.name, errors.get("name"), "In Latin letters, if it has such a name.", required="") }}
    {{ input_field("name_ja", "Japanese name", values.name_ja, errors.get("name_ja"), "Optional. As written on the sign.", lang="ja") }}
    {{ select_field("kind", "Kind", kind_labels.items(), values.kind, errors.get("kind")) }}
    {{ input_field("coordinates", "Coordinates", values.coordinates, errors.get("coordinates"), "Latitude, then longitude: 35.6595, 139.7005", required="") }}
  </div>
  <div><button class="button">{{ "Save changes" if place else "Add place" }}</button></div>
</form>
{% if place %}
<form class="card page-header form-card" method="post" action="/console/places/{{ place.id }}/{{ 'show' if place.is_hidden else 'hide' }}">
  {{ csrf_field() }}
  {% if place.is_hidden %}
  <div>
    <h2>Hidden from members</h2>
    <p class="muted">It isn’t suggested, and search doesn’t find it.</p>
  </div>
  <button class="button matcha">Show place</button>
  {% else %}
  <div>
    <h2>Closed, or not a good place to meet?</h2>
    <p class="muted">Hiding it removes it from suggestions and search. Existing plans keep it.</p>
  </div>
  <button class="button danger secondary">Hide place</button>
  {% endif %}
</form>
{% endif %}
{% endblock %}
