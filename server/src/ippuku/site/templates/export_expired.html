{% extends "layout.html" %}
{% from "web/macros.html" import icon %}
{% block title %}That link has expired{% endblock %}
{% block content %}
<section class="card empty-state">
  <span class="icon-circle">{{ icon("time") }}</span>
  <h1>That link has expired</h1>
  <p class="muted">Open Ippuku and tap <strong class="nowrap">You › Download my data</strong> for a new one.</p>
</section>
{% endblock %}
