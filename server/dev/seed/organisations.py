from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services.invites import create_invite
from apps.accounts.services.members import update_member
from apps.catalog.selectors import get_categories
from apps.common.roles import AccessLevel, Role
from apps.equipment.services.records import create_equipment
from apps.organisations.models import Location, Organisation
from apps.organisations.services.locations import create_location, update_location
from apps.organisations.services.organisations import create_organisation
from dev.gateway.fake import FakePaymentGateway
from dev.seed.photos import draw_data_plate, upload_drawing
from dev.seed.tables import read_table
from dev.seed.users import create_user, get_login_user

ACCEPTED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"


def seed_organisations() -> None:
    coordinator = get_login_user(Role.COORDINATOR)
    for entry in read_table("organisations.toml", "organisations"):
        _create_organisation(coordinator, entry)


def seed_invites() -> None:
    create_invite(
        user=get_login_user(Role.APPROVER),
        email="noor@emberandrye.example",
        role=Role.REQUESTER,
    )


def seed_change_log() -> None:
    update_member(
        user=get_login_user(Role.APPROVER),
        member_id=get_login_user(AccessLevel.MANAGER).id,
        changes={"spending_limit": Decimal(1500)},
    )


def seed_equipment() -> None:
    for entry in read_table("equipment.toml", "locations"):
        location = Location.objects.get(name=entry["name"])
        approver = get_member(location, Role.APPROVER)
        for equipment in entry["equipment"]:
            _create_equipment(approver, location, **equipment)


def get_member(location: Location, role: str) -> User:
    return location.organisation.members.filter(role=role).earliest("created_at")


def _create_organisation(coordinator: User, entry: dict[str, Any]) -> None:
    first_location, *other_locations = entry["locations"]
    organisation = create_organisation(
        details=entry["details"], first_location=first_location
    )
    # Only a coordinator's change marks the tax rate as set.
    update_location(
        user=coordinator,
        location_id=organisation.locations.get().id,
        changes=first_location,
    )
    for details in other_locations:
        create_location(
            user=coordinator, organisation_id=organisation.id, details=details
        )
    for member in entry["members"]:
        _create_member(organisation, **member)
    for card_number, month in ((ACCEPTED_CARD_NUMBER, 11), (DECLINED_CARD_NUMBER, 4)):
        FakePaymentGateway().save_card(
            organisation_id=organisation.id,
            card_number=card_number,
            expiry_month=month,
            expiry_year=timezone.localdate().year + 4,
        )


def _create_member(
    organisation: Organisation, *, locations: Sequence[str] = (), **details: Any
) -> None:
    location_ids = sorted(
        organisation.locations.get(name=name).id for name in locations
    )
    create_user(organisation=organisation, location_ids=location_ids or None, **details)


def _create_equipment(
    approver: User,
    location: Location,
    *,
    category: str,
    age_months: int,
    warranty_months: int = 24,
    has_data_plate: bool = False,
    **details: Any,
) -> None:
    if has_data_plate:
        drawing = draw_data_plate(details["make"], details["model"], details["serial"])
        details["data_plate_photo_id"] = upload_drawing(approver, drawing)
    installed_on = location.get_local_date() - relativedelta(months=age_months)
    create_equipment(
        user=approver,
        location_id=location.id,
        category_id=get_categories().get(slug=category).id,
        installed_on=installed_on,
        warranty_ends_on=installed_on + relativedelta(months=warranty_months),
        **details,
    )
