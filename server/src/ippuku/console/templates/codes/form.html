{% extends "base.html" %}
{% from "web/macros.html" import input_field, select_field %}
{% from "macros.html" import back_link, csrf_field with context %}
{% macro code_field(name, label) %}
{{ input_field(name, label, values.get(name), errors.get(name), **kwargs) }}
{% endmacro %}
{% block title %}New code{% endblock %}
{% block content %}
<header>
  {{ back_link("Codes", "/console/codes") }}
  <h1>New code</h1>
  <p class="muted">A code can be disabled later, but not edited.</p>
</header>
<form class="card stack form-card" method="post" action="/console/codes/new">
  {{ csrf_field() }}
  <div class="form-grid">
    {{ code_field("issuer_name", "Given to", hint="The café or creator. Members never see this.", required="", autofocus=none if errors else "") }}
    {{ code_field("code", "Code", hint="Leave empty for a random one.", autocomplete="off", autocapitalize="characters") }}
    {{ select_field("kind", "Kind", [("coupon", "Coupon"), ("referral", "Referral")], values.get("kind"), errors.get("kind"), "Both give matchas. Only a member’s invite gives free days.") }}
    {{ code_field("matchas", "Matchas", hint="For each member who claims it.", type="number", required="") }}
    {{ code_field("max_uses", "Maximum uses", hint="Leave empty for no limit.", type="number") }}
    {{ code_field("last_date", "Last day", hint="Japan time. Leave empty and it never expires.", type="date") }}
  </div>
  <div><button class="button">Create code</button></div>
</form>
{% endblock %}
