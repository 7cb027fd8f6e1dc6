{% load i18n links %}<!doctype html>
{# Mail clients need table layout and inline styles. #}
<html lang="{{ email.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ email.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f5f5">
    <div style="display: none">{{ email.paragraphs|first }}</div>
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; font-family: Montserrat, 'Helvetica Neue', Helvetica, Arial, sans-serif; color: #111114; overflow-wrap: break-word">
      <tr>
        <td style="padding: 20px 28px; border-bottom: 1px solid #e5e5e5; border-radius: 12px 12px 0 0; background: #ffffff; font-size: 22px; font-weight: 700; letter-spacing: -0.6px; color: #cc0000; text-transform: lowercase">Pilotlight</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 12px 12px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ email.subject }}</h1>
          {% for paragraph in email.paragraphs %}
            <p style="margin: 16px 0 0; font-size: 15px; line-height: 22px">{{ paragraph|linebreaksbr }}</p>
          {% endfor %}
          {% if email.code %}
            <p style="margin: 24px 0 0; padding: 18px 8px; border-radius: 12px; background: #f5f5f5; font-family: Menlo, Consolas, monospace; font-size: 24px; font-weight: 700; letter-spacing: 2px; text-align: center">{{ email.code }}</p>
          {% endif %}
          {% if email.link_path %}
            <a href="{{ email.link_path|build_public_link }}" style="display: block; margin-top: 24px; padding: 14px; border-radius: 8px; background: #cc0000; font-size: 15px; font-weight: 600; line-height: 20px; color: #ffffff; text-align: center; text-decoration: none">{{ email.link_label }}</a>
            <p style="margin: 12px 0 0; font-size: 12px; line-height: 17px; color: #66667a; text-align: center">{% translate "The button works on a phone with the Pilotlight app." %}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; font-size: 12px; line-height: 17px; color: #66667a; text-align: center">Pilotlight · {% translate "Repairs and maintenance for restaurants" %}</td>
      </tr>
    </table>
  </body>
</html>
