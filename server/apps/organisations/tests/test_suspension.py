from uuid import uuid4

import pytest

from apps.accounts.tests.calls import create_invite, get_error, sign_in
from apps.accounts.tests.clients import create_client
from apps.common.errors import ForbiddenError
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario(client_id=uuid4())


@pytest.fixture
def due_plan(scenario):
    location = scenario.location
    return PlanFactory(location=location, next_due=location.get_local_date())


@pytest.fixture(autouse=True)
def suspension_url(scenario):
    url = f"/organisations/{scenario.organisation.id}/suspension"
    create_client(scenario.coordinator).post(url)
    return url


def test_new_request_is_rejected(scenario):
    with pytest.raises(ForbiddenError, match="organisation_suspended"):
        scenario.create_job()


def test_repeat_of_an_earlier_request_returns_its_job(scenario):
    job = scenario.job

    assert scenario.create_job(client_id=job.client_id).job_id == job.id


def test_invite_is_rejected(scenario):
    response = create_invite(scenario.approver)

    assert get_error(response) == (403, "organisation_suspended")


def test_plan_creates_no_job(due_plan):
    generate_plan_jobs()

    assert not due_plan.jobs.exists()


def test_plan_creates_its_job_after_the_suspension(scenario, due_plan, suspension_url):
    generate_plan_jobs()
    create_client(scenario.coordinator).delete(suspension_url)

    generate_plan_jobs()

    assert due_plan.jobs.count() == 1


def test_sign_in_reports_the_suspension(scenario):
    assert sign_in(scenario.approver.email).json()["user"]["isOrganisationSuspended"]


def test_open_job_reaches_paid(scenario):
    assert scenario.advance_to("paid").job.status == "paid"
