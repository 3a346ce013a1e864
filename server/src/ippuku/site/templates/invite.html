{% extends "web/card_page.html" %}
{% block title %}You’re invited{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<meta property="og:title" content="Join me on Ippuku">
<meta property="og:description" content="Meet other newcomers in Tokyo, Osaka and Kyoto over a matcha.">
<link rel="stylesheet" href="/static/invite.css">
{% endblock %}
{% block content %}
<h1>A friend has saved you a seat</h1>
<p class="muted">Ippuku is where newcomers to Tokyo, Osaka and Kyoto meet over a matcha. Join with this code and you both get <strong class="nowrap">{{ trial_days }} days free</strong>.</p>
<p class="invite-ticket">
  <span class="small">Your invite code</span>
  <strong>{{ code }}</strong>
</p>
<a class="button matcha" href="ippuku://invite/{{ code }}">Open Ippuku</a>
<p class="muted small">No app yet? Install Ippuku from your phone’s app store, then come back here or type the code when you set up your profile. For adults 18+.</p>
{% endblock %}
