from functools import cache
from typing import Any

from django.db.models import (
    Case,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    TextField,
    Value,
    When,
)
from django.db.models.fields.json import KeyTextTransform
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.roles import Role
from apps.jobs.enums import AppointmentStage, JobEventKind
from apps.jobs.listing.phones import build_technician_phone
from apps.jobs.listing.visit_filters import VisitFilterSet, build_period_filter
from apps.jobs.models import Appointment, JobEvent
from apps.jobs.models.appointment import EARLY_START_MARGIN

VISIT_ORDER_KEY = ("start", "id")

_STAGE = Case(
    When(started_at=None, then=Value(AppointmentStage.BOOKED.value)),
    When(finished_at=None, then=Value(AppointmentStage.STARTED.value)),
    default=Value(AppointmentStage.FINISHED.value),
)


def get_visits(*, user: User, filters: FilterValues) -> QuerySet[Appointment, Any]:
    """Return the visits of `user` that match `filters`, as VisitSerializer rows."""
    rows = _select_visit_columns(language=get_language(), role=user.role)
    return rows.restrict(user).filter(
        build_period_filter(filters),
        VisitFilterSet.build_condition(filters, user),
        Q(job__completed_at=None) | Q(finished_at__isnull=False),
    )


@cache
def _select_visit_columns(*, language: str, role: str) -> Any:
    """Cache the unevaluated query, which is slow to construct."""
    return Appointment.objects.values(
        "id",
        "job_id",
        "start",
        "end",
        "started_at",
        "finished_at",
        "is_work_finished",
        stage=_STAGE,
        early_until=F("start") - EARLY_START_MARGIN,
        expected_arrival_at=Case(
            When(started_at=None, then="job__expected_arrival_at")
        ),
        technician_user_id=_select_technician_field("id"),
        technician_name=_select_technician_field("name"),
        technician_phone=build_technician_phone("job__"),
        parts_expected_on=F("job__parts_expected_on"),
        return_visit_note=_select_return_visit_note(),
        job_number=F("job__job_number"),
        job_updated_at=F("job__updated_at"),
        urgency=F("job__urgency"),
        due_date=F("job__due_date"),
        category_id=F("job__category_id"),
        category_name=KeyTextTransform(language, "job__category__names"),
        equipment_id=F("job__equipment_id"),
        equipment_label=F("job__equipment__label"),
        vendor_name=F("vendor__name"),
        organisation_name=F("organisation__name"),
        location_id=F("job__location_id"),
        location_name=F("job__location__name"),
        street=F("job__location__street"),
        city=F("job__location__city"),
        postcode=F("job__location__postcode"),
        timezone=F("job__location__timezone"),
        phone=_select_site_detail(role, "phone"),
        access_notes=_select_site_detail(role, "access_notes"),
    )


def _select_technician_field(name: str) -> Case:
    return Case(
        When(finished_at=None, then=f"job__technician__{name}"),
        default=f"technician__{name}",
    )


def _select_return_visit_note() -> Case:
    events = JobEvent.objects.filter(
        job=OuterRef("job"),
        kind__in=(JobEventKind.RETURN_VISIT_NEEDED, JobEventKind.COMPLETION_REJECTED),
    )
    latest_note = Subquery(events.order_by("-created_at").values("note")[:1])
    return Case(When(finished_at=None, then=latest_note))


def _select_site_detail(role: str, name: str) -> F | Case:
    """Select the location's field `name`, which a vendor sees only until completion."""
    value = F(f"job__location__{name}")
    if role != Role.VENDOR:
        return value
    return Case(
        When(job__completed_at=None, then=value),
        default=Value(""),
        output_field=TextField(),
    )
