from datetime import timedelta

import pytest
import time_machine
from celery import Celery
from django.conf import settings
from django.core.management import CommandError, call_command
from django.utils import timezone

from apps.common.tests.processes import (
    build_environment,
    create_redis,
    create_worker,
    wait_until,
)
from apps.jobs.tests.scenario import JobScenario
from apps.scheduler import steps
from config import celery_app


def create_overdue_assignment():
    with time_machine.travel(timezone.now() - timedelta(hours=5)):
        return JobScenario().assign_vendor()


def fail_step():
    raise RuntimeError("step failure")


@pytest.mark.django_db
def test_command_returns_an_unaccepted_job_to_the_queue():
    scenario = create_overdue_assignment()

    call_command("run_scheduler")

    assert scenario.job.return_reason == "expired"


@pytest.mark.django_db
def test_failing_step_is_reported_and_does_not_stop_the_rest(monkeypatch):
    scenario = create_overdue_assignment()
    monkeypatch.setattr(steps, "ALL_STEPS", [fail_step, *steps.ALL_STEPS])

    with pytest.raises(CommandError, match=r"failed: fail_step$"):
        call_command("run_scheduler")

    assert scenario.job.return_reason == "expired"


def test_beat_schedule_names_registered_tasks():
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert task_names
    assert task_names <= celery_app.tasks.keys()


@pytest.mark.django_db(transaction=True)
def test_worker_on_redis_returns_an_unaccepted_job_to_the_queue():
    scenario = create_overdue_assignment()

    with (
        create_redis() as redis,
        create_worker(build_environment(redis)),
        Celery(
            broker=f"redis://{redis.address}", set_as_current=False, fixups=[]
        ) as beat,
    ):
        beat.send_task(settings.CELERY_BEAT_SCHEDULE["minutely"]["task"])
        wait_until(lambda: scenario.job.status == "submitted")

    assert scenario.job.return_reason == "expired"
