from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

# Makes Django's generic classes subscriptable at run time, for type annotations.
django_stubs_ext.monkeypatch()

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

env = environ.Env()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "apps.common",
    "apps.links",
    "apps.mail",
    "apps.catalog",
    "apps.change_log",
    "apps.organisations",
    "apps.vendors",
    "apps.accounts",
    "apps.files",
    "apps.notifications",
    "apps.vendor_preferences",
    "apps.jobs",
    "apps.messaging",
    "apps.payments",
    "apps.maintenance",
    "apps.equipment",
    "apps.spending",
    "apps.dispatch",
    "apps.home",
    "apps.imports",
    "apps.exports",
    "apps.account_deletion",
    "apps.restore",
    "apps.scheduler",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "config.middleware.compression.CompressionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "config.middleware.charset.ignore_request_charset",
    "config.middleware.caching.disable_caching",
    # Inside `disable_caching`, since it gives no ETag to a `no-store` response.
    "django.middleware.http.ConditionalGetMiddleware",
    # Synchronous only. Keeping it last makes Django run all the middleware in one
    # switch to the request's thread, instead of two switches for each.
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

# The number of concurrent requests per process. Routes that call the storage or the
# payment gateway have separate queues, so that a hang there blocks no others. So has
# /health, because the phones go offline when it fails.
MAX_CONCURRENT_REQUESTS = {
    "default": env.int("MAX_CONCURRENT_REQUESTS", default=10),
    "files": 4,
    "cards": 4,
    "health": 2,
}

TEMPLATES = [
    {"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}
]

# Query parameters of DATABASE_URL override these.
POSTGRESQL_OPTIONS = {
    "connect_timeout": 3,
    # TCP keepalives detect a server that stopped without closing the connection.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "tcp_user_timeout": 10_000,
    # Keeping Django's join order makes planning a list 3 times as fast. The page cost
    # is that of an SSD, and no query runs long enough to benefit from JIT.
    "options": "-c join_collapse_limit=1 -c random_page_cost=1.1 -c jit=off",
}

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["apps.accounts.hashers.PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": f"django.contrib.auth.password_validation.{name}"}
    for name in (
        "MinimumLengthValidator",
        "CommonPasswordValidator",
        "NumericPasswordValidator",
    )
]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "apps.accounts.authentication.SessionTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.renderers.CamelCaseRenderer"],
    "DEFAULT_SCHEMA_CLASS": "apps.common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "apps.common.exception_handler.handle_exception",
    # The number of reverse proxies whose X-Forwarded-For entries are trusted.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pilotlight API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case"
        ".camelize_serializer_fields",
    ],
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "minutely": {
        "task": "apps.scheduler.tasks.run_minutely_steps",
        "schedule": crontab(),
        # After a worker outage, the newest run does the work of all the others.
        "options": {"expires": 60},
    },
    "mail": {"task": "apps.mail.tasks.run_email_delivery", "schedule": crontab()},
    "hourly": {
        "task": "apps.scheduler.tasks.run_hourly_steps",
        "schedule": crontab(minute=0),
    },
    "daily": {
        "task": "apps.scheduler.tasks.run_daily_steps",
        "schedule": crontab(hour=8, minute=30),
    },
}

# /health reports an older last run as late. None is for a server without a scheduler.
MAX_SCHEDULER_AGE: timedelta | None = timedelta(minutes=5)

DEFAULT_FROM_EMAIL = "Pilotlight <pilotlight@localhost>"
# Long enough for the requests of an invoice batch, whose e-mails are then merged.
EMAIL_DIGEST_DELAY = timedelta(minutes=2)

# The coordinators' phone number, offered for emergencies.
SUPPORT_PHONE = ""

# The app's identity and pages in the stores. An empty value omits its file or link.
APPLE_TEAM_ID = ""
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = []
APP_STORE_URL = ""
PLAY_STORE_URL = ""
PRIVACY_URL = ""
TERMS_URL = ""

# Import paths of the provider classes. An empty path disables the feature.
PAYMENT_GATEWAY = ""
PUSH_SERVICE = ""

# Every rate limit is multiplied by this factor.
RATE_LIMIT_FACTOR = 1
