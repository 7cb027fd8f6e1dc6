<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test card provider</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { color: #111114; background: #fff; font: 15px/1.45 -apple-system, Roboto, Arial, sans-serif; }
      main { max-width: 440px; margin: 0 auto; padding: 16px; }
      main, form { display: grid; gap: 16px; }
      h1 { font-size: 20px; }
      p { color: #66667a; }
      label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 600; }
      input {
        width: 100%; height: 52px; padding: 0 14px;
        border: 1px solid #c9c9d1; border-radius: 8px; font: inherit; font-size: 16px;
      }
      input:focus { outline: 2px solid #111114; outline-offset: -1px; }
      input[aria-invalid="true"] { border-color: #c00; }
      .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
      .error { margin-top: 4px; color: #c00; font-size: 13px; }
      .notice { padding: 12px 14px; border-radius: 12px; color: #8a5300; background: #fff5e0; font-size: 13px; }
      .test-card {
        display: grid; padding: 10px 14px; border: 1px solid #ddd; border-radius: 12px;
        color: #66667a; background: #fff; font: inherit; font-size: 13px; text-align: left;
      }
      .test-card b { color: #111114; font-size: 15px; }
      .button {
        display: grid; place-items: center; height: 48px; border: 0; border-radius: 8px;
        color: #fff; background: #c00; font: inherit; font-weight: 600; text-decoration: none;
      }
      .button:active, .test-card:active { opacity: 0.7; }
    </style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
