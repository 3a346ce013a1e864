{% extends "moderation_base.html" %}
{% from "web/macros.html" import icon, textarea_field %}
{% from "macros.html" import csrf_field with context %}
{% from "moderation_macros.html" import action_chip, photo_url, profile_text, report_list, status_chips %}
{% set name = member.first_name or ("Deleted member" if member.status == "deleted" else "Member without a profile") %}
{% block title %}{{ name }}{% endblock %}
{% block content %}
{% if form.error_code is defined %}
<p class="banner danger" role="alert">
  {{ icon("alert-circle") }}
  {{ {
    "underage_report_open": "An underage report about this member is still open. Review it first.",
    "photo_not_in_profile": "That photo has already left the profile.",
    "member_not_sanctioned": "This member is no longer suspended or banned.",
  }[form.error_code] }}
</p>
{% endif %}
<header class="page-header">
  <div>
    <div class="row"><h1>{{ name }}</h1> {{ status_chips(member) }}</div>
    <p class="muted">{% if member.email %}{{ member.email }} · {% endif %}Joined {{ member.created_at | japan_date }}</p>
  </div>
  <a class="button secondary" href="/console/members">{{ icon("chevron-back") }} Members</a>
</header>
{% if member.successor_id %}
<p class="banner">This person joined again. <a href="/console/members/{{ member.successor_id }}">Open their current account</a></p>
{% endif %}

<div class="columns">
  <div class="stack">
    <section class="card stack">
      <h2>Profile</h2>
      {{ profile_text(profile) }}
      <p class="small muted">Member id {{ member.id }}</p>
    </section>

    {% if member.photos %}
    <form class="card stack" method="post" action="/console/members/{{ member.id }}/remove-photo">
      <h2>Photos</h2>
      {{ csrf_field() }}
      <fieldset class="photo-grid">
        <legend class="visually-hidden">Photo to remove</legend>
        {% for photo in member.photos %}
        <label class="photo-option">
          <input type="radio" name="photo_id" value="{{ photo.id }}" required{{ " checked" if photo.id == form.get("selected_photo_id") else "" }}>
          <img class="photo" src="{{ photo_url(photo, 'card') }}" alt="Photo {{ loop.index }}">
        </label>
        {% endfor %}
      </fieldset>
      {{ textarea_field("note", "Why remove it?", form.get("photo_note", ""), form.get("photo_error"), "Choose a photo above. The member is emailed, without this note.", id="photo-note", rows=2, required="") }}
      <div><button class="button danger secondary">{{ icon("trash") }} Remove photo</button></div>
    </form>
    {% endif %}

    <section class="card stack">
      <div class="row spread">
        <h2>Moderation history</h2>
        <a class="small" href="/console/audit?subject_id={{ member.id }}">Open in the audit log</a>
      </div>
      {% if history %}
      <ul class="divided-list">
        {% for entry in history %}
        <li>
          <div class="row">{{ action_chip(entry.action) }} <span class="small muted">{{ entry.staff.email }} · {{ entry.created_at | japan_time }}</span></div>
          <p class="user-text">{{ entry.note }}</p>
        </li>
        {% endfor %}
      </ul>
      {% else %}
      <p class="muted">No moderator has acted on this account.</p>
      {% endif %}
    </section>
  </div>

  <div class="stack">
    {% if not member.successor_id and (member | effective_status) in ("suspended", "banned") %}
    <form class="card stack" method="post" action="/console/members/{{ member.id }}/reinstate">
      <h2>Reinstate</h2>
      {{ csrf_field() }}
      {{ textarea_field("note", "Why reinstate them?", form.get("reinstate_note", ""), form.get("reinstate_error"), "They can sign in again. Chats that a ban closed stay closed.", id="reinstate-note", rows=3, required="") }}
      <button class="button matcha">{{ icon("refresh") }} Reinstate</button>
    </form>
    {% endif %}
    {{ report_list("Reports about them", reports_about_member) }}
    {{ report_list("Reports by them", reports_by_member, shows_target=true) }}
  </div>
</div>
{% endblock %}
