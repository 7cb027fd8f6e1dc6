from datetime import timedelta

import pytest

from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("urgency", "delay"),
    [
        ("emergency", timedelta(minutes=30)),
        ("within_48h", timedelta(hours=24)),
        ("flexible", timedelta(days=3)),
    ],
)
def test_urgency_decides_when_a_job_stalls(urgency, delay):
    job = JobScenario(urgency=urgency).job

    assert job.stalls_at == job.waiting_since + delay


def test_booked_visit_stalls_only_after_its_end():
    job = JobScenario(urgency="emergency").advance_to("scheduled").job

    assert job.stalls_at == job.visit_end + timedelta(minutes=30)


def test_emergency_stalls_after_three_days_once_the_work_is_done():
    job = JobScenario(urgency="emergency").advance_to("confirm_completion").job

    assert job.stalls_at == job.waiting_since + timedelta(days=3)
