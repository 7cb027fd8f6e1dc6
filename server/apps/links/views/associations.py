"""The files that let iOS and Android open `/open/` links directly in the app."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

APPLICATION_ID = "com.pilotlight.app"


@require_safe
def describe_ios_app(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404
    details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{APPLICATION_ID}"],
        "components": [{"/": "/open/*"}],
    }
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def describe_android_app(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APPLICATION_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
