{% extends "layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p class="muted">These terms are an agreement between you and {{ settings.operator_name }}, who runs Ippuku. You accept them when you sign in.</p>
<article class="card site-article">
  <h2>Who can join</h2>
  <p>You must be 18 or older. Use your own first name, birth date and photos, and keep to one account. If we have banned you, you may not join again.</p>

  <h2>How to behave</h2>
  <p>Follow our <a href="/community">community standards</a>. We have no tolerance for abusive behaviour or objectionable content. A person reviews every report, and we may remove a photo, warn you, or suspend or ban your account. A report that you are under 18 suspends your account until it has been reviewed. To appeal, write to {% include "support_link.html" %}.</p>

  <h2>Your photos and words</h2>
  <p>They stay yours. You allow us to store them and show them to other members and our moderators, only to run Ippuku. Don’t post anything that you have no right to share.</p>

  <h2>Meeting people</h2>
  <p>We don’t check members’ identity or background. Meet in public, tell a friend where you’ll be, and leave whenever you want to. “My treat” is a friendly offer: who pays is between the two of you. Places come from public data and may have moved or closed.</p>

  <h2>Matchas and purchases</h2>
  <ul>
    <li>You get 10 free matchas a day, renewed at midnight Japan time. Chats and plans are always free.</li>
    <li>Packs, the week and the month are single payments through your app store. Pack matchas don’t expire.</li>
    <li>The monthly subscription renews until you cancel it in your app store. Deleting your account doesn’t cancel it.</li>
    <li>Your app store handles refunds. A refund ends the access, or removes the matchas, that it paid for.</li>
    <li>You can enter one coupon or invite code, when you join. Matchas and free days have no cash value and can’t be passed on.</li>
  </ul>

  <h2>Leaving</h2>
  <p>You can delete your account at any time, in the app or <a href="/delete-account">on this site</a>. The <a href="/privacy">privacy policy</a> says what is removed and what is kept.</p>

  <h2>Our responsibility</h2>
  <p>We work to keep Ippuku running, but can’t promise that it will always be available or that you’ll get a match. We aren’t responsible for what other members do. Nothing here limits our liability for wilful misconduct or gross negligence, or your rights as a consumer.</p>

  <h2>Changes and law</h2>
  <p>We publish changes to these terms on this page. Japanese law applies to them.</p>
</article>
{% endblock %}
