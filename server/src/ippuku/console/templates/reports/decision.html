{% from "web/macros.html" import icon, textarea_field %}
{% from "macros.html" import csrf_field with context %}
{% from "moderation_macros.html" import outcome_chip %}
{% set is_target_banned = (report.target | effective_status) == "banned" %}
{% if report.state == "open" %}
<form class="card stack" method="post">
  <h2>Decision</h2>
  {{ csrf_field() }}
  {{ textarea_field("note", "Note", note | default(""), note_error | default(none), "For the audit log. The member never sees it.", rows=3, required="") }}
  <div class="decisions">
    {% for decision, icon_name, style, effect in [
      ("dismiss", "checkmark-circle", "secondary", "No rule was broken."),
      ("warn", "warning", "treat", "They get a notice and an email."),
      ("suspend", "pause-circle", "danger secondary", "Locked out until reinstated."),
      ("ban", "ban", "danger", "Closes their chats for good."),
    ] if not (is_target_banned and decision in ("warn", "suspend")) %}
    <button class="button {{ style }}" name="decision" value="{{ decision }}" aria-describedby="{{ decision }}-effect">{{ icon(icon_name) }} {{ decision | label }}</button>
    <p id="{{ decision }}-effect" class="small muted">{{ effect }}</p>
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
  <p class="muted">Resolved on {{ report.reviewed_at | japan_time }}, by a ban from another report.</p>
  {% endfor %}
  {% if has_conflict is defined %}
  <h3 class="caption">Your unsaved note</h3>
  <p class="user-text">{{ note }}</p>
  {% endif %}
</section>
{% endif %}
