"""The production settings, with a fake gateway and a faster scheduler."""

from pathlib import Path

from config.settings.production import *
from config.settings.production import CELERY_BEAT_SCHEDULE, env

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY"))
MEDIA_ROOT = DATA_DIRECTORY / "media"
PAYMENT_GATEWAY = "tests.faults.gateway.PausingGateway"

CELERY_BEAT_SCHEDULE["minutely"]["schedule"] = 2
CELERY_BEAT_SCHEDULE["mail"]["schedule"] = 2
