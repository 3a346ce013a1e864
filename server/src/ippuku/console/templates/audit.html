{% extends "moderation_base.html" %}
{% from "web/macros.html" import empty_state, input_field, select_field %}
{% from "macros.html" import enum_filter, pagination with context %}
{% from "moderation_macros.html" import action_chip, member_name %}
{% block title %}Audit log{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Audit log</h1>
    <p class="muted">Every staff action, newest first. Entries can’t be changed or deleted.</p>
  </div>
</header>

<form class="filters">
  {{ enum_filter("action", "Action", actions, action, "All actions") }}
  {{ select_field("staff_id", "Staff member", staff_options, staff_id) }}
  {{ input_field("subject_id", "Member id, code or place id", subject_id, maxlength=200) }}
  <button class="button secondary">Filter</button>
</form>

<div class="card table-card">
  {% if entries %}
  <table>
    <thead>
      <tr><th>Japan time</th><th>Staff member</th><th>Action</th><th>Subject</th><th>Note</th></tr>
    </thead>
    <tbody>
      {% for entry in entries %}
      <tr>
        <td class="nowrap small muted">{{ entry.created_at | japan_time }}</td>
        <td class="small">{{ entry.staff.email }}</td>
        <td>{{ action_chip(entry.action) }}</td>
        <td class="nowrap small">
          {% if entry.subject_id in member_names %}
          <a href="/console/members/{{ entry.subject_id }}">{{ member_name(member_names[entry.subject_id]) }}</a>
          {% elif entry.action.endswith("_place") %}
          <a href="/console/places/{{ entry.subject_id | urlencode }}">Place</a>
          {% else %}
          {{ entry.subject_id }}
          {% endif %}
          {% if entry.report_id %} · <a href="/console/reports/{{ entry.report_id }}">Report</a>{% endif %}
        </td>
        <td class="user-text audit-note">{{ entry.note }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  {{ empty_state("receipt", "No entries", "Actions that match these filters will appear here.") }}
  {% endif %}
</div>
{{ pagination(next_cursor) }}
{% endblock %}
