{% extends "web/base.html" %}
{% block head %}
<link rel="stylesheet" href="/static/site.css">
{% endblock %}
{% block body %}
<div class="site">
  <header>
    <a class="site-brand" href="/"><img src="/static/logo.svg" alt="" width="36" height="36">Ippuku</a>
  </header>
  <main class="stack">
    {% block content %}{% endblock %}
  </main>
  <footer class="small muted">
    <nav aria-label="Legal">
      <a href="/terms">Terms</a>
      <a href="/community">Community standards</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
    </nav>
    <p>Run by {{ settings.operator_name }} · {% include "support_link.html" %}</p>
  </footer>
</div>
{% endblock %}
