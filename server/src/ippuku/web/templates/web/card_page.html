{# One card in the middle of the window, under the logo. #}
{% extends "web/base.html" %}
{% block body %}
<main class="card-page">
  <div class="card stack">
    <img class="logo-disc" src="/static/logo.svg" alt="" width="104" height="104">
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
