from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode
from uuid import UUID, uuid4

from django.conf import settings
from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from apps.accounts import rate_limits
from apps.accounts.codes import derive_code, hash_code
from apps.accounts.grants import (
    apply_grant_changes,
    can_manage,
    get_invitable_roles,
    require_manageable,
    validate_grant_changes,
)
from apps.accounts.models import Invite, User
from apps.accounts.selectors import get_duplicate_invites, get_managed_invites
from apps.accounts.services.members import lock_own_team
from apps.common.errors import ForbiddenError, InvalidFieldError
from apps.common.permissions import Permission, require_permission
from apps.common.queries import get_by_id
from apps.common.rate_limits import consume_write_limit
from apps.common.roles import AccessLevel, Role
from apps.mail.models import QueuedEmail
from apps.mail.services import send_emails
from apps.organisations.services.suspension import require_unsuspended
from apps.vendors.models import Vendor

INVITE_LIFETIME = timedelta(days=7)


@transaction.atomic
def create_invite(
    *, user: User, email: str, role: str, vendor_id: UUID | None = None, **access: Any
) -> tuple[Invite, str]:
    """Return a new invite and its code. `access` holds the optional GRANT_FIELDS."""
    lock_own_team(user=user)
    if role not in get_invitable_roles(user):
        raise ForbiddenError
    invite = Invite(
        email=email,
        role=role,
        location_ids=user.location_ids,
        organisation=user.organisation,
        sent_by=user,
    )
    if role == Role.VENDOR:
        vendor_id = vendor_id or user.vendor_id
        if vendor_id is None:
            raise InvalidFieldError("vendor_id", _("Choose the vendor they work for."))
        invite.vendor = get_by_id(Vendor.objects.restrict(user), vendor_id)
    elif vendor_id is not None:
        raise InvalidFieldError("vendor_id", _("Only a vendor user has a vendor."))
    changes = validate_grant_changes(user, access)
    apply_grant_changes(user=user, grant=invite, changes=changes)
    return _send_new_invite(invite)


@transaction.atomic
def invite_coordinator(*, email: str) -> tuple[Invite, str]:
    """Invite `email` as a coordinator with no sender, for the management command."""
    return _send_new_invite(Invite(email=email, role=Role.COORDINATOR))


@transaction.atomic
def invite_vendors(*, user: User, vendors: Iterable[Vendor]) -> int:
    """Invite the dispatch address of each of `vendors`, and return the invite count.

    An address that has an account or a valid vendor invite is skipped.
    """
    require_permission(user, Permission.MANAGE_VENDORS)
    lock_own_team(user=user)
    vendors_by_email = {
        vendor.dispatch_email: vendor for vendor in vendors if vendor.dispatch_email
    }
    users = User.objects.filter(email__in=vendors_by_email, is_active=True)
    open_invites = Invite.objects.filter(
        email__in=vendors_by_email, role=Role.VENDOR, used_at=None
    )
    open_invites.filter(expires_at__lte=timezone.now()).delete()
    skipped_emails = {
        *users.values_list("email", flat=True),
        *open_invites.values_list("email", flat=True),
    }
    invites = [
        Invite(
            email=email,
            role=Role.VENDOR,
            access_level=AccessLevel.OFFICE,
            vendor=vendor,
            sent_by=user,
        )
        for email, vendor in vendors_by_email.items()
        if email not in skipped_emails
    ]
    with translation.override(user.language):
        emails = [_build_email(invite, _assign_code(invite)) for invite in invites]
    Invite.objects.bulk_create(invites)
    send_emails(emails=emails)
    return len(invites)


@transaction.atomic
def resend_invite(*, user: User, invite_id: UUID) -> tuple[Invite, str]:
    """Replace the code of `invite_id` with a new one that is valid for 7 days."""
    lock_own_team(user=user)
    invite = _lock_manageable_invite(user, invite_id)
    invite.sent_by = user
    return _send_invite(invite)


