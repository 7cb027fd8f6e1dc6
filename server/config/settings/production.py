"""The default settings. A missing required variable stops start-up."""

from config.settings.base import *
from config.settings.base import DEFAULT_FROM_EMAIL, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1"])

DATABASES = {"default": env.db("DATABASE_URL")}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
# By default, each task delays its request by 6 s of retries while Redis is down.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 2}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2}]},
    }
}

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=DEFAULT_FROM_EMAIL)

SUPPORT_PHONE = env.str("SUPPORT_PHONE", default="")
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="")
PUSH_SERVICE = env.str("PUSH_SERVICE", default="")
