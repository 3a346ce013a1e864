{% from "web/macros.html" import textarea_field %}
{% from "macros.html" import csrf_field with context %}
{% from "moderation_macros.html" import decision_button %}
{% set status = member | effective_status %}
{% if status == "underage" %}
<section class="card stack">
  <h2>Account</h2>
  <p class="muted">The birth date they entered and confirmed was under 18. The account stays locked, and staff can’t unlock it.</p>
</section>
{% else %}
<form class="card stack" method="post" action="/console/members/{{ member.id }}/sanction">
  <h2>Account</h2>
  {{ csrf_field() }}
  {{ textarea_field("note", "Note", form.get("status_note", ""), form.get("status_error"), "For the audit log. The member never sees it.", id="status-note", rows=3, required="") }}
  <div class="decisions">
    {% if status != "active" %}
    {{ decision_button("reinstate", formaction="/console/members/" ~ member.id ~ "/reinstate") }}
    {% endif %}
    {% for sanction in sanctions %}
    {{ decision_button(sanction) }}
    {% endfor %}
  </div>
  {% if status == "banned" %}
  <p class="small muted">Chats that the ban closed stay closed.</p>
  {% endif %}
</form>
{% endif %}