@transaction.atomic
def revoke_invite(*, user: User, invite_id: UUID) -> None:
    _lock_manageable_invite(user, invite_id).delete()


def derive_invite_code(invite: Invite) -> str:
    """Derive the code, so that a repeated request can return it without storing it."""
    return derive_code(f"{invite.id} {invite.expires_at.timestamp()}")


def _lock_manageable_invite(user: User, invite_id: UUID) -> Invite:
    invite = get_by_id(get_managed_invites(user=user).select_for_update(), invite_id)
    require_manageable(user, invite)
    return invite


def _send_new_invite(invite: Invite) -> tuple[Invite, str]:
    """Send the unsaved `invite`, replacing earlier ones that its sender may revoke."""
    for earlier_invite in get_duplicate_invites(invite=invite):
        if invite.sent_by is None or can_manage(invite.sent_by, earlier_invite):
            earlier_invite.delete()
    return _send_invite(invite)


def _send_invite(invite: Invite) -> tuple[Invite, str]:
    if User.objects.filter(email=invite.email, is_active=True).exists():
        message = _("That address already has an account. Invite a different address.")
        raise InvalidFieldError("email", message, code="email_taken")
    _enforce_invite_limits(invite)
    code = _assign_code(invite)
    invite.save()
    language = invite.sent_by.language if invite.sent_by else settings.LANGUAGE_CODE
    with translation.override(language):
        send_emails(emails=[_build_email(invite, code)])
    return invite, code


def _enforce_invite_limits(invite: Invite) -> None:
    company_id = invite.sent_by.company_id if invite.sent_by else None
    if invite.organisation:
        require_unsuspended(invite.organisation)
    if company_id:
        consume_write_limit(rate_limits.INVITE_BY_COMPANY, key=str(company_id))
    if not invite.is_sender_verified:
        consume_write_limit(
            rate_limits.UNVERIFIED_INVITE_BY_USER, key=str(invite.sent_by_id)
        )
        consume_write_limit(
            rate_limits.UNVERIFIED_INVITE_BY_COMPANY, key=str(company_id)
        )
    consume_write_limit(rate_limits.INVITE_BY_RECIPIENT, key=invite.email)


def _assign_code(invite: Invite) -> str:
    invite.expires_at = timezone.now() + INVITE_LIFETIME
    invite.queued_email_id = uuid4()
    code = derive_invite_code(invite)
    invite.code_hash = hash_code(code)
    return code


def _build_email(invite: Invite, code: str) -> QueuedEmail:
    if not invite.is_sender_verified:
        # Anyone can sign up with any text as the company's name.
        subject = _("You're invited to Pilotlight")
    elif company := invite.organisation or invite.vendor:
        subject = _("Join %(company)s on Pilotlight") % {"company": company.name}
    else:
        subject = _("Join Pilotlight as a coordinator")
    introductions: dict[str, str] = {
        Role.REQUESTER: _("You're invited to report problems and follow repairs."),
        AccessLevel.OWNER: _("You're invited to approve quotes and pay for repairs."),
        AccessLevel.MANAGER: _("You're invited to approve repairs at your locations."),
        AccessLevel.BOOKKEEPER: _("You're invited to pay and export repair invoices."),
        AccessLevel.OFFICE: _("You're invited to take repair jobs from restaurants."),
        AccessLevel.TECHNICIAN: _("You're invited to see and report on your visits."),
        Role.COORDINATOR: _("You're invited to match repair jobs with vendors."),
    }
    return QueuedEmail(
        id=invite.queued_email_id,
        recipient=invite.email,
        subject=subject,
        paragraphs=[
            introductions[invite.access_level or invite.role],
            _(
                "Open the Pilotlight app, choose “I have an invite code”, and enter "
                "this e-mail address and the code below. It works once, for 7 days."
            ),
        ],
        code=code,
        link_label=_("Join in the app"),
        link_path=f"invite?{urlencode({'code': code, 'email': invite.email})}",
    )
