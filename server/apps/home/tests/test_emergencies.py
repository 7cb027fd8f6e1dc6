import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.home.emergencies import list_newest_emergencies
from apps.jobs.contacts import get_awaited_contact
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.models import Job
from apps.jobs.tests.factories import AssignmentFactory, JobFactory
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db

VENDOR_CONTACT = {"name": "Northline", "phone": "+1 212 555 0142"}


def create_emergency(**fields):
    return JobFactory(urgency=Urgency.EMERGENCY, **fields)


def create_quoted_emergency(**fields):
    job = create_emergency(
        status=JobStatus.QUOTED, next_step=NextStep.APPROVE_QUOTE, **fields
    )
    AssignmentFactory(
        job=job,
        vendor__name=VENDOR_CONTACT["name"],
        vendor__phone=VENDOR_CONTACT["phone"],
    )
    return job


def get_contact(client):
    (emergency,) = client.get("/home").json()["emergencies"]
    return emergency["contact"]


def test_emergency_is_listed_despite_newer_jobs(client, location):
    job = create_emergency(location=location)
    JobFactory.create_batch(5, location=location)

    (emergency,) = client.get("/home").json()["emergencies"]

    assert emergency["job"]["id"] == str(job.id)


def test_count_covers_emergencies_beyond_the_newest_three(client, location):
    job_ids = [str(create_emergency(location=location).id) for _ in range(5)]

    home = client.get("/home").json()

    assert home["emergencyCount"] == 5
    assert [row["job"]["id"] for row in home["emergencies"]] == job_ids[::-1][:3]


@pytest.mark.parametrize(
    ("status", "next_step", "expected_count"),
    [
        (JobStatus.IN_PROGRESS, NextStep.CONFIRM_COMPLETION, 1),
        (JobStatus.COMPLETED, NextStep.SUBMIT_INVOICE, 0),
        (JobStatus.CANCELLED, NextStep.NONE, 0),
    ],
)
def test_emergency_is_open_until_the_work_is_confirmed(
    client, location, status, next_step, expected_count
):
    create_emergency(location=location, status=status, next_step=next_step)

    assert client.get("/home").json()["emergencyCount"] == expected_count


def test_location_filter_keeps_emergencies_of_other_locations(client, location):
    create_emergency(location__organisation=location.organisation)

    home = client.get("/home", {"locationId": location.id}).json()

    assert home["emergencyCount"] == 1


def test_emergency_of_another_organisation_is_excluded(client):
    create_emergency()

    assert client.get("/home").json()["emergencies"] == []


def test_contact_is_support_before_assignment(client, location, settings):
    settings.SUPPORT_PHONE = "+1 212 555 0100"
    create_emergency(location=location)

    assert get_contact(client) == {"name": "Pilotlight", "phone": "+1 212 555 0100"}


def test_contact_is_null_without_any_phone(client, location, settings):
    settings.SUPPORT_PHONE = ""
    create_emergency(location=location)

    assert get_contact(client) is None


def test_contact_of_the_awaited_user_is_the_vendor(client, location):
    create_quoted_emergency(location=location)

    assert get_contact(client) == VENDOR_CONTACT


def test_contact_of_a_requester_is_the_awaited_approver():
    job = create_quoted_emergency()
    approver = ApproverFactory(organisation=job.organisation, phone="+1 212 555 0177")

    assert get_contact(create_client(job.created_by))["phone"] == approver.phone


def test_contact_is_never_the_users_own_phone():
    job = create_quoted_emergency(location__phone="", created_by__phone="555 0188")

    assert get_contact(create_client(job.created_by)) == VENDOR_CONTACT


@pytest.mark.parametrize(
    "next_step", ["accept_assignment", "confirm_slot", "start_visit"]
)
def test_contact_loads_no_deferred_field(next_step):
    scenario = JobScenario(urgency=Urgency.EMERGENCY).advance_to(NextStep.SUBMIT_QUOTE)
    scenario.add_technician()
    Job.objects.update(next_step=next_step)
    (job,) = list_newest_emergencies(user=scenario.approver)

    with CaptureQueriesContext(connection) as queries:
        get_awaited_contact(job, has_site_access=True)

    assert list(queries) == []


@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(
    client, location, row_count, django_assert_num_queries
):
    for _ in range(row_count):
        create_quoted_emergency(location=location)

    with django_assert_num_queries(6):
        client.get("/home")
