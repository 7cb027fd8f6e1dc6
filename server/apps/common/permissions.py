"""What each role and access level may do. `access.py` decides on which records."""

from typing import TYPE_CHECKING

from django.db import models

from apps.common.errors import ForbiddenError
from apps.common.roles import AccessLevel, Role

if TYPE_CHECKING:
    from apps.accounts.models import User


class Permission(models.TextChoices):
    # Request a job, pick a time and confirm the work.
    REQUEST_WORK = "request_work"
    # Reject finished work, rate the vendor and ask for another one.
    REVIEW_WORK = "review_work"
    RESCHEDULE_VISITS = "reschedule_visits"
    # Cancel anyone's job, close it unrepaired, or change its vendor without waiting.
    MANAGE_JOBS = "manage_jobs"
    # Decline a quote or change order, or approve it up to `spending_limit`.
    DECIDE_QUOTES = "decide_quotes"
    # Up to `spending_limit`.
    APPROVE_INVOICES = "approve_invoices"
    DISPUTE_INVOICES = "dispute_invoices"
    # Up to `spending_limit`. Includes listing the cards.
    PAY_INVOICES = "pay_invoices"
    # Read invoice lists, receipts and spending.
    VIEW_SPENDING = "view_spending"
    EXPORT_INVOICES = "export_invoices"
    # Edit the accounts that an export assigns to each category group.
    MANAGE_LEDGER_ACCOUNTS = "manage_ledger_accounts"
    MANAGE_CARDS = "manage_cards"
    DECIDE_RECOMMENDATIONS = "decide_recommendations"
    # Pause and end plans, and edit kitchen profiles and inspection records.
    MANAGE_MAINTENANCE = "manage_maintenance"
    MANAGE_EQUIPMENT = "manage_equipment"
    EDIT_LOCATIONS = "edit_locations"
    # Create, import and archive locations.
    MANAGE_LOCATIONS = "manage_locations"
    # Read the team. Without MANAGE_ALL_MEMBERS, manage only requesters in scope.
    MANAGE_MEMBERS = "manage_members"
    MANAGE_ALL_MEMBERS = "manage_all_members"
    # Edit the organisation's name and limits, and read its change log and overview.
    MANAGE_ORGANISATION = "manage_organisation"
    # Accept or reject an assignment.
    DECIDE_ASSIGNMENTS = "decide_assignments"
    # Quote, offer times and record visits.
    PERFORM_WORK = "perform_work"
    ASSIGN_TECHNICIANS = "assign_technicians"
    # Read the own vendor's team, invite to it and remove its technicians.
    MANAGE_VENDOR_TEAM = "manage_vendor_team"
    # Set the own vendor's `accepts_emergencies` and `unavailable_until`.
    SET_AVAILABILITY = "set_availability"
    SUBMIT_INVOICES = "submit_invoices"
    RECORD_PAYMENTS = "record_payments"
    # Up to `spending_limit`.
    WITHDRAW_PAYMENT_NOTICES = "withdraw_payment_notices"
    REVERSE_PAYMENTS = "reverse_payments"
    WAIVE_PAYMENTS = "waive_payments"
    DISPATCH_JOBS = "dispatch_jobs"
    # Write plans, recommendations and rule intervals.
    TAILOR_MAINTENANCE = "tailor_maintenance"
    MANAGE_VENDORS = "manage_vendors"
    # Search and suspend organisations, list their members and set their tax rates.
    MANAGE_RESTAURANTS = "manage_restaurants"
    VERIFY_EMAILS = "verify_emails"


