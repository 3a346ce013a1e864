{% from "web/macros.html" import icon %}

{% macro member_name(first_name) %}{{ first_name or "Deleted member" }}{% endmacro %}

{% macro account_name(user) -%}
{{ user.first_name or ("Deleted member" if user.status == "deleted" else "No profile") }}
{%- endmacro %}

{% macro photo_url(photo, size) %}/console/photos/{{ photo.id }}/{{ size }}{% endmacro %}

{% macro avatar(photos) %}
{% if photos %}
<img class="avatar" src="{{ photo_url(photos[0], 'thumbnail') }}" alt="" loading="lazy">
{% else %}
<span class="avatar">{{ icon("person") }}</span>
{% endif %}
{% endmacro %}

{% macro reason_chip(reason) %}
<span class="chip {{ {'underage': 'danger', 'harassment': 'treat'}.get(reason, '') }}">{{ reason | label }}</span>
{% endmacro %}

{% macro outcome_chip(report) %}
{% set text, tone = {
  "none": ("Dismissed", ""),
  "warn": ("Warned", "treat"),
  "suspend": ("Suspended", "danger"),
  "ban": ("Banned", "danger"),
}.get(report.action, ("Open", "matcha")) %}
<span class="chip {{ tone }}">{{ text }}</span>
{% endmacro %}

{% macro status_chips(user) %}
{% set status = user | effective_status %}
{% if user.status == "deleted" %}
<span class="chip">Deleted</span>
{% endif %}
{% if status == "suspended" and not user.is_suspended_by_moderator %}
<span class="chip treat">Auto-suspended</span>
{% elif status == "underage" %}
<span class="chip danger">Under 18</span>
{% elif status != "active" %}
<span class="chip danger">{{ status | label }}</span>
{% elif user.status == "active" %}
<span class="chip matcha">Active</span>
{% endif %}
{% endmacro %}

{% macro profile_text(profile) %}
{% if profile.first_name %}
<div class="row">
  <h3 class="profile-name">{{ profile.first_name }}, {{ profile.age }}</h3>
  <span class="muted">{{ profile.gender | label }} · {{ profile.reason | label }} · {{ profile.station_name }}</span>
</div>
{% if profile.bio %}
<p class="user-text">{{ profile.bio }}</p>
{% else %}
<p class="muted">No bio.</p>
{% endif %}
{% else %}
<p class="muted">There is no profile: the account is deleted, or setup isn’t finished.</p>
{% endif %}
{% endmacro %}

{# `stored_photo_ids` limits which photos still have a file. #}
{% macro photo_grid(photos, stored_photo_ids=none) %}
{% if photos %}
<div class="photo-grid">
  {% for photo in photos %}
  {% if stored_photo_ids is none or photo.id in stored_photo_ids %}
  <a href="{{ photo_url(photo, 'card') }}"><img class="photo" src="{{ photo_url(photo, 'card') }}" alt="Photo {{ loop.index }}"></a>
  {% else %}
  <p class="photo small muted">Photo deleted</p>
  {% endif %}
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{# Place it in `.decisions`. Further keyword arguments become attributes of the button. #}
{% macro decision_button(decision) %}
{% set icon_name, style, effect = {
  "dismiss": ("checkmark-circle", "secondary", "No rule was broken."),
  "warn": ("warning", "treat", "A notice and an email."),
  "reinstate": ("refresh", "matcha", "They can sign in again."),
  "suspend": ("pause-circle", "danger secondary", "Locked out until reinstated."),
  "ban": ("ban", "danger", "Closes their chats for good."),
}[decision] %}
<button class="button {{ style }}" name="decision" value="{{ decision }}" aria-describedby="{{ decision }}-effect"{{ kwargs | xmlattr }}>{{ icon(icon_name) }} {{ decision | label }}</button>
<p id="{{ decision }}-effect" class="small muted">{{ effect }}</p>
{% endmacro %}

{% macro report_list(heading, reports, shows_target=false) %}
<section class="card stack">
  <h2>{{ heading }}</h2>
  {% if reports %}
  <ul class="divided-list">
    {% for report in reports %}
    <li>
      <div class="row spread">
        <a href="/console/reports/{{ report.id }}">{{ report.reason | label }}{% if shows_target %}: {{ member_name(report.profile_snapshot.first_name) }}{% endif %}</a>
        {{ outcome_chip(report) }}
      </div>
      {% if report.note %}
      <p class="small user-text note-excerpt">{{ report.note }}</p>
      {% endif %}
      <p class="small muted">{{ report.created_at | japan_time }}</p>
    </li>
    {% endfor %}
  </ul>
  {% if reports | length == max_related_reports %}
  <p class="small muted">These are the latest {{ max_related_reports }}. There may be more.</p>
  {% endif %}
  {% else %}
  <p class="muted">None so far.</p>
  {% endif %}
</section>
{% endmacro %}

{% macro action_chip(action) %}
<span class="chip {{ {'ban': 'danger', 'suspend': 'danger', 'warn': 'treat', 'remove_photo': 'treat', 'reinstate': 'matcha'}.get(action, '') }}">{{ action | label }}</span>
{% endmacro %}
