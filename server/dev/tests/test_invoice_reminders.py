import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario
from apps.notifications.tests.calls import list_kinds


@pytest.mark.django_db
def test_reminders_follow_the_time_shift_at_night(time_machine):
    time_machine.move_to("2027-01-11T08:00:00+00:00")
    scenario = JobScenario().advance_to("pay_invoice")
    client = create_client()

    for day_count in (27, 4, 7):
        client.post(f"/dev{scenario.url}/time-shift", {"hours": day_count * 24})
        client.post("/dev/scheduler")

    expected_kinds = ["invoice_overdue", "invoice_overdue", "invoice_due_soon"]
    assert list_kinds(scenario.approver)[:3] == expected_kinds
