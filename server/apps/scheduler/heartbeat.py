from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from apps.scheduler.models import Heartbeat

HEARTBEAT_ID = 1


def record_heartbeat() -> None:
    Heartbeat.objects.update_or_create(
        id=HEARTBEAT_ID, defaults={"recorded_at": timezone.now()}
    )


def get_scheduler_age() -> timedelta | None:
    """Return the time since the last run, or None before the first."""
    heartbeat = Heartbeat.objects.first()
    return timezone.now() - heartbeat.recorded_at if heartbeat else None


def is_scheduler_late(age: timedelta | None) -> bool:
    if settings.MAX_SCHEDULER_AGE is None:
        return False
    return age is None or age > settings.MAX_SCHEDULER_AGE
