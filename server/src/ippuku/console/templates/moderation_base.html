{% extends "base.html" %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/moderation.css">
{% endblock %}
