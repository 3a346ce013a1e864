{% extends "base.html" %}
{% from "web/macros.html" import empty_state, icon %}
{% from "macros.html" import enum_filter, paged_table with context %}
{% from "moderation_macros.html" import avatar, member_name, outcome_chip, reason_chip %}
{% set is_open_queue = queue_filter.state == "open" %}
{# A report's page uses the query to lead back to this page, and on within the same filter. #}
{% set report_query = "?" ~ request.url.query if request.url.query else "" %}
{% block title %}Reports{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Reports</h1>
    {% if open_count %}
    <p class="muted">{{ open_count }}{{ "+" if open_count == max_open_count else "" }} waiting. Oldest first, in Japan time.</p>
    {% else %}
    <p class="muted">No report is waiting.</p>
    {% endif %}
  </div>
  {% if is_open_queue and reports %}
  <a class="button matcha" href="/console/reports/{{ reports[0].id }}{{ report_query }}">Start reviewing {{ icon("chevron-forward") }}</a>
  {% endif %}
</header>

{% if pinned_reports %}
<section class="pinned stack" aria-labelledby="pinned-heading">
  <div class="row spread">
    <div>
      <h2 id="pinned-heading" class="row">{{ icon("pause-circle") }} Suspended while they wait</h2>
      <p class="small">An underage report locks a member out until someone reviews it. Please take these first.</p>
    </div>
    <a class="small" href="?reason=underage">All underage reports</a>
  </div>
  <ul>
    {% for report in pinned_reports %}
    <li>
      <a class="member-link" href="/console/reports/{{ report.id }}?reason=underage">
        {{ avatar(report.profile_snapshot.photos) }}
        <span>
          {{ member_name(report.profile_snapshot.first_name) }}
          <small>Locked out for {{ (now - report.created_at) | duration }}</small>
        </span>
      </a>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<form class="filters">
  {{ enum_filter("state", "State", states, queue_filter.state) }}
  {{ enum_filter("reason", "Reason", reasons, queue_filter.reason, "All reasons") }}
  <button class="button secondary">Filter</button>
</form>

{% if is_open_queue and not open_count %}
{% set empty = empty_state("shield-checkmark", "All caught up", "Time for a bowl of tea.") %}
{% else %}
{% set empty = empty_state("search", "No reports match", "Try another state or reason.") %}
{% endif %}
{% set headings = ["Reported member", "Reason", "Note", "Filed", "Waiting" if is_open_queue else "Outcome"] %}
{% call(report) paged_table("Reports, oldest first", headings, reports, next_cursor, empty) %}
<td>
  <a class="member-link row-link" href="/console/reports/{{ report.id }}{{ report_query }}">
    {{ avatar(report.profile_snapshot.photos if is_open_queue else []) }}
    {{ member_name(report.profile_snapshot.first_name) }}
  </a>
</td>
<td class="chip-cell">{{ reason_chip(report.reason) }}</td>
<td class="note-cell"><p class="note-excerpt {{ '' if report.note else 'muted' }}">{{ report.note or "No note" }}</p></td>
<td class="nowrap small muted" data-label="Filed">{{ report.created_at | japan_time }}</td>
<td data-label="{{ headings | last }}">
  {% if is_open_queue %}
  {% set waiting_time = now - report.created_at %}
  <span class="chip {{ 'danger' if waiting_time.days >= 1 else '' }}">{{ icon("time") }} {{ waiting_time | duration }}</span>
  {% else %}
  {{ outcome_chip(report) }}
  {% endif %}
</td>
{% endcall %}
{% endblock %}
