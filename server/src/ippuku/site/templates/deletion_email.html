{% extends "layout.html" %}
{% from "web/macros.html" import icon, input_field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p class="muted">This works without the app, and also if your account is suspended or banned. We’ll email you a code to check that it’s you.</p>
<form class="card stack" method="post" action="/delete-account/code" novalidate>
  {{ input_field(
    "email", "Email address", value=email, type="email", autocomplete="email",
    hint="If you used Hide My Email with Apple, enter the relay address shown in your Apple Account settings.",
    error={
      422: "Enter an email address like name@example.com.",
      429: "Too many codes have been asked for. Please try again in an hour.",
      503: "We couldn’t send the email. Check the address, or try again in a moment.",
    }.get(status_code),
  ) }}
  <button class="button">Email me a code</button>
</form>
{% include "subscription_notice.html" %}
<section class="card site-article">
  <h2>What happens to your data</h2>
  {% include "deletion_effects.html" %}
</section>
{% endblock %}
