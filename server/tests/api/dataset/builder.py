from datetime import date, timedelta

from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.codes import generate_code, hash_code
from apps.accounts.models import EmailVerificationCode, PasswordResetCode, Session
from apps.accounts.services.invites import create_invite
from apps.accounts.services.members import update_member
from apps.accounts.tests.factories import (
    ApproverFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.accounts.tokens import create_token
from apps.catalog.tests.factories import CategoryFactory
from apps.common.queries import save_changes
from apps.dispatch.notes.services import create_note
from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.inspections.services import record_external_service
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory
from apps.notifications.models import InboxEntry
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory
from apps.payments.tests.scenario import add_card
from apps.vendor_preferences.tests.factories import prefer_vendor
from apps.vendors.tests.factories import RateCardFactory
from tests.api.calls import ALL_ROLES, TECHNICIANS
from tests.api.dataset.jobs import JobBuilder
from tests.api.dataset.values import CREATION_TIME, Dataset

VERIFICATION_CODE = "7KQ2M-XH9TB"


def create_dataset(number):
    dataset = Dataset(number)
    equipment = _create_organisation(dataset)
    scenario = _create_past_repair(dataset, equipment)
    _create_vendors(dataset)
    _create_team(dataset, scenario)
    _create_vendor_team(dataset)
    JobBuilder(dataset, scenario).create_jobs()
    _demote_technicians(dataset)
    _create_maintenance(dataset, equipment)
    _create_vendor_preferences(dataset, scenario)
    _create_coordinator_notes(dataset)
    _create_personal_rows(dataset)
    _start_email_changes(dataset)
    return dataset


def _create_organisation(dataset):
    location = LocationFactory(
        organisation__name=dataset.add_text_marker("organisation_name"),
        organisation__approval_limit=dataset.add_number_marker(
            "approval_limit", "287.6"
        ),
        name=dataset.add_text_marker("location_name"),
        street=dataset.add_text_marker("street"),
        phone=dataset.add_number_marker("location_phone", "212 555 011"),
        access_notes=dataset.add_text_marker("access_notes"),
    )
    equipment = EquipmentFactory(
        location=location,
        label=dataset.add_text_marker("equipment_label"),
        replacement_cost=dataset.add_number_marker("replacement_cost", "976.5"),
    )
    dataset.arguments["category"] = equipment.category_id
    dataset.ids |= {
        "organisation": location.organisation_id,
        "location": location.id,
        "equipment": equipment.id,
        "card": add_card(location.organisation).id,
    }
    return equipment


def _create_past_repair(dataset, equipment):
    """Create a paid repair of `equipment` by a vendor that has no other job."""
    scenario = JobScenario(
        location=equipment.location,
        rate_card=RateCardFactory(
            vendor__name=dataset.add_text_marker("past_vendor_name")
        ),
        equipment_id=equipment.id,
    )
    scenario.advance_to("submit_quote")
    scenario.submit_quote(dataset.add_number_marker("past_price", "765.4"))
    scenario.advance_to("finish_visit")
    scenario.finish_visit(note=dataset.add_text_marker("past_work_note"))
    return scenario.advance_to("paid")


def _create_vendors(dataset):
    former_rate_card = RateCardFactory(
        vendor__name=dataset.add_text_marker("former_vendor_name"),
        hourly_rate=dataset.add_number_marker("former_rate", "193.2"),
    )
    rate_card = RateCardFactory(
        vendor__name=dataset.add_text_marker("vendor_name"),
        vendor__dispatch_email=dataset.add_email_marker("dispatch_email"),
        vendor__payment_instructions=dataset.add_text_marker("payment_instructions"),
        hourly_rate=dataset.add_number_marker("hourly_rate", "184.3"),
    )
    dataset.users["former_vendor"] = VendorUserFactory(vendor=former_rate_card.vendor)
    dataset.arguments["former_vendor"] = former_rate_card.vendor_id
    dataset.users["vendor"] = VendorUserFactory(vendor=rate_card.vendor)
    dataset.ids |= {
        "vendor": rate_card.vendor_id,
        "vendor_member": dataset.users["vendor"].id,
        "rate_card": rate_card.id,
    }


def _create_team(dataset, scenario):
    contact_details = {
        "name": dataset.add_text_marker("staff_name"),
        "phone": dataset.add_number_marker("staff_phone", "212 555 012"),
    }
    dataset.users |= {
        "requester": save_changes(scenario.requester, contact_details),
        "approver": scenario.approver,
        "coordinator": scenario.coordinator,
    }
    member = ApproverFactory(
        organisation=scenario.organisation,
        email=dataset.add_email_marker("member_email"),
    )
    for access_level in ("bookkeeper", "owner"):
        update_member(
            user=scenario.approver,
            member_id=member.id,
            changes={"access_level": access_level},
        )
    invite, invite_code = create_invite(
        user=scenario.approver,
        email=dataset.add_email_marker("invite_email"),
        role="requester",
    )
    vendor_invite, _ = create_invite(
        user=scenario.coordinator,
        email=dataset.add_email_marker("vendor_invite_email"),
        role="vendor",
        vendor_id=dataset.ids["vendor"],
    )
    reset_code = generate_code()
    PasswordResetCode.objects.create(
        user=member,
        code_hash=hash_code(reset_code),
        expires_at=CREATION_TIME + timedelta(hours=1),
    )
    session = Session.objects.create(user=member)
    dataset.arguments |= {
        "claimant": scenario.coordinator.id,
        "invite_code": invite_code,
        "reset_code": reset_code,
        "refresh_token": create_token(session, RefreshToken),
    }
    dataset.ids |= {
        "member": member.id,
        "unverified_user": RequesterFactory(
            organisation=scenario.organisation, is_email_verified=False
        ).id,
        "invite": invite.id,
        "vendor_invite": vendor_invite.id,
    }


def _create_vendor_team(dataset):
    """Add office users, so that each receives the notifications of every job."""
    vendor = dataset.users["vendor"].vendor
    VendorUserFactory(vendor=vendor, email=dataset.add_email_marker("office_email"))
    for name in TECHNICIANS:
        dataset.users[name] = VendorUserFactory(
            vendor=vendor, email=dataset.add_email_marker(f"{name}_email")
        )
    dataset.ids["technician"] = dataset.users["technician"].id


def _demote_technicians(dataset):
    for name in TECHNICIANS:
        dataset.users[name] = update_member(
            user=dataset.users["coordinator"],
            member_id=dataset.users[name].id,
            changes={"access_level": "technician"},
        )


def _create_maintenance(dataset, equipment):
    service = {"location": equipment.location, "category": equipment.category}
    hood_category = CategoryFactory(slug="hood-cleaning")
    dataset.arguments |= {
        "hood_category": hood_category.id,
        "rule_key": "backflow",
        "urgency": "flexible",
    }
    dataset.ids["external_service"] = record_external_service(
        user=dataset.users["approver"],
        location_id=equipment.location_id,
        category_id=hood_category.id,
        done_on=date(2027, 1, 4),
        provider_name=dataset.add_text_marker("provider_name"),
    ).id
    dataset.ids["plan"] = PlanFactory(
        **service,
        vendor=dataset.users["vendor"].vendor,
        description=dataset.add_text_marker("plan_description"),
    ).id
    dataset.ids["plan_request"] = equipment.location.plan_requests.create(
        category=CategoryFactory(slug="plumbing")
    ).id
    for name, status in (("recommendation", "open"), ("draft", "draft")):
        titles = dict.fromkeys(("en", "es"), dataset.add_text_marker(f"{name}_title"))
        recommendation = RecommendationFactory(**service, titles=titles, status=status)
        dataset.ids[name] = recommendation.id


def _create_vendor_preferences(dataset, scenario):
    organisation, group = scenario.organisation, scenario.rate_card.category.group
    dataset.arguments["category_group"] = group
    dataset.ids |= {
        "vendor_preference": prefer_vendor(organisation, scenario.vendor, "hvac").id,
        "vendor_suggestion": organisation.vendor_suggestions.create(
            author=scenario.approver, name="Polar Repair", category_groups=[group]
        ).id,
    }


def _create_coordinator_notes(dataset):
    user, ids = dataset.users["coordinator"], dataset.ids
    text = dataset.add_text_marker("coordinator_note_text")
    create_note(user=user, text=text, org_id=ids["organisation"])
    create_note(user=user, text=text, vendor_id=ids["vendor"])
    job_note = create_note(user=user, text=text, job_id=ids["quoted_job"])
    ids["coordinator_note"] = job_note.id


def _create_personal_rows(dataset):
    for role in (*ALL_ROLES, *TECHNICIANS):
        user = dataset.users[role]
        # A technician without a job may have no notification.
        recipient = dataset.users["technician"] if user.is_technician else user
        inbox_entry = InboxEntry.objects.restrict(recipient).first()
        dataset.personal_ids_by_role[role] = {
            "own_photo": PhotoFactory(owner=user).id,
            "own_document": DocumentFactory(owner=user).id,
            "own_notification": inbox_entry.notification_id,
        }


def _start_email_changes(dataset):
    for user in dataset.users.values():
        save_changes(user, {"pending_email": f"next.{user.email}"})
        EmailVerificationCode.objects.create(
            user=user,
            code_hash=hash_code(VERIFICATION_CODE),
            expires_at=CREATION_TIME + timedelta(days=7),
        )
