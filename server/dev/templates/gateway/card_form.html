{% extends "gateway/base.html" %}

{% block content %}
<form method="post">
  {% include "gateway/field.html" with name="cardNumber" label="Card number" placeholder="1234 1234 1234 1234" autocomplete="cc-number" value=values.card_number error=errors.card_number.0 %}
  <div class="columns">
    {% include "gateway/field.html" with name="expiry" label="Expiry" placeholder="MM/YY" autocomplete="cc-exp" value=values.expiry error=errors.expiry.0 %}
    {% include "gateway/field.html" with name="cvc" label="Security code" placeholder="CVC" autocomplete="cc-csc" value=values.cvc error=errors.cvc.0 %}
  </div>
  <button class="button">Save card</button>
</form>
<p class="notice"><b>Test mode.</b> No money moves. Choose a test card to fill in the form.</p>
<div class="columns">
  <button class="test-card" value="4242 4242 4242 4242"><b>Visa 4242</b> Always pays</button>
  <button class="test-card" value="4000 0000 0000 0002"><b>Visa 0002</b> Is declined</button>
</div>
<script>
  // A number pad has no space or slash, so the fields insert them.
  function addSeparators(fieldId, pattern, replacement) {
    const field = document.getElementById(fieldId)
    field.addEventListener("input", () => {
      if (field.selectionEnd === field.value.length) {
        field.value = field.value.replace(pattern, replacement)
      }
    })
  }
  addSeparators("cardNumber", /(\d{4})(?=\d)/g, "$1 ")
  addSeparators("expiry", /^(\d{2})(?=\d)/, "$1/")

  for (const testCard of document.querySelectorAll(".test-card")) {
    testCard.addEventListener("click", () => {
      const { cardNumber, expiry, cvc } = document.forms[0].elements
      cardNumber.value = testCard.value
      expiry.value = `12/${(new Date().getFullYear() + 3) % 100}`
      cvc.value = "123"
    })
  }
</script>
{% endblock %}
