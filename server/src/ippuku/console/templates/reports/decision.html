{% from "web/macros.html" import textarea_field %}
{% from "macros.html" import csrf_field with context %}
{% from "moderation_macros.html" import decision_button, outcome_chip %}
{% set is_target_banned = (report.target | effective_status) == "banned" %}
{% set decisions = ["dismiss", "ban"] if is_target_banned else ["dismiss", "warn", "suspend", "ban"] %}
{% if report.state == "open" %}
<form class="card stack" method="post">
  <h2>Decision</h2>
  {{ csrf_field() }}
  {{ textarea_field("note", "Note", note | default(""), note_error | default(none), "For the audit log. The member never sees it.", rows=3, required="") }}
  <div class="decisions">
    {% for decision in decisions %}
    {{ decision_button(decision) }}
    {% endfor %}
  </div>
  {% if is_target_banned %}
  <p class="small muted">{{ target_name }} is already banned, and stays banned either way.</p>
  {% elif report.target.is_suspended_by_moderator %}
  <p class="small muted">A moderator has suspended {{ target_name }}. Dismiss and Warn don’t lift that.</p>
  {% elif report.reason == "underage" %}
  <p class="small muted">Dismiss and Warn lift the automatic suspension, unless another underage report is open.</p>
  {% endif %}
</form>
{% else %}
<section class="card stack">
  <div class="row spread">
    <h2>Decision</h2>
    {{ outcome_chip(report) }}
  </div>
  {% for entry in review_entries %}
  <blockquote class="user-text">{{ entry.note }}</blockquote>
  <p class="small muted">{{ entry.staff.email }} · {{ entry.created_at | japan_time }}</p>
  {% else %}
  <p class="muted">Resolved on {{ report.reviewed_at | japan_time }}, when the member was banned.</p>
  {% endfor %}
  {% if has_conflict is defined %}
  <h3 class="caption">Your unsaved note</h3>
  <blockquote class="user-text">{{ note }}</blockquote>
  {% endif %}
</section>
{% endif %}
