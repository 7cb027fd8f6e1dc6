from typing import Any

from django.db.models import F, QuerySet
from django.db.models.fields.json import KeyTextTransform
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.jobs.listing.filters import VisitFilterSet
from apps.jobs.models import Appointment
from apps.jobs.models.appointment import IS_UNFINISHED_VISIT

VISIT_ORDER_KEY = ("start", "id")


def get_open_visits(*, user: User, filters: FilterValues) -> QuerySet[Appointment, Any]:
    """Return the confirmed, unfinished visits of `user` as VisitSerializer rows.

    Such a visit exists only between acceptance and completion, so its vendor may see
    the location's access notes and phone.
    """
    visits = Appointment.objects.restrict(user).filter(
        IS_UNFINISHED_VISIT,
        VisitFilterSet.build_condition(filters, user),
        job__completed_at=None,
    )
    return visits.values(
        "id",
        "job_id",
        "start",
        "end",
        "started_at",
        job_number=F("job__job_number"),
        job_updated_at=F("job__updated_at"),
        urgency=F("job__urgency"),
        due_date=F("job__due_date"),
        category_id=F("job__category_id"),
        category_name=KeyTextTransform(get_language(), "job__category__names"),
        equipment_label=F("job__equipment__label"),
        vendor_name=F("vendor__name"),
        organisation_name=F("organisation__name"),
        location_name=F("job__location__name"),
        street=F("job__location__street"),
        city=F("job__location__city"),
        postcode=F("job__location__postcode"),
        timezone=F("job__location__timezone"),
        phone=F("job__location__phone"),
        access_notes=F("job__location__access_notes"),
    )
