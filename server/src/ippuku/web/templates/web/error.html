{% extends "web/card_page.html" %}
{# A GET has no form, so its invalid input is a mistyped or truncated address. #}
{% set is_invalid_address = status_code == 422 and request.method == "GET" %}
{% set heading, advice = {
  400: ("That form has expired", "Go back, reload the page and try again."),
  404: ("We can’t find that page", "The link may be old, or part of it may be missing."),
  409: ("That has already changed", "Go back and reload the page to see the latest."),
  429: ("Too many tries", "Wait a little while, then try again."),
  500: ("We’re having trouble", "Something went wrong on our side. Please try again."),
  503: ("We’re having trouble", "Please try again in a moment."),
}.get(404 if is_invalid_address else status_code, ("That didn’t work", "Go back, check what you entered and try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="muted">{{ advice }}</p>
{% if request.url.path.startswith("/console") %}
<a class="button" href="/console">Back to the console</a>
{% else %}
<a class="button" href="/">Go to the home page</a>
<a class="button plain" href="mailto:{{ settings.support_email }}">Contact support</a>
{% endif %}
{% endblock %}
