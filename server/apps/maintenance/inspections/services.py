from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.catalog.selectors import get_categories
from apps.common.errors import InvalidFieldError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.files.selectors import get_own_uploads
from apps.jobs.services.references import get_active_location
from apps.maintenance.events import broadcast_change
from apps.maintenance.inspections.record import HISTORY_DURATION
from apps.maintenance.inspections.summaries import INSPECTED_CATEGORY_SLUGS
from apps.maintenance.models import ExternalService
from apps.maintenance.tailoring.refresh import refresh_recommendations


@transaction.atomic
def record_external_service(
    *,
    user: User,
    location_id: UUID,
    category_id: UUID,
    done_on: date,
    provider_name: str,
    certificate_ids: Sequence[UUID] = (),
) -> ExternalService:
    location = get_active_location(user, location_id)
    require_permission(user, Permission.MANAGE_MAINTENANCE)
    category = get_by_id(get_categories(), category_id)
    if category.slug not in INSPECTED_CATEGORY_SLUGS:
        raise InvalidFieldError(
            "category_id", _("Choose one of the services in the inspection record.")
        )
    today = location.get_local_date()
    if not today - HISTORY_DURATION <= done_on <= today:
        raise InvalidFieldError(
            "done_on", _("Choose today or a day in the last 3 years.")
        )
    certificates = get_own_uploads(user=user, upload_ids=certificate_ids, kind=None)
    service = ExternalService.objects.create(
        location=location,
        category=category,
        done_on=done_on,
        provider_name=provider_name,
        recorded_by=user,
    )
    service.certificates.set(certificates)
    refresh_recommendations(location=location)
    broadcast_change(location)
    return service


@transaction.atomic
def remove_external_service(*, user: User, service_id: UUID) -> None:
    service = get_by_id(ExternalService.objects.restrict(user), service_id)
    require_permission(user, Permission.MANAGE_MAINTENANCE)
    service.delete()
    refresh_recommendations(location=service.location)
    broadcast_change(service.location)
