from django.urls import include, path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as api_urlpatterns

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [*api_urlpatterns, path("dev/gateway/", include("dev.gateway.urls"))]
