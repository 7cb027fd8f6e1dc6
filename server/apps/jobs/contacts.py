from dataclasses import dataclass

from django.conf import settings

from apps.accounts.models import User
from apps.common.permissions import Permission, build_permission_filter
from apps.common.roles import Role
from apps.jobs.enums import JobParty, NextStep, Urgency
from apps.jobs.models import Job
from apps.notifications.approvers import select_approvers
from apps.notifications.audiences import get_awaited_audience

PLATFORM_NAME = "Pilotlight"
MAX_ESCALATION_CONTACT_COUNT = 4


@dataclass(frozen=True)
class Contact:
    name: str
    phone: str


def get_author(job: Job, has_site_access: bool) -> Contact | None:
    author = job.created_by
    if author is None:
        return None
    has_phone = (
        has_site_access
        and author.is_active
        and author.role != Role.COORDINATOR
        and author.access_scope.includes(job.location.ownership)
    )
    return Contact(author.display_name, author.phone if has_phone else "")


def get_awaited_contact(job: Job, has_site_access: bool) -> Contact | None:
    """Return who to call about an emergency `job`, or its overdue confirmation."""
    if _is_confirmation_overdue(job) and has_site_access:
        return _find_reachable_contact(
            [
                get_author(job, has_site_access),
                *_list_approvers(job),
                Contact(job.location.name, job.location.phone),
                Contact(PLATFORM_NAME, settings.SUPPORT_PHONE),
            ]
        )
    if job.urgency != Urgency.EMERGENCY:
        return None
    party = job.waits_for
    contacts: list[Contact | None] = []
    if party == JobParty.COORDINATOR:
        contacts = [Contact(PLATFORM_NAME, settings.SUPPORT_PHONE)]
    elif party == JobParty.VENDOR and job.assignment:
        technician, vendor = job.technician, job.assignment.vendor
        contacts = [
            Contact(technician.display_name, technician.phone)
            if technician and not job.waits_for_office
            else None,
            Contact(vendor.name, vendor.phone),
        ]
    elif party != JobParty.NOBODY and has_site_access:
        contacts = [
            *(_list_approvers(job) if party == JobParty.APPROVER else []),
            Contact(job.location.name, job.location.phone),
            get_author(job, has_site_access),
        ]
    return _find_reachable_contact(contacts)


def list_escalation_contacts(job: Job) -> list[Contact]:
    """Return those who can take the next step of `job`, then those at its site."""
    contacts = [
        *(
            _list_vendor_contacts(job)
            if job.waits_for == JobParty.VENDOR
            else _list_approvers(job)
        ),
        Contact(job.location.name, job.location.phone),
        get_author(job, has_site_access=True),
    ]
    reachable_contacts = [contact for contact in contacts if contact and contact.phone]
    return list(dict.fromkeys(reachable_contacts))[:MAX_ESCALATION_CONTACT_COUNT]


def _is_confirmation_overdue(job: Job) -> bool:
    return job.next_step == NextStep.CONFIRM_COMPLETION and job.is_stalled


def _find_reachable_contact(contacts: list[Contact | None]) -> Contact | None:
    return next((contact for contact in contacts if contact and contact.phone), None)


def _list_vendor_contacts(job: Job) -> list[Contact]:
    assert job.vendor, f"job {job.id} has no vendor"
    office_users = job.vendor.users.filter(
        build_permission_filter(Permission.DECIDE_ASSIGNMENTS), is_active=True
    )
    return [
        Contact(job.vendor.name, job.vendor.phone),
        *(Contact(user.name, user.phone) for user in office_users.order_by("name")),
    ]


def _list_approvers(job: Job) -> list[Contact]:
    """Return the awaited approvers, managers before owners."""
    approvers = select_approvers(
        User.objects.filter(role=Role.APPROVER).list_with_access(
            job.location.ownership
        ),
        audience=get_awaited_audience(job),
        total=job.amount,
    )
    return [Contact(approver.display_name, approver.phone) for approver in approvers]
