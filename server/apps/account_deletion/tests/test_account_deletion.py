import pytest
from django.db import connection

from apps.accounts.models import User
from apps.accounts.tests.calls import (
    EMAIL,
    accept_invite,
    create_invite,
    get_error,
    sign_in,
    sign_up,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory, RequesterFactory
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db

NAME = "Ximena Quintanilla"
PHONE = "(212) 555-0142"
PUSH_TOKEN = "push-token-of-ximena"


def delete_account(user, password=PASSWORD):
    return create_client(user).post("/me/deletion", {"password": password})


def delete_every_member(scenario):
    delete_account(scenario.requester)
    delete_account(scenario.approver)


def find_tables_containing(text):
    tables = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(
                f"SELECT 1 FROM {connection.ops.quote_name(table)} AS record "
                "WHERE record::text ILIKE %s",
                [f"%{text}%"],
            )
            if cursor.rowcount:
                tables.append(table)
    return tables


@pytest.fixture
def scenario():
    return JobScenario()


@pytest.fixture
def active_member(scenario):
    """A requester in `scenario` with personal data in every table that can store it."""
    accept_invite(create_invite(scenario.approver).json()["code"], name=NAME)
    sign_in(EMAIL)
    user = User.objects.get(email=EMAIL)
    client = create_client(user)
    client.patch("/me", {"phone": PHONE})
    client.put("/me/device", {"pushToken": PUSH_TOKEN})
    client.post("/auth/reset-code", {"email": EMAIL})
    client.post(f"{scenario.url}/messages", {"text": "Use the side door."})
    JobScenario(location=scenario.location, user=user).advance_to(JobStatus.INVOICED)
    return user


@pytest.mark.parametrize("personal_data", [NAME, EMAIL, PHONE, PUSH_TOKEN])
def test_personal_data_is_in_no_table_after_deletion(active_member, personal_data):
    assert find_tables_containing(personal_data) != []

    delete_account(active_member)

    assert find_tables_containing(personal_data) == []


def test_deleted_author_shows_as_former_user(scenario):
    delete_account(scenario.requester)

    job = create_client(scenario.approver).get(scenario.url).json()

    assert job["events"][0]["actorName"] == "Former user"


def test_job_of_a_deleted_requester_still_reaches_paid(scenario):
    scenario.advance_to(JobStatus.QUOTED)
    delete_account(scenario.requester)
    scenario.requester = RequesterFactory(organisation=scenario.organisation)

    scenario.advance_to(JobStatus.PAID)

    assert create_client(scenario.approver).get(scenario.url).json()["status"] == "paid"


def test_deletion_ends_every_session(scenario):
    other_client = create_client(scenario.requester)

    delete_account(scenario.requester)

    assert other_client.get("/me").status_code == 401


def test_deletion_frees_the_address():
    delete_account(ApproverFactory(email=EMAIL))

    assert sign_up().status_code == 201


def test_wrong_password_keeps_the_account_and_its_session():
    user = ApproverFactory()
    client = create_client(user)

    assert get_error(delete_account(user, "wrong")) == (400, "wrong_password")
    assert client.get("/me").status_code == 200


def test_last_approver_cannot_be_deleted_while_other_members_remain(scenario):
    assert get_error(delete_account(scenario.approver)) == (409, "last_approver")
    assert sign_in(scenario.approver.email).status_code == 200


def test_deletion_of_the_last_member_cancels_unstarted_jobs(scenario):
    scenario.advance_to(JobStatus.SCHEDULED)

    delete_every_member(scenario)

    assert scenario.job.status == JobStatus.CANCELLED


def test_deletion_of_the_last_member_keeps_started_jobs(scenario):
    scenario.advance_to(JobStatus.IN_PROGRESS)

    delete_every_member(scenario)

    assert scenario.job.status == JobStatus.IN_PROGRESS


def test_deletion_of_the_last_member_notifies_coordinators(scenario):
    delete_every_member(scenario)

    page = create_client(scenario.coordinator).get("/notifications").json()

    assert page["results"][0]["kind"] == "organisation_closed"
