{% from "web/macros.html" import icon %}
<p class="banner treat">{{ icon("warning") }} Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play.</p>
