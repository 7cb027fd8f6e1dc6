"""An e-mail is wholly in its recipient's language, whoever or whatever caused it."""

import pytest

from apps.account_deletion.services import delete_account
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory, VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory

pytestmark = pytest.mark.django_db


def get_queued_text(user):
    emails = QueuedEmail.objects.filter(recipient=user.email)
    return " ".join(text for email in emails for text in email.paragraphs)


def test_reset_code_requested_from_an_english_phone_is_spanish():
    user = ApproverFactory(language="es")

    create_client(None).post("/auth/reset-code", {"email": user.email})

    assert "contraseña" in get_queued_text(user)


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        ("", "Mantenimiento planificado"),
        ("Clean the hood", "Limpiar la campana"),
        ("Ask for Maya", "Ask for Maya"),
    ],
)
def test_planned_job_is_described_in_spanish_unless_a_user_wrote_it(
    description, expected_text
):
    plan = PlanFactory(description=description)
    RecommendationFactory(location=plan.location, plan=plan, status="accepted")
    vendor_user = VendorUserFactory(vendor=plan.vendor, language="es")

    generate_plan_jobs()

    assert expected_text in get_queued_text(vendor_user)


def test_closure_of_an_english_restaurant_is_explained_in_spanish():
    scenario = JobScenario()
    scenario.assign_vendor()
    save_changes(scenario.vendor_user, {"language": "es"})

    for user in (scenario.requester, scenario.approver):
        delete_account(user=user, password=PASSWORD)

    assert "cerró su cuenta" in get_queued_text(scenario.vendor_user)
