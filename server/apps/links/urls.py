from django.urls import path, re_path
from django.urls.converters import UUIDConverter

from apps.links.views import associations, legal, page

UUID = UUIDConverter.regex
# The same paths as in the app's navigation/links.ts.
LINK_PATH = f"jobs/{UUID}|equipment/{UUID}/request|invite"

urlpatterns = [
    re_path(rf"^open/(?P<link_path>{LINK_PATH})$", page.render_link_page),
    re_path(r"^fonts/(?P<name>Montserrat-(?:Regular|Bold)\.woff2)$", page.serve_font),
    path(".well-known/apple-app-site-association", associations.describe_ios_app),
    path(".well-known/assetlinks.json", associations.describe_android_app),
    path("auth/legal-links", legal.LegalLinksView.as_view()),
]
