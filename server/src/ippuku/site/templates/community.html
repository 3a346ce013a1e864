{% extends "layout.html" %}
{% from "web/macros.html" import icon %}
{% block title %}Community standards{% endblock %}
{% block content %}
<h1>Community standards</h1>
<p class="muted">Everyone here is far from home and looking for good company. Be someone they’re glad they met.</p>
<p class="banner danger">{{ icon("alert-circle") }} <span>In danger? Call the police on <a href="tel:110">110</a>, or an ambulance on <a href="tel:119">119</a>.</span></p>
<article class="card site-article">
  <h2>What we expect</h2>
  <dl>
    <dt>Be yourself</dt>
    <dd>Use your own name, age and recent photos. No impersonation.</dd>
    <dt>Be kind</dt>
    <dd>No harassment, threats, hate or pressure. “Not this time” is a full answer.</dd>
    <dt>Keep it decent</dt>
    <dd>No nudity, sexual content or violence, and nothing illegal.</dd>
    <dt>Don’t sell</dt>
    <dd>No spam, adverts, recruiting or asking for money.</dd>
    <dt>Respect privacy</dt>
    <dd>Don’t share someone’s photos, messages or whereabouts without asking.</dd>
    <dt>Meet in public</dt>
    <dd>Choose a busy café, make your own way there and tell a friend where you’ll be.</dd>
  </dl>

  <h2>When something’s wrong</h2>
  <p>Block and Report are on every profile and in every chat. If the chat has gone, use <strong>You › Safety centre › Report a past chat</strong>. A person reviews every report and can remove photos, warn, suspend or ban. We never say who reported whom. Reports that you know to be false break these standards too.</p>

  <h2 id="child-safety">Child safety standards</h2>
  <p>Ippuku is for adults 18+. We prohibit child sexual abuse and exploitation in every form, including grooming, sextortion, trafficking, sexualising a minor, and sharing or asking for child sexual abuse material.</p>
  <ul>
    <li>Everyone gives a birth date before they can see anyone. An account under 18 is locked and stays locked.</li>
    <li>Reporting someone as underage hides and suspends their account at once, until a person has reviewed it.</li>
    <li>When we learn of abuse material or exploitation, we remove it, ban the account and report it to the police and other authorities, as the law requires.</li>
  </ul>
  <p>Our child safety contact is {% include "support_link.html" %}. If you’re worried about a child in Japan, call the child consultation line on <a href="tel:189">189</a>.</p>
</article>
{% endblock %}
