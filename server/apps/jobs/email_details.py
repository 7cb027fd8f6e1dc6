"""The facts that make a job's e-mail useful without the app."""

from django.conf import settings
from django.utils.translation import gettext as _

from apps.common.dates import format_day_and_time
from apps.common.money import format_money
from apps.common.roles import Role
from apps.jobs.descriptions import translate_description
from apps.jobs.enums import NextStep
from apps.jobs.models import Assignment, Job
from apps.jobs.pricing.rates import get_applicable_rate


def list_email_details(job: Job, role: str) -> list[str]:
    """Return paragraphs about `job` for a reader of `role`, in the active language."""
    details = [
        _("Problem: %(description)s") % {"description": translate_description(job)}
    ]
    assignment = job.assignment
    if role == Role.VENDOR:
        location = job.location
        details.append(
            _("Where: %(city)s %(postcode)s")
            % {"city": location.city, "postcode": location.postcode}
        )
        if assignment and job.next_step == NextStep.ACCEPT_ASSIGNMENT:
            details += _describe_offer(job, assignment)
    elif assignment and assignment.accepted_at:
        contact = filter(None, [assignment.vendor.name, assignment.vendor.phone])
        details.append(_("Vendor: %(contact)s") % {"contact": ", ".join(contact)})
    if settings.SUPPORT_PHONE and role != Role.COORDINATOR:
        help_text = _("Need help? Call Pilotlight at %(phone)s.")
        details.append(help_text % {"phone": settings.SUPPORT_PHONE})
    return details


def _describe_offer(job: Job, assignment: Assignment) -> list[str]:
    zone, currency = job.location.zone, job.organisation.currency
    rate = get_applicable_rate(
        hourly_rate=assignment.hourly_rate,
        after_hours_rate=assignment.after_hours_rate,
        urgency=job.urgency,
        visit_start=job.visit_start,
        zone=zone,
    )
    rate_text = (
        _("Your rate: %(rate)s an hour (after hours), plus a %(trip_fee)s trip fee")
        if rate.is_after_hours
        else _("Your rate: %(rate)s an hour, plus a %(trip_fee)s trip fee")
    )
    amounts = {
        "rate": format_money(rate.amount, currency),
        "trip_fee": format_money(assignment.trip_fee, currency),
    }
    deadline = format_day_and_time(assignment.acceptance_deadline, zone)
    return [
        rate_text % amounts,
        _("Accept by %(deadline)s at the restaurant, or it goes to another vendor.")
        % {"deadline": deadline},
    ]
