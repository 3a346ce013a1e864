{% extends "moderation_base.html" %}
{% from "web/macros.html" import empty_state, icon, input_field %}
{% from "macros.html" import pagination with context %}
{% from "moderation_macros.html" import avatar, status_chips %}
{% block title %}Members{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Members</h1>
    <p class="muted">Look someone up to reinstate them or remove a photo.</p>
  </div>
</header>

<form class="filters member-search" role="search">
  {{ input_field("query", "Email, first name or member id", query, type="search", maxlength=320) }}
  <button class="button">{{ icon("search") }} Search</button>
</form>

<h2 class="caption">{{ "Results" if query else "Suspended and banned" }}</h2>
<div class="card table-card">
  {% if members %}
  <table>
    <thead>
      <tr><th>Member</th><th>Email</th><th>Station</th><th>Joined</th><th>Status</th></tr>
    </thead>
    <tbody>
      {% for member in members %}
      <tr>
        <td><a class="member-link" href="/console/members/{{ member.id }}">{{ avatar(member.photos) }} {{ member.first_name or "No profile" }}</a></td>
        <td class="muted">{{ member.email or "–" }}</td>
        <td class="muted">{{ member.station.name if member.station else "–" }}</td>
        <td class="nowrap small muted">{{ member.created_at | japan_date }}</td>
        <td>{{ status_chips(member) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% elif query %}
  {{ empty_state("search", "No member found", "Enter the whole email address, first name or id.") }}
  {% else %}
  {{ empty_state("people", "Nobody is suspended or banned", "Search above to find any other member.") }}
  {% endif %}
</div>
{{ pagination(next_cursor) }}
{% endblock %}
