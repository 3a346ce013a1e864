{% extends "layout.html" %}
{% from "web/macros.html" import input_field %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<h1>Enter your code</h1>
<p class="muted">We sent a 6-digit code to <strong>{{ email }}</strong>. Entering it deletes every Ippuku account with this address. This can’t be undone.</p>
<form class="card stack" method="post" action="/delete-account">
  <input type="hidden" name="email" value="{{ email }}">
  {{ input_field(
    "code", "Code", value=code, autocomplete="one-time-code", inputmode="numeric", required="",
    error="That code is wrong or has expired. Check the latest email, or ask for a new code." if status_code == 400 else none,
  ) }}
  <button class="button danger">Delete my account</button>
  <button class="button secondary" formaction="/delete-account/code" formnovalidate>Send a new code</button>
</form>
<a class="button plain" href="/delete-account">Use another address</a>
{% endblock %}
