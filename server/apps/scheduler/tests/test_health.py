from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.scheduler.tasks import run_minutely_steps

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("age_seconds", "is_late"), [(300, False), (301, True)])
def test_health_reports_the_age_of_the_last_scheduler_run(age_seconds, is_late):
    with time_machine.travel(timezone.now(), tick=False) as mock_clock:
        run_minutely_steps()
        mock_clock.shift(timedelta(seconds=age_seconds))

        health = create_client().get("/health").json()

    assert health == {
        "status": "ok",
        "schedulerAgeSeconds": age_seconds,
        "isSchedulerLate": is_late,
    }


def test_scheduler_that_never_ran_is_late():
    health = create_client().get("/health").json()

    assert (health["schedulerAgeSeconds"], health["isSchedulerLate"]) == (None, True)
