{% extends "base.html" %}
{% from "web/macros.html" import empty_state, icon %}
{% from "macros.html" import csrf_field, paged_table with context %}
{% macro disable_button(code) %}
<button class="button danger secondary compact" popovertarget="disable-{{ code }}" aria-label="Disable {{ code }}">Disable</button>
<form id="disable-{{ code }}" class="card dialog" popover method="post" action="/console/codes/{{ code }}/disable">
  {{ csrf_field() }}
  <span class="icon-circle danger">{{ icon("ticket") }}</span>
  <h2>Disable {{ code }}?</h2>
  <p class="muted">Nobody new can enter it, and it can’t be enabled again.</p>
  <button class="button danger">Disable code</button>
  <button class="button secondary" type="button" popovertarget="disable-{{ code }}">Keep it</button>
</form>
{% endmacro %}
{% block title %}Codes{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Codes</h1>
    <p class="muted">For cafés and creators. A member enters one when joining, then claims its matchas.</p>
  </div>
  <a class="button" href="/console/codes/new">New code</a>
</header>

{% set headings = ["Code", "Given to", "Matchas", "Entered", "Claimed", "Last day", "State", "Action"] %}
{% set empty = empty_state("ticket", "No codes yet", "Create one for a café or a creator to hand out.") %}
{% call(row) paged_table("Codes, newest first", headings, rows, next_cursor, empty) %}
{% set code, closure_reason = row %}
<td class="nowrap"><strong>{{ code.code }}</strong><br><span class="muted small">{{ code.kind | label }} code</span></td>
<td class="user-text" data-label="Given to">{{ code.issuer_name }}</td>
<td data-label="Matchas">{{ code.matchas }}</td>
<td class="nowrap" data-label="Entered">{{ code.entered_count }}{{ " of %d" % code.max_uses if code.max_uses else "" }}</td>
<td data-label="Claimed">{{ code.claimed_count }}</td>
<td class="nowrap" data-label="Last day">{{ code.expires_at | last_day if code.expires_at else "No limit" }}</td>
<td class="chip-cell">
  {% if code.disabled_at %}
  <span class="chip danger">Disabled</span>
  {% elif closure_reason %}
  <span class="chip">{{ closure_reason.name | label }}</span>
  {% else %}
  <span class="chip matcha">Open</span>
  {% endif %}
</td>
<td>{{ "" if closure_reason else disable_button(code.code) }}</td>
{% endcall %}
{% endblock %}
