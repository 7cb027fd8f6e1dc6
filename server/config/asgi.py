import os
from typing import Any

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

from config.allocator import configure_allocator

configure_allocator()

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Selects the database pool and timeouts in the production settings.
os.environ["PROCESS_TYPE"] = "asgi"

# Loads the apps, so it must run before the imports that use their models.
django_application = get_asgi_application()

# Imported now so that the first request does not wait for every view to load.
import config.urls  # noqa: F401
from apps.notifications.consumers import EventConsumer
from config.middleware.body_limit import BodyLimitMiddleware
from config.middleware.full_disk import FullDiskMiddleware
from config.middleware.handshake_queue import HandshakeQueueMiddleware
from config.middleware.health_deadline import HealthDeadlineMiddleware
from config.middleware.request_log import RequestLogMiddleware
from config.middleware.request_queue import RequestQueueMiddleware

# A mistyped import path stops start-up, instead of failing the first payment.
for class_path in filter(None, (settings.PAYMENT_GATEWAY, settings.PUSH_SERVICE)):
    import_string(class_path)

request_queue = RequestQueueMiddleware(FullDiskMiddleware(django_application))

# From the innermost to the outermost.
http_application: Any = request_queue
for middleware_class in (
    HealthDeadlineMiddleware,
    BodyLimitMiddleware,
    RequestLogMiddleware,
):
    http_application = middleware_class(http_application)

socket_application = HandshakeQueueMiddleware(
    EventConsumer.as_asgi(), request_semaphore=request_queue.semaphores["default"]
)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": socket_application}
)
