"""The default settings. docs/deployment.md describes each variable.

DATABASE_URL, REDIS_URL and SECRET_KEY are required, and start-up stops without them.
"""

from typing import Any

from botocore.config import Config
from kombu import Queue
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from config.settings.base import *
from config.settings.base import (
    DEFAULT_FROM_EMAIL,
    MAX_CONCURRENT_REQUESTS,
    MIDDLEWARE,
    POSTGRESQL_OPTIONS,
    REST_FRAMEWORK,
    SERVER_DIRECTORY,
    env,
)

SECRET_KEY = env.str("SECRET_KEY")

# HTTP

PUBLIC_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS", default=[])]
ALLOWED_HOSTS = PUBLIC_HOSTS or ["localhost", "127.0.0.1", "[::1]"]
if PUBLIC_HOSTS:
    # No default is safe: too low makes all users share the proxy's rate limits, and
    # too high lets a client forge its address.
    REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT")

# A pattern such as `.example.com` names no host for links, so it gives no default.
default_public_url = (
    f"https://{PUBLIC_HOSTS[0]}" if PUBLIC_HOSTS else "http://localhost:8000"
)
is_host_pattern = ALLOWED_HOSTS[0].startswith((".", "*"))
PUBLIC_URL = env.str(
    "PUBLIC_URL", default=env.NOTSET if is_host_pattern else default_public_url
).rstrip("/")

MIDDLEWARE = [
    "config.middleware.hosts.require_allowed_host",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    *MIDDLEWARE,
]
CSRF_COOKIE_SECURE = True

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
# Load balancers probe /health over HTTP, and localhost has no certificate at all.
SECURE_REDIRECT_EXEMPT = [r"^health$" if PUBLIC_HOSTS else r".*"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# PostgreSQL

# config/asgi.py and manage.py set this.
process_type = env.str("PROCESS_TYPE", default="celery")
TIMEOUTS_BY_PROCESS_TYPE = {
    "asgi": {
        "lock_timeout": "3s",
        "statement_timeout": "30s",
        "idle_in_transaction_session_timeout": "60s",
    },
    "celery": {
        "lock_timeout": "3s",
        # The daily steps scan whole tables.
        "statement_timeout": "30min",
        "idle_in_transaction_session_timeout": "5min",
    },
    "command": {},
}

database = env.db("DATABASE_URL")
database["OPTIONS"] = POSTGRESQL_OPTIONS | database.get("OPTIONS", {})
timeout_options = [
    f"-c {name}={value}"
    for name, value in TIMEOUTS_BY_PROCESS_TYPE[process_type].items()
]
# The last value of a parameter wins, so DATABASE_URL's `options` can override these.
database["OPTIONS"]["options"] = " ".join(
    [*timeout_options, database["OPTIONS"]["options"]]
)
# A pool's threads would not survive Celery's fork.
if process_type == "asgi":
    database["ENGINE"] = "config.pooled_postgresql"
    database["OPTIONS"]["pool"] = {
        "min_size": 2,
        # All WebSockets share one thread, and so one more connection.
        "max_size": sum(MAX_CONCURRENT_REQUESTS.values()) + 1,
        "timeout": 3,
        # The pool's own retries back off for minutes. Without them, the next
        # request reconnects.
        "reconnect_timeout": 2,
    }
DATABASES = {"default": database}

# Redis

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CELERY_BROKER_URL = REDIS_URL
# By default, each task delays its request by 6 s of retries while Redis is down.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, **REDIS_TIMEOUTS}
# By default, a worker exits after 100 attempts to reconnect.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A worker takes from each queue in turn, so a backlog of e-mail or push behind a
# hanging provider does not stop the scheduler.
CELERY_TASK_QUEUES = [
    Queue(name, routing_key=name) for name in ("celery", "mail", "scheduler")
]
CELERY_TASK_ROUTES = {
    "apps.mail.tasks.*": {"queue": "mail"},
    "apps.scheduler.tasks.*": {"queue": "scheduler"},
}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# One retry replaces a connection that Redis closed while it was idle.
redis_host = {"address": REDIS_URL, "retry": Retry(NoBackoff(), 1), **REDIS_TIMEOUTS}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [redis_host]},
    }
}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": "events",
        "OPTIONS": REDIS_TIMEOUTS,
    }
}

# Uploads

storage: dict[str, Any] = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "media"))
if bucket_name := env.str("S3_BUCKET", default=""):
    # boto3 reads the address, region and keys from its own AWS_* variables.
    client_config = Config(
        connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}
    )
    storage = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": bucket_name, "client_config": client_config},
    }
STORAGES = {"default": storage}

# Providers

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=DEFAULT_FROM_EMAIL)

SUPPORT_PHONE = env.str("SUPPORT_PHONE", default="")
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="")
PUSH_SERVICE = env.str("PUSH_SERVICE", default="")

# Stores

APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = [
    fingerprint.strip().upper()
    for fingerprint in env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
]
APP_STORE_URL = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")
PRIVACY_URL = env.str("PRIVACY_URL", default="")
TERMS_URL = env.str("TERMS_URL", default="")

# Logs

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "config.logs.JsonFormatter"}},
    "filters": {"no_socket_access_lines": {"()": "config.logs.SocketAccessFilter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Libraries stay at WARNING, since their debug lines quote requests and queries.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "pilotlight": {"level": env.str("LOG_LEVEL", default="INFO").upper()},
        "django": {"level": "WARNING"},
        # Its warnings only repeat the 4xx lines of pilotlight.request.
        "django.request": {"level": "ERROR"},
        "celery.apps": {"level": "INFO"},
        "celery.beat": {"level": "INFO"},
        "uvicorn": {"level": "INFO", "propagate": True},
        "uvicorn.error": {"filters": ["no_socket_access_lines"]},
        # Its lines hold client addresses, search terms and URL signatures.
        "uvicorn.access": {"propagate": False},
    },
}
