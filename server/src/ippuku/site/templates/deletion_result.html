{% extends "layout.html" %}
{% from "web/macros.html" import icon %}
{% set heading = "Your account is deleted" if is_deleted else "No account uses that address" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="card empty-state">
  <span class="icon-circle">{{ icon("checkmark-circle" if is_deleted else "search") }}</span>
  <h1>{{ heading }}</h1>
  {% if is_deleted %}
  <p class="muted">Your profile and photos are gone. Thank you for having been part of Ippuku.</p>
  {% else %}
  <p class="muted">It may be deleted already, or you may have joined with another address.</p>
  <a class="button secondary" href="/delete-account">Try another address</a>
  {% endif %}
</section>
{% if is_deleted %}
{% include "subscription_notice.html" %}
{% endif %}
{% endblock %}
