{% extends "base.html" %}
{% from "web/macros.html" import empty_state %}
{% from "macros.html" import csrf_field, pagination with context %}
{% block title %}Codes{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Codes</h1>
    <p class="muted">For cafés and creators. A member enters one when joining, then claims its matchas.</p>
  </div>
  <a class="button" href="/console/codes/new">New code</a>
</header>
{% if rows %}
<div class="card table-card" role="region" aria-label="Codes" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in ["Code", "Given to", "Matchas", "Entered", "Claimed", "Expires", "State"] %}
        <th scope="col">{{ heading }}</th>
        {% endfor %}
        <th scope="col"><span class="visually-hidden">Actions</span></th>
      </tr>
    </thead>
    <tbody>
      {% for code, closure_reason in rows %}
      <tr>
        <td class="nowrap"><strong>{{ code.code }}</strong><br><span class="muted small">{{ code.kind | label }}</span></td>
        <td class="user-text">{{ code.issuer_name }}</td>
        <td>{{ code.matchas }}</td>
        <td class="nowrap">{{ code.entered_count }}{{ " of %d" % code.max_uses if code.max_uses else "" }}</td>
        <td>{{ code.claimed_count }}</td>
        <td class="nowrap">{{ code.expires_at | japan_time if code.expires_at else "Never" }}</td>
        <td>
          {% if code.disabled_at %}
          <span class="chip danger">Disabled</span>
          {% elif closure_reason %}
          <span class="chip">{{ closure_reason.name.lower() | label }}</span>
          {% else %}
          <span class="chip matcha">Open</span>
          {% endif %}
        </td>
        <td>
          {% if not closure_reason %}
          <form method="post" action="/console/codes/{{ code.code }}/disable">
            {{ csrf_field() }}
            <button class="button danger secondary compact" aria-label="Disable {{ code.code }}">Disable</button>
          </form>
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<div class="card">{{ empty_state("ticket", "No codes yet", "Create one for a café or a creator to hand out.") }}</div>
{% endif %}
{{ pagination(next_cursor) }}
{% endblock %}
