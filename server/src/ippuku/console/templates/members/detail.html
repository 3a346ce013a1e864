{% extends "base.html" %}
{% from "web/macros.html" import banner, icon, textarea_field %}
{% from "macros.html" import back_link, csrf_field with context %}
{% from "moderation_macros.html" import account_name, action_chip, photo_url, profile_text, report_list, status_chips %}
{% block title %}{{ account_name(member) }}{% endblock %}
{% block content %}
{% if form.error_code is defined %}
{% set error_text = {
  "member_already_sanctioned": "This member is already locked out, so nothing has changed.",
  "member_not_sanctioned": "This member is no longer suspended or banned.",
  "photo_not_in_profile": "That photo has already left the profile.",
  "underage_report_open": "An underage report about this member is still open. Review it first.",
}[form.error_code] %}
{{ banner("danger", "alert-circle", error_text, role="alert") }}
{% endif %}
<header>
  {{ back_link("Members", "/console/members") }}
  <div class="row"><h1>{{ account_name(member) }}</h1> {{ status_chips(member) }}</div>
  <p class="muted">{% if member.email %}{{ member.email }} · {% endif %}<span class="nowrap">Joined {{ member.created_at | japan_date }}</span></p>
</header>
{% if member.successor_id %}
<p class="banner"><span>This person joined again. <a href="/console/members/{{ member.successor_id }}">Open their current account</a></span></p>
{% endif %}

<div class="columns">
  <div class="stack">
    <section class="card stack">
      <h2>Profile</h2>
      {{ profile_text(profile) }}
      {% if member.profile_complete and not member.photos %}
      {{ banner("treat", "warning", "They have no photo, so they’re hidden from the deck until they add one.") }}
      {% endif %}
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
      {{ textarea_field("note", "Why remove it?", form.get("photo_note", ""), form.get("photo_error"), "Choose a photo above. The member is emailed, without this note, and is hidden from the deck if no photo is left.", id="photo-note", rows=2, required="") }}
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
          <div class="row">{{ action_chip(entry.action) }} <span class="small muted">{{ entry.staff.email }} · <span class="nowrap">{{ entry.created_at | japan_time }}</span></span></div>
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
    {% if not member.successor_id %}
    {% include "members/status.html" %}
    {% endif %}
    {{ report_list("Reports about them", reports_about_member) }}
    {{ report_list("Reports by them", reports_by_member, shows_target=true) }}
  </div>
</div>
{% endblock %}
