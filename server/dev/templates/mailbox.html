{% extends "web/base.html" %}
{% block title %}Mailbox{% endblock %}
{% block body %}
<main class="centred-page">
  <div class="stack">
    <h1>Mailbox</h1>
    <p class="muted">
      Mail from the development server, newest first. The <a href="/console">console</a> signs in
      as {{ staff_email }}.
    </p>
    <a class="button secondary" href="/dev/mailbox">Check for new mail</a>
    {% for mail in mails %}
    <article class="card stack">
      <p class="caption">To {{ mail.recipient }}</p>
      <h2>{{ mail.subject }}</h2>
      <p class="user-text">{{ mail.body }}</p>
    </article>
    {% else %}
    <p class="card">No mail yet. Ask for a sign-in code in the app or the console.</p>
    {% endfor %}
  </div>
</main>
{% endblock %}
