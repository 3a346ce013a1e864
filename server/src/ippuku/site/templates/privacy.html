{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="muted">{{ settings.operator_name }} is responsible for your data on Ippuku. We never use GPS, show no adverts and don’t sell your data.</p>
<article class="card site-article">
  <h2>What we store, and why</h2>
  <dl>
    <dt>Sign-in</dt>
    <dd>Your email address, to send you codes and notices about your account and plans. With Sign in with Apple, also a token that lets us disconnect from your Apple Account when you leave. For each signed-in phone, when it was last used and any notification token.</dd>
    <dt>Profile</dt>
    <dd>Your birth date, first name, photos, gender, reason for being in Japan, departure date, bio, chosen station and settings, when you joined and the day you were last active, to build the deck. We strip location and all other metadata from photos. If your birth date shows that you are under 18, we store that fact and your email address, but not the date.</dd>
    <dt>Activity</dt>
    <dd>Your swipes, matches, messages, how far you have read them, plans, blocks, reports and warnings. A report holds a copy of the reported profile, and we record each moderator’s decision and note.</dd>
    <dt>Matchas</dt>
    <dd>Your daily count and bonus balance, your invite code, the code you joined with, your days of unlimited access, and the product, dates, store identifiers and renewal or refund status of each purchase. We never see your card.</dd>
    <dt>Technical data</dt>
    <dd>Your IP address, for an hour, to limit sign-in attempts. If the app crashes, a report with the error, your phone’s model and its system version, but no email address or message text.</dd>
  </dl>

  <h2>Who sees it</h2>
  <ul>
    <li><strong>Other members</strong> see your first name, age, gender, photos, bio, reason, station and roughly how far it is from theirs. In your last 30 days they see how many are left. They never see your email address or birth date. If you send someone a “my treat”, they see that it’s from you. If you send a matcha, they see that only with unlimited access, and otherwise a blurred picture.</li>
    <li><strong>Moderators</strong> can look up your account and profile. When one person reports another, they can read the chat and plans between those two people, and no other chat. We never tell anyone who reported them.</li>
    <li><strong>Suppliers</strong> that host our servers, deliver our email and collect crash reports (Bugsnag) handle data for us. Apple and Google confirm sign-ins and purchases made with them.</li>
    <li><strong>The authorities</strong> receive data when the law requires it, or to protect a child or someone’s life.</li>
  </ul>

  <h2>How long we keep it</h2>
  <p>A sign-in code works for 10 minutes, and a phone stays signed in for 90 days after its last use. A photo that you upload but never add to your profile is deleted after 7 days. Everything else stays while you have an account, and the next section says what outlives it.</p>

  <h2 id="deletion">When you delete your account</h2>
  {% include "deletion_effects.html" %}
  <p>Backups hold removed data until they are replaced. If Apple can’t be reached when you leave, we keep its token until we have disconnected from your Apple Account.</p>

  <h2>Your choices</h2>
  <p>Under <strong>You</strong> in the app you can edit or pause your profile, turn off plan emails, download your data and delete your account. You can also <a href="/delete-account">delete it here</a>. For any other request or a complaint, write to {% include "support_link.html" %}.</p>

  <h2>Cookies</h2>
  <p>These public pages set none.</p>
</article>
{% endblock %}
