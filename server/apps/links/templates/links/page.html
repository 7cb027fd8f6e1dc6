{% load i18n %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <meta name="robots" content="noindex">
    <title>{{ title }}</title>
    <style>{% include "links/page.css" %}</style>
  </head>
  <body>
    <header>
      {% include "links/logo.svg" %}
      <strong>pilotlight</strong>
      {% for code, name in languages %}
        {% if code != language %}<a class="language" lang="{{ code }}" href="?language={{ code }}">{{ name }}</a>{% endif %}
      {% endfor %}
    </header>
    <main>
      {% include "links/logo.svg" %}
      <h1>{{ title }}</h1>
      <p>{% translate "This link opens on a phone with the Pilotlight app." %}</p>
      <a id="app-link" class="button primary" href="{{ app_link }}">{% translate "Open the app" %}</a>
    </main>
    <footer>
      {% if app_store_url or play_store_url %}
        <p>{% translate "No app yet? Install it, then open this link again." %}</p>
        <div class="stores">
          {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
          {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
        </div>
      {% endif %}
      {% if support_phone %}
        <p>{% translate "Need help now? Call" %} <a href="tel:{{ support_phone|cut:' ' }}">{{ support_phone }}</a></p>
      {% endif %}
    </footer>
    <script>
      // Only the browser knows the fragment, which holds an invite's code.
      const parameters = new URLSearchParams(location.hash.slice(1) || location.search)
      parameters.delete("language")
      if (parameters.toString()) {
        document.querySelector("#app-link").href += `?${parameters}`
        for (const link of document.querySelectorAll(".language")) link.hash = parameters
      }
    </script>
  </body>
</html>
