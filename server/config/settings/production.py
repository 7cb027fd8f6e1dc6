"""The default settings. A missing required variable stops start-up."""

from config.settings.base import *
from config.settings.base import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1"])

DATABASES = {"default": env.db("DATABASE_URL")}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

SUPPORT_PHONE = env.str("SUPPORT_PHONE", default="")
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="")
PUSH_SERVICE = env.str("PUSH_SERVICE", default="")