_REQUESTER_PERMISSIONS = frozenset(
    {Permission.REQUEST_WORK, Permission.REVIEW_WORK, Permission.RESCHEDULE_VISITS}
)
_APPROVER_PERMISSIONS = _REQUESTER_PERMISSIONS | {
    Permission.DISPUTE_INVOICES,
    Permission.PAY_INVOICES,
    Permission.WITHDRAW_PAYMENT_NOTICES,
    Permission.VIEW_SPENDING,
    Permission.EXPORT_INVOICES,
}
_BOOKKEEPER_PERMISSIONS = _APPROVER_PERMISSIONS | {
    Permission.MANAGE_CARDS,
    Permission.MANAGE_LEDGER_ACCOUNTS,
}
_MANAGER_PERMISSIONS = _APPROVER_PERMISSIONS | {
    Permission.MANAGE_JOBS,
    Permission.DECIDE_QUOTES,
    Permission.APPROVE_INVOICES,
    Permission.DECIDE_RECOMMENDATIONS,
    Permission.MANAGE_MAINTENANCE,
    Permission.MANAGE_EQUIPMENT,
    Permission.EDIT_LOCATIONS,
    Permission.MANAGE_MEMBERS,
}
_OWNER_PERMISSIONS = _MANAGER_PERMISSIONS | {
    Permission.MANAGE_CARDS,
    Permission.MANAGE_LEDGER_ACCOUNTS,
    Permission.MANAGE_LOCATIONS,
    Permission.MANAGE_ALL_MEMBERS,
    Permission.MANAGE_ORGANISATION,
}
_TECHNICIAN_PERMISSIONS = frozenset(
    {Permission.PERFORM_WORK, Permission.RESCHEDULE_VISITS}
)
_OFFICE_PERMISSIONS = _TECHNICIAN_PERMISSIONS | {
    Permission.DECIDE_ASSIGNMENTS,
    Permission.ASSIGN_TECHNICIANS,
    Permission.MANAGE_VENDOR_TEAM,
    Permission.SET_AVAILABILITY,
    Permission.SUBMIT_INVOICES,
    Permission.EXPORT_INVOICES,
    Permission.RECORD_PAYMENTS,
    Permission.WITHDRAW_PAYMENT_NOTICES,
}
_COORDINATOR_PERMISSIONS = frozenset(
    {
        Permission.REQUEST_WORK,
        Permission.MANAGE_JOBS,
        Permission.APPROVE_INVOICES,
        Permission.MANAGE_MAINTENANCE,
        Permission.MANAGE_EQUIPMENT,
        Permission.EDIT_LOCATIONS,
        Permission.MANAGE_LOCATIONS,
        Permission.MANAGE_MEMBERS,
        Permission.MANAGE_ALL_MEMBERS,
        Permission.RECORD_PAYMENTS,
        Permission.WITHDRAW_PAYMENT_NOTICES,
        Permission.REVERSE_PAYMENTS,
        Permission.WAIVE_PAYMENTS,
        Permission.DISPATCH_JOBS,
        Permission.EXPORT_INVOICES,
        Permission.TAILOR_MAINTENANCE,
        Permission.MANAGE_VENDORS,
        Permission.MANAGE_RESTAURANTS,
        Permission.VERIFY_EMAILS,
    }
)

PERMISSIONS_BY_ACCESS: dict[tuple[str, str | None], frozenset[Permission]] = {
    (Role.REQUESTER, None): _REQUESTER_PERMISSIONS,
    (Role.APPROVER, AccessLevel.BOOKKEEPER): _BOOKKEEPER_PERMISSIONS,
    (Role.APPROVER, AccessLevel.MANAGER): _MANAGER_PERMISSIONS,
    (Role.APPROVER, AccessLevel.OWNER): _OWNER_PERMISSIONS,
    (Role.VENDOR, AccessLevel.TECHNICIAN): _TECHNICIAN_PERMISSIONS,
    (Role.VENDOR, AccessLevel.OFFICE): _OFFICE_PERMISSIONS,
    (Role.COORDINATOR, None): _COORDINATOR_PERMISSIONS,
}


def require_permission(user: "User", permission: Permission) -> None:
    if not user.has_permission(permission):
        raise ForbiddenError


def build_permission_filter(permission: Permission) -> models.Q:
    """Match the users who have `permission`."""
    user_filter = models.Q(pk__in=[])
    for (role, access_level), permissions in PERMISSIONS_BY_ACCESS.items():
        if permission in permissions:
            user_filter |= models.Q(role=role, access_level=access_level)
    return user_filter
