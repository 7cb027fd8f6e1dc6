from datetime import timedelta
from typing import Any

from django.db import models
from django.utils import timezone

from apps.accounts.models import Invite, User
from apps.common.permissions import Permission, require_permission
from apps.common.roles import RESTAURANT_ROLES, Role
from apps.jobs.models import Job
from apps.organisations.models import Equipment, Organisation
from apps.vendor_preferences.models import (
    PreferenceKind,
    VendorPreference,
    VendorSuggestion,
)
from apps.vendors.models import RateCard, Vendor

# Counted from the first job, so that an established account gets no steps.
SETUP_PERIOD = timedelta(days=30)


class SetupStepName(models.TextChoices):
    CONFIRM_EMAIL = "confirm_email"
    ADD_PHONE = "add_phone"
    SET_EMERGENCY_LIMIT = "set_emergency_limit"
    INVITE_MEMBER = "invite_member"
    ADD_EQUIPMENT = "add_equipment"
    ADD_TRUSTED_VENDOR = "add_trusted_vendor"
    ADD_VENDOR = "add_vendor"
    ADD_RATES = "add_rates"
    INVITE_VENDOR_USER = "invite_vendor_user"
    INVITE_COORDINATOR = "invite_coordinator"


def list_setup_steps(*, user: User) -> list[dict[str, Any]]:
    """Return the steps that `user` may take, or none after SETUP_PERIOD."""
    require_permission(user, Permission.MANAGE_MEMBERS)
    period_start = timezone.now() - SETUP_PERIOD
    if Job.objects.restrict(user).filter(created_at__lt=period_start).exists():
        return []
    is_done_by_name = (
        _check_coordinator_steps(user)
        if user.role == Role.COORDINATOR
        else _check_approver_steps(user)
    )
    return [
        {"name": name, "is_done": is_done} for name, is_done in is_done_by_name.items()
    ]


def _check_approver_steps(user: User) -> dict[SetupStepName, bool]:
    steps = {
        SetupStepName.CONFIRM_EMAIL: user.is_email_verified,
        SetupStepName.ADD_PHONE: bool(user.phone),
    }
    if user.has_permission(Permission.MANAGE_ORGANISATION):
        with_limit = Organisation.objects.restrict(user).exclude(
            emergency_approval_limit=None
        )
        steps[SetupStepName.SET_EMERGENCY_LIMIT] = with_limit.exists()
    if user.has_permission(Permission.MANAGE_MEMBERS):
        has_team = _has_other_user_or_invite(user, *RESTAURANT_ROLES)
        steps[SetupStepName.INVITE_MEMBER] = has_team
    if user.has_permission(Permission.MANAGE_EQUIPMENT):
        steps[SetupStepName.ADD_EQUIPMENT] = Equipment.objects.restrict(user).exists()
    if user.has_permission(Permission.MANAGE_ORGANISATION):
        steps[SetupStepName.ADD_TRUSTED_VENDOR] = _has_trusted_vendor(user)
    return steps


def _check_coordinator_steps(user: User) -> dict[SetupStepName, bool]:
    return {
        SetupStepName.ADD_VENDOR: Vendor.objects.restrict(user).exists(),
        SetupStepName.ADD_RATES: RateCard.objects.restrict(user).exists(),
        SetupStepName.INVITE_VENDOR_USER: _has_other_user_or_invite(user, Role.VENDOR),
        SetupStepName.INVITE_COORDINATOR: _has_other_user_or_invite(
            user, Role.COORDINATOR
        ),
    }


def _has_other_user_or_invite(user: User, *roles: Role) -> bool:
    """Return whether `user` manages another user or a valid invite in `roles`."""
    users = User.objects.restrict(user).filter(role__in=roles, is_active=True)
    invites = Invite.objects.restrict(user).filter(
        role__in=roles, used_at=None, expires_at__gt=timezone.now()
    )
    return users.exclude(id=user.id).exists() or invites.exists()


def _has_trusted_vendor(user: User) -> bool:
    preferences = VendorPreference.objects.restrict(user)
    return (
        preferences.filter(kind=PreferenceKind.PREFERRED).exists()
        or VendorSuggestion.objects.restrict(user).exists()
    )
