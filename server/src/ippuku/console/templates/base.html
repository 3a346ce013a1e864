{% extends "web/base.html" %}
{% from "web/macros.html" import banner, icon %}
{% from "macros.html" import csrf_field with context %}
{% block head %}
<link rel="stylesheet" href="/static/console.css">
<link rel="stylesheet" href="/static/tables.css">
<link rel="stylesheet" href="/static/moderation.css">
{% endblock %}
{% block body %}
<div class="console">
  <header class="sidebar">
    <a class="button skip-link" href="#content">Skip to content</a>
    <div class="sidebar-content">
      <div class="brand">
        <img src="/static/logo.svg" alt="" width="40" height="40">
        <span>Ippuku <span class="caption">Console</span></span>
      </div>
      <nav aria-label="Console">
        {% for path, icon_name, text in [
          ("/console/reports", "flag", "Reports"),
          ("/console/members", "people", "Members"),
          ("/console/codes", "ticket", "Codes"),
          ("/console/places", "cafe", "Places"),
          ("/console/audit", "receipt", "Audit log"),
        ] %}
        <a class="nav-link" href="{{ path }}"{% if request.url.path.startswith(path) %} aria-current="page"{% endif %}>{{ icon(icon_name) }} {{ text }}</a>
        {% endfor %}
      </nav>
      <form method="post" action="/console/sign-out">
        {{ csrf_field() }}
        <p class="muted small user-text">{{ request.state.staff.email }}</p>
        <button class="nav-link">{{ icon("log-out") }} Sign out</button>
      </form>
    </div>
  </header>
  <main id="content" class="stack" tabindex="-1">
    {% if notice %}
    {{ banner("matcha", "checkmark-circle", notice, role="status") }}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
