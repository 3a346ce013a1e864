{% extends "web/card_page.html" %}
{% from "web/macros.html" import input_field %}
{% block title %}Check your email{% endblock %}
{% block content %}
<h1>Check your email</h1>
<p class="muted">We sent a 6-digit code to <strong class="user-text">{{ email }}</strong>.</p>
<form class="stack" method="post" action="/console/sign-in/code">
  <input type="hidden" name="email" value="{{ email }}">
  {{ input_field("code", "Code", error=error, inputmode="numeric", autocomplete="one-time-code", required="", autofocus="") }}
  <button class="button">Sign in</button>
  <button class="button secondary" formaction="/console/sign-in" formnovalidate>Send a new code</button>
</form>
<a class="button plain" href="/console/sign-in">Use another address</a>
{% endblock %}
