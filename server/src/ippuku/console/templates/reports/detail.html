{% extends "base.html" %}
{% from "web/macros.html" import banner %}
{% from "macros.html" import back_link with context %}
{% from "moderation_macros.html" import member_name, photo_grid, profile_text, reason_chip, report_list, status_chips %}
{% set target_name = member_name(report.profile_snapshot.first_name) %}
{% set reporter_name = member_name(report.reporter.first_name) %}
{% set is_profile_changed = current_profile != report.profile_snapshot %}
{% block title %}Report about {{ target_name }}{% endblock %}
{% block content %}
{% if has_conflict is defined %}
{% set cause = "You’ve already reviewed this report." if report.reviewer_id == request.state.staff.id else "Another moderator reviewed this report first." %}
{{ banner("danger", "alert-circle", cause ~ " This decision wasn’t applied.", role="alert") }}
{% endif %}
<header>
  {{ back_link("Queue", "/console/reports?" ~ request.url.remove_query_params("through").query) }}
  <h1>Report about {{ target_name }}</h1>
  <p class="muted">
    Filed by <a href="/console/members/{{ report.reporter_id }}">{{ reporter_name }}</a> on {{ report.created_at | japan_time }}
    {% if report.state == "open" %} · <span class="nowrap">waiting {{ (now - report.created_at) | duration }}</span>{% endif %}
  </p>
</header>

<div class="columns">
  <div class="stack">
    <section class="card stack">
      <div class="row spread">
        <h2>What {{ reporter_name }} says</h2>
        {{ reason_chip(report.reason) }}
      </div>
      {% if report.note %}
      <blockquote class="user-text">{{ report.note }}</blockquote>
      {% else %}
      <p class="muted">They left no note.</p>
      {% endif %}
    </section>

    <section class="card stack">
      <div class="row spread">
        <h2>Profile when reported</h2>
        <div class="row">
          {{ status_chips(report.target) }}
          <a class="small" href="/console/members/{{ report.target_id }}">Open member</a>
        </div>
      </div>
      {{ photo_grid(report.profile_snapshot.photos, stored_photo_ids) }}
      {{ profile_text(report.profile_snapshot) }}
      {% if not is_profile_changed %}
      <p class="small muted">The profile hasn’t changed since.</p>
      {% endif %}
    </section>

    {% if is_profile_changed %}
    <section class="card stack">
      <div class="row spread">
        <h2>Profile now</h2>
        <span class="chip treat">Changed since the report</span>
      </div>
      {{ photo_grid(current_profile.photos) }}
      {{ profile_text(current_profile) }}
    </section>
    {% endif %}

    {% include "reports/transcript.html" %}
  </div>

  <div class="stack">
    {% include "reports/decision.html" %}
    {{ report_list("Other reports about " ~ target_name, reports_about_target) }}
    {{ report_list("Other reports by " ~ reporter_name, reports_by_reporter, shows_target=true) }}
  </div>
</div>
{% endblock %}
