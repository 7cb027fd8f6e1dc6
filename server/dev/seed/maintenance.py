from dataclasses import replace
from datetime import timedelta
from typing import Any

from django.utils import timezone

from apps.catalog.selectors import get_categories
from apps.common.dates import format_long_date
from apps.common.roles import Role
from apps.jobs.workflow.state import load_job
from apps.maintenance.enums import ReviewDecision
from apps.maintenance.inspections.services import record_external_service
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.plans.generation import LEAD_TIME, generate_plan_jobs
from apps.maintenance.plans.services import create_plan
from apps.maintenance.recommendations import authoring
from apps.maintenance.recommendations.decisions import decide_recommendation
from apps.maintenance.tailoring.refresh import refresh_all_recommendations
from apps.maintenance.tailoring.services import save_kitchen_profile
from apps.organisations.models import Location
from apps.vendors.models import Vendor
from dev.seed.clock import travel_to
from dev.seed.job_entry import JobEntry
from dev.seed.job_replay import JobReplay
from dev.seed.jobs import advance_job
from dev.seed.organisations import get_member
from dev.seed.photos import draw_certificate, upload_drawing
from dev.seed.tables import read_table
from dev.seed.users import get_login_user

TABLE_FILE = "maintenance.toml"


def seed_maintenance() -> None:
    for entry in read_table(TABLE_FILE, "profiles"):
        _save_profile(entry)
    for entry in read_table(TABLE_FILE, "plans"):
        _create_plan(**entry)
    for entry in read_table(TABLE_FILE, "external_services"):
        _record_external_service(entry)
    refresh_all_recommendations()
    for entry in read_table(TABLE_FILE, "recommendations"):
        _publish_recommendation(entry)


def _save_profile(entry: dict[str, Any]) -> None:
    location = Location.objects.get(name=entry["location"])
    approver = get_member(location, Role.APPROVER)
    save_kitchen_profile(user=approver, location_id=location.id, **entry["answers"])


def _create_plan(
    *, job: dict[str, Any], every_days: int, first_due_day: int, active: bool = True
) -> None:
    entry = JobEntry(**job)
    location = Location.objects.get(name=entry.location)
    equipment = location.equipment.filter(label=entry.equipment).first()
    plan = create_plan(
        user=get_login_user(Role.COORDINATOR),
        location_id=location.id,
        category_id=get_categories().get(slug=entry.category).id,
        vendor_id=Vendor.objects.get(name=entry.vendor).id,
        equipment_id=equipment.id if equipment else None,
        description=entry.description,
        every_days=every_days,
        next_due=location.get_local_date() + timedelta(days=first_due_day),
        active=active,
    )
    for due_day in range(first_due_day, LEAD_TIME.days, every_days):
        request_age = LEAD_TIME.days - due_day
        _replay_visit(plan, replace(entry, visit_day=due_day, days_ago=request_age))


def _replay_visit(plan: MaintenancePlan, entry: JobEntry) -> None:
    now = timezone.now()
    with travel_to(entry.get_request_time(now)):
        generate_plan_jobs()
    state = load_job(user=None, job_id=plan.jobs.latest("due_date").id)
    stage = "paid" if entry.get_visit(now).end < now else "scheduled"
    advance_job(JobReplay(state, entry), from_stage="assigned", to_stage=stage)


def _record_external_service(entry: dict[str, Any]) -> None:
    location = Location.objects.get(name=entry["location"])
    category = get_categories().get(slug=entry["category"])
    approver = get_member(location, Role.APPROVER)
    done_on = location.get_local_date() - timedelta(days=entry["days_ago"])
    certificate = draw_certificate(
        entry["provider_name"], category.name, format_long_date(done_on)
    )
    record_external_service(
        user=approver,
        location_id=location.id,
        category_id=category.id,
        done_on=done_on,
        provider_name=entry["provider_name"],
        certificate_ids=[upload_drawing(approver, certificate)],
    )


def _publish_recommendation(entry: dict[str, Any]) -> None:
    location = Location.objects.get(name=entry["location"])
    category = get_categories().get(slug=entry["category"])
    coordinator = get_login_user(Role.COORDINATOR)
    if "details" in entry:
        recommendation = authoring.create_recommendation(
            user=coordinator,
            location_id=location.id,
            category_id=category.id,
            **entry["details"],
        )
    else:
        recommendation = location.recommendations.get(category=category)
        authoring.review_recommendation(
            user=coordinator,
            recommendation_id=recommendation.id,
            decision=ReviewDecision.PUBLISH,
        )
    if "decision" in entry:
        decide_recommendation(
            user=get_member(location, Role.APPROVER),
            recommendation_id=recommendation.id,
            decision=entry["decision"],
        )
