from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.views import PublicView


class LegalLinksSerializer(serializers.Serializer):
    privacy_url = serializers.URLField(allow_null=True)
    terms_url = serializers.URLField(allow_null=True)


class LegalLinksView(PublicView):
    @extend_schema(operation_id="get_legal_links", responses=LegalLinksSerializer)
    def get(self, request: Request) -> Response:
        links = {
            "privacy_url": settings.PRIVACY_URL or None,
            "terms_url": settings.TERMS_URL or None,
        }
        return Response(LegalLinksSerializer(links).data)
