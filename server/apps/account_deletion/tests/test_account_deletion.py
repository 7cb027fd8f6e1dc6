from unittest import mock

import pytest
from django.db import connection

from apps.account_deletion.cards import remove_cards_of_closed_organisations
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
from apps.payments.errors import GatewayTimeoutError
from apps.payments.gateway import get_gateway
from apps.payments.tests.scenario import add_card

pytestmark = pytest.mark.django_db

NAME = "Ximena Quintanilla"
PHONE = "(212) 555-0142"
PUSH_TOKEN = "push-token-of-ximena"


def delete_account(user, password=PASSWORD):
    return create_client(user).post("/me/deletion", {"password": password})


def delete_every_member(scenario):
    delete_account(scenario.requester)
    delete_account(scenario.approver)


def approve_as_coordinator(scenario, note="The owner agreed by phone"):
    body = {
        "invoiceId": scenario.job.current_invoice_id,
        "decision": "approve",
        "note": note,
    }
    client = create_client(scenario.coordinator)
    return client.post(f"{scenario.url}/invoice/decision", body)


def get_notification_kinds(user):
    return list(user.inbox_entries.values_list("notification__kind", flat=True))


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


def test_preview_names_what_each_vendor_is_owed(scenario):
    scenario.advance_to(JobStatus.DISPUTED)
    scenario.create_job().advance_to(JobStatus.INVOICE_APPROVED)
    scenario.create_job().advance_to(JobStatus.PAID)
    scenario.create_job().advance_to(JobStatus.IN_PROGRESS)
    delete_account(scenario.requester)

    assert create_client(scenario.approver).get("/me/deletion").json() == {
        "isLastMember": True,
        "unpaidTotal": "1000.00",
        "balances": [
            {"vendorName": scenario.vendor.name, "invoiceCount": 2, "total": "1000.00"}
        ],
        "uninvoicedJobCount": 1,
    }


@pytest.mark.parametrize("user_name", ["vendor_user", "coordinator"])
def test_closing_notifies_of_each_unpaid_job(scenario, user_name):
    scenario.advance_to(JobStatus.INVOICED)

    delete_every_member(scenario)

    kinds = get_notification_kinds(getattr(scenario, user_name))
    assert "job_organisation_closed" in kinds


def test_invoice_for_a_closed_organisation_notifies_coordinators(scenario):
    delete_every_member(scenario.advance_to(JobStatus.COMPLETED))

    scenario.submit_invoice()

    assert "invoice_needs_settlement" in get_notification_kinds(scenario.coordinator)


def test_coordinator_settles_the_invoice_of_a_closed_organisation(scenario):
    delete_every_member(scenario.advance_to(JobStatus.INVOICED))

    approve_as_coordinator(scenario)
    client = create_client(scenario.coordinator)
    job = client.post(f"{scenario.url}/payment/record", {"reference": "88"}).json()

    assert (job["status"], job["amount"]) == ("paid", "500.00")


def test_coordinator_approval_requires_a_note(scenario):
    delete_every_member(scenario.advance_to(JobStatus.INVOICED))

    assert "note" in approve_as_coordinator(scenario, note="").json()["fields"]


def test_coordinator_cannot_approve_while_a_member_remains(scenario):
    scenario.advance_to(JobStatus.INVOICED)

    assert approve_as_coordinator(scenario).status_code == 403


def test_closing_removes_the_saved_cards(scenario, django_capture_on_commit_callbacks):
    add_card(scenario.organisation)

    with django_capture_on_commit_callbacks(execute=True):
        delete_every_member(scenario)

    assert get_gateway().list_cards(organisation_id=scenario.organisation.id) == []


def test_card_removal_is_repeated_after_a_gateway_timeout(scenario):
    gateway = get_gateway()
    add_card(scenario.organisation)
    delete_every_member(scenario)
    with mock.patch.object(
        type(gateway), "remove_card", side_effect=GatewayTimeoutError
    ):
        remove_cards_of_closed_organisations()

    remove_cards_of_closed_organisations()

    assert gateway.list_cards(organisation_id=scenario.organisation.id) == []
