{% extends "gateway/base.html" %}

{% block content %}
<h1>Card saved</h1>
<p>You can now pay invoices with this card.</p>
<a class="button" id="return-link" href="{{ return_url }}">Back to Pilotlight</a>
<script>
  // The browser preview embeds this page and cannot follow the app's link.
  if (window.parent === window) {
    document.getElementById("return-link").click()
  } else {
    window.parent.postMessage("pilotlight:card-added", "*")
  }
</script>
{% endblock %}
