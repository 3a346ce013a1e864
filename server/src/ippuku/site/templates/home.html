{% extends "layout.html" %}
{% from "web/macros.html" import banner, icon %}
{% block title %}Meet other newcomers in Japan{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/home.css">
{% endblock %}
{% block content %}
<section class="hero">
  <div class="stack">
    <p class="caption">Tokyo · Osaka · Kyoto</p>
    <h1>New in Japan? Let’s get a matcha.</h1>
    <p class="muted">Ippuku is a phone app for meeting other English-speaking newcomers, and making a plan before one of you has to fly home. For adults 18+.</p>
  </div>
  <div class="hero-chat" role="img" aria-label="Two members chat, then agree to meet for a matcha on Saturday">
    <p class="hero-bubble">Day three in Tokyo, and I’ve only talked to vending machines</p>
    <p class="hero-bubble own">Same here. Saturday?</p>
    <div class="card hero-plan">
      <img class="logo-disc" src="/static/logo.svg" alt="" width="56" height="56">
      <p><strong>Matcha in Shibuya</strong><br><span class="small muted">Saturday at 15:00</span></p>
      <span class="button matcha">I’m in</span>
    </div>
  </div>
</section>
<section class="features">
  {% for icon_name, heading, text in [
    ("people", "Find your people", "See who’s new near your station, and why they’re here. We never use GPS."),
    ("gift", "Say “my treat”", "Offer to get the drinks and go to the top of their deck."),
    ("cafe", "Make a plan", "Pick a café, a time and a drink. They say “I’m in” with one tap."),
  ] %}
  <div class="card">
    <span class="icon-circle">{{ icon(icon_name) }}</span>
    <div>
      <h2>{{ heading }}</h2>
      <p class="muted">{{ text }}</p>
    </div>
  </div>
  {% endfor %}
</section>
{{ banner("matcha", "shield-checkmark", "Block and report are on every profile and chat, and a person reviews every report.") }}
{% endblock %}
