"""The tasks that CELERY_BEAT_SCHEDULE names."""

from celery import shared_task

from apps.scheduler.steps import (
    DAILY_STEPS,
    HOURLY_STEPS,
    MINUTELY_STEPS,
    run_steps,
)


@shared_task
def run_minutely_steps() -> None:
    run_steps(MINUTELY_STEPS)


@shared_task
def run_hourly_steps() -> None:
    run_steps(HOURLY_STEPS)


@shared_task
def run_daily_steps() -> None:
    run_steps(DAILY_STEPS)
