{% extends "layout.html" %}
{% from "web/macros.html" import icon %}
{% block title %}Meet other newcomers in Japan{% endblock %}
{% block content %}
<section class="site-hero">
  <img src="/static/logo.svg" alt="" width="176" height="176">
  <h1>New in Japan? Let’s get a matcha.</h1>
  <p class="muted">Ippuku is a phone app for meeting other English-speaking newcomers in Tokyo, Osaka and Kyoto. For adults 18+.</p>
</section>
<section class="site-features">
  {% for icon_name, heading, text in [
    ("people", "Find your people", "See who’s new near your station, and why they’re here. We never use GPS."),
    ("gift", "Say “my treat”", "Offer to get the drinks and go to the top of their deck."),
    ("cafe", "Make a plan", "Pick a café, a time and a drink. They say “I’m in” with one tap."),
  ] %}
  <div class="card">
    <span class="icon-circle">{{ icon(icon_name) }}</span>
    <h2>{{ heading }}</h2>
    <p class="muted">{{ text }}</p>
  </div>
  {% endfor %}
</section>
<p class="banner matcha">{{ icon("shield-checkmark") }} Block and report are on every profile and chat, and a person reviews every report.</p>
{% endblock %}
