{% extends "web/base.html" %}
{% block title %}Sign in to the console{% endblock %}
{% block body %}
<main class="centred-page">
  <div class="card stack">
    <img src="/static/logo.svg" alt="" width="72" height="72">
    {% if notice %}
    <p class="banner matcha" role="status">{{ notice }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
