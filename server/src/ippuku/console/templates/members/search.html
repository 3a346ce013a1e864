{% extends "base.html" %}
{% from "web/macros.html" import empty_state, input_field %}
{% from "macros.html" import paged_table with context %}
{% from "moderation_macros.html" import account_name, avatar, status_chips %}
{% block title %}Members{% endblock %}
{% block content %}
<header>
  <h1>Members</h1>
  <p class="muted">Look someone up to suspend, ban or reinstate them, or to remove a photo.</p>
</header>

<form class="filters member-search" role="search">
  {{ input_field("query", "Email, first name or id", query, type="search", maxlength=320) }}
  <button class="button">Search</button>
</form>

{% if query %}
{% set caption = "Results" %}
{% set empty = empty_state("search", "No member found", "Enter the whole email address, first name or id.") %}
{% else %}
{% set caption = "Suspended and banned" %}
{% set empty = empty_state("people", "Nobody is suspended or banned", "Search above to find any other member.") %}
{% endif %}
<h2 class="caption table-heading">{{ caption }}</h2>
{% call(member) paged_table(caption, ["Member", "Email", "Station", "Joined", "Status"], members, next_cursor, empty) %}
<td><a class="member-link row-link" href="/console/members/{{ member.id }}">{{ avatar(member.photos) }} {{ account_name(member) }}</a></td>
<td class="muted" data-label="Email">{{ member.email or "–" }}</td>
<td class="muted" data-label="Station">{{ member.station.name if member.station else "–" }}</td>
<td class="nowrap small muted" data-label="Joined">{{ member.created_at | japan_date }}</td>
<td class="chip-cell">{{ status_chips(member) }}</td>
{% endcall %}
{% endblock %}
