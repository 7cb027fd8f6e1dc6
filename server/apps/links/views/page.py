"""The page that a link shows when the phone does not open it in the app."""

from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from apps.links.addresses import build_app_link

FONT_DIRECTORY = Path(__file__).parents[1] / "fonts"
FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60

# Keyed by the first segment of the link path.
TITLES = {
    "jobs": _("Open this job in Pilotlight"),
    "equipment": _("Report a problem with this equipment"),
    "invite": _("Join your team in Pilotlight"),
}


@require_safe
def render_link_page(request: HttpRequest, link_path: str) -> HttpResponse:
    """Render `link_path` without reading its record, since the page is public."""
    language = request.GET.get("language")
    if language not in dict(settings.LANGUAGES):
        language = translation.get_language()
    context = {
        "title": TITLES[link_path.split("/")[0]],
        "app_link": build_app_link(link_path),
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "support_phone": settings.SUPPORT_PHONE,
        "language": language,
        "languages": settings.LANGUAGES,
    }
    with translation.override(language):
        return render(request, "links/page.html", context)


@require_safe
@cache_control(public=True, max_age=FONT_MAX_AGE_SECONDS)
def serve_font(request: HttpRequest, name: str) -> HttpResponse:
    return HttpResponse((FONT_DIRECTORY / name).read_bytes(), "font/woff2")
