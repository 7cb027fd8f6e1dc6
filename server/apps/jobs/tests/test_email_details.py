from datetime import timedelta

import pytest

from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus, Urgency
from apps.jobs.services.expiry import expire_overdue_assignments
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("mock_clock")]


def read_last_email(user):
    email = QueuedEmail.objects.filter(recipient=user.email).latest("created_at")
    return " ".join(" ".join(email.paragraphs).split())


@pytest.mark.parametrize(
    "expected",
    [
        "Problem: Holding at 50°F",
        "Where: New York 10013",
        "$110.00 an hour, plus a $75.00 trip fee",
        "Accept by Mon, Jan 11, 1:00 PM",
        "+1 212 555 0100",
    ],
)
def test_new_job_email_has_what_the_vendor_decides_on(expected):
    scenario = JobScenario().assign_vendor()

    assert expected in read_last_email(scenario.vendor_user)


def test_new_job_email_states_the_problem_once():
    scenario = JobScenario().assign_vendor()

    assert read_last_email(scenario.vendor_user).count("Holding at 50°F") == 1


def test_night_emergency_email_has_the_after_hours_rate(mock_clock):
    mock_clock.shift(timedelta(hours=13))
    scenario = JobScenario(urgency=Urgency.EMERGENCY).assign_vendor()

    assert "$165.00 an hour (after hours)" in read_last_email(scenario.vendor_user)


def test_details_are_in_the_language_of_the_recipient():
    scenario = JobScenario()
    save_changes(scenario.vendor_user, {"language": "es"})

    scenario.assign_vendor()

    assert "Tu tarifa: $110.00 por hora" in read_last_email(scenario.vendor_user)


def test_quote_email_names_the_vendor():
    scenario = JobScenario().advance_to(JobStatus.QUOTED)

    assert f"Vendor: {scenario.vendor.name}" in read_last_email(scenario.approver)


def test_former_vendor_gets_no_details(mock_clock):
    scenario = JobScenario().assign_vendor()
    mock_clock.shift(timedelta(hours=5))

    expire_overdue_assignments()

    assert "Problem" not in read_last_email(scenario.vendor_user)
