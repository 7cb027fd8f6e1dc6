import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# Loads the apps, so it must run before the consumer imports their models.
http_application = get_asgi_application()

from apps.notifications.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": EventConsumer.as_asgi()}
)
