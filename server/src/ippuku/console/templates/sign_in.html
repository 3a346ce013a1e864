{% extends "sign_in_base.html" %}
{% from "web/macros.html" import input_field %}
{% block content %}
<h1>Ippuku console</h1>
<p class="muted">For staff only. We’ll email you a code to sign in.</p>
<form class="stack" method="post" action="/console/sign-in">
  {{ input_field("email", "Email", email, error, type="email", autocomplete="email", required="", autofocus="") }}
  <button class="button">Send code</button>
</form>
{% endblock %}
