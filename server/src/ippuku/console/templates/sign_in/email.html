{% extends "web/card_page.html" %}
{% from "web/macros.html" import banner, input_field %}
{% block title %}Sign in to the console{% endblock %}
{% block content %}
<h1>Ippuku console</h1>
<p class="muted">For staff only. We’ll email you a code to sign in.</p>
{% if notice %}
{{ banner("matcha", "checkmark-circle", notice, role="status") }}
{% endif %}
<form class="stack" method="post" action="/console/sign-in">
  {{ input_field("email", "Email", email, error, type="email", autocomplete="email", required="", autofocus="") }}
  <button class="button">Send code</button>
</form>
{% endblock %}
