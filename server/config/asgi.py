import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Turns on the database pool in the production settings.
os.environ["IS_ASGI_PROCESS"] = "true"

# Loads the apps, so it must run before the imports that use their models.
django_application = get_asgi_application()

# Imported now so that the first request does not wait for every view to load.
import config.urls  # noqa: F401
from apps.notifications.consumers import EventConsumer
from config.middleware.body_limit import BodyLimitMiddleware
from config.middleware.request_log import RequestLogMiddleware
from config.middleware.request_queue import RequestQueueMiddleware

http_application = RequestLogMiddleware(
    BodyLimitMiddleware(RequestQueueMiddleware(django_application))
)
application = ProtocolTypeRouter(
    {"http": http_application, "websocket": EventConsumer.as_asgi()}
)
