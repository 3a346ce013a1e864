{% extends "web/base.html" %}
{% set heading, advice = {
  400: ("That form has expired", "Go back, reload the page and try again."),
  404: ("We can’t find that page", "Check the address, or go back to where you were."),
  409: ("That has already changed", "Go back and reload the page to see the latest."),
  429: ("Too many tries", "Wait a little while, then try again."),
  503: ("We’re having trouble", "Please try again in a moment."),
}.get(status_code, ("That didn’t work", "Go back, check what you entered and try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block body %}
<main class="centred-page">
  <div class="card stack">
    <img src="/static/logo.svg" alt="" width="72" height="72">
    <h1>{{ heading }}</h1>
    <p class="muted">{{ advice }}</p>
    {% if request.url.path.startswith("/console") %}
    <a class="button" href="/console">Open the report queue</a>
    {% else %}
    <a class="button secondary" href="mailto:{{ settings.support_email }}">Contact support</a>
    {% endif %}
  </div>
</main>
{% endblock %}
