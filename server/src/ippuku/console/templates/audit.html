{% extends "base.html" %}
{% from "web/macros.html" import empty_state, input_field, select_field %}
{% from "macros.html" import enum_filter, paged_table with context %}
{% from "moderation_macros.html" import action_chip, member_name %}
{% block title %}Audit log{% endblock %}
{% block content %}
<header>
  <h1>Audit log</h1>
  <p class="muted">Every staff action, newest first. Entries can’t be changed or deleted.</p>
</header>

<form class="filters">
  {{ enum_filter("action", "Action", actions, action, "All actions") }}
  {{ select_field("staff_id", "Staff member", staff_options, staff_id) }}
  {{ input_field("subject_id", "Member id, code or place id", subject_id, maxlength=200) }}
  <button class="button secondary">Filter</button>
</form>

{% if action or staff_id or subject_id %}
{% set empty = empty_state("search", "No entries match", "Try another action, staff member or id.") %}
{% else %}
{% set empty = empty_state("receipt", "No entries yet", "Decisions, codes and changes to places will appear here.") %}
{% endif %}
{% call(entry) paged_table("Audit entries, newest first", ["Subject", "Action", "Note", "Staff member", "Japan time"], entries, next_cursor, empty) %}
<td>
  {% if entry.subject_id in member_names %}
  <a href="/console/members/{{ entry.subject_id }}">{{ member_name(member_names[entry.subject_id]) }}</a>
  {% elif entry.action.endswith("_place") %}
  <a href="/console/places/{{ entry.subject_id | urlencode }}">Place</a>
  {% else %}
  <strong>{{ entry.subject_id }}</strong>
  {% endif %}
  {% if entry.report_id %} · <a href="/console/reports/{{ entry.report_id }}">Report</a>{% endif %}
</td>
<td class="chip-cell">{{ action_chip(entry.action) }}</td>
<td class="note-cell user-text">{{ entry.note }}</td>
<td class="small muted" data-label="By">{{ entry.staff.email }}</td>
<td class="nowrap small muted" data-label="Japan time">{{ entry.created_at | japan_time }}</td>
{% endcall %}
{% endblock %}
