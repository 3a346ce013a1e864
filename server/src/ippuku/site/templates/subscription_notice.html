{% from "web/macros.html" import banner %}
{{ banner("treat", "warning", "Deleting your account doesn’t cancel a subscription. Cancel it in your app store.") }}
