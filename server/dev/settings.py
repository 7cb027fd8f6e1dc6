"""Development settings: only PostgreSQL is needed, and the providers are fakes."""

from datetime import timedelta
from pathlib import Path

from corsheaders.defaults import default_headers

from config.settings.base import *
from config.settings.base import (
    INSTALLED_APPS,
    MIDDLEWARE,
    POSTGRESQL_OPTIONS,
    SERVER_DIRECTORY,
    env,
)

env.read_env(SERVER_DIRECTORY.parent / ".env")

SECRET_KEY = "development-only-key-that-signs-nothing-of-value"
ALLOWED_HOSTS = ["*"]

database = env.db("DATABASE_URL", default="postgres://127.0.0.1:5432/pilotlight")
database["OPTIONS"] = POSTGRESQL_OPTIONS | database.get("OPTIONS", {})
DATABASES = {"default": database}

# Uploads and the fake providers' state.
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=SERVER_DIRECTORY / ".data"))
MEDIA_ROOT = DATA_DIRECTORY / "media"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "if-none-match", "x-event-limit"]
CORS_EXPOSE_HEADERS = ["Retry-After", "Content-Disposition", "ETag"]

ROOT_URLCONF = "dev.urls"

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        # An evicted entry of the event log would hide its event.
        "OPTIONS": {"MAX_ENTRIES": 1_000_000},
    }
}
EMAIL_BACKEND = "dev.mail_backend.PrintingMemoryBackend"
EMAIL_DIGEST_DELAY = timedelta(0)

PAYMENT_GATEWAY = "dev.gateway.fake.FakePaymentGateway"
PUSH_SERVICE = "dev.push.FakePushService"
SUPPORT_PHONE = "+1 212 555 0100"
PUBLIC_URL = env.str("PUBLIC_URL", default="http://127.0.0.1:8000")
APP_STORE_URL = "https://pilotlight.example/ios"
PLAY_STORE_URL = "https://pilotlight.example/android"
PRIVACY_URL = "https://pilotlight.example/privacy"
TERMS_URL = "https://pilotlight.example/terms"
RATE_LIMIT_FACTOR = 1000

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
