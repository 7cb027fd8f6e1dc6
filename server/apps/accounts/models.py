from typing import Self, TypeVar
from uuid import UUID

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.common.access import (
    AccessPaths,
    AccessScope,
    ModelT,
    Ownership,
    RestrictedQuerySet,
)
from apps.common.models import BaseModel
from apps.common.roles import Role, require_role
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor

UserT = TypeVar("UserT", bound="User")


class TeamQuerySet(RestrictedQuerySet[ModelT]):
    def restrict(self, user: "User") -> Self:
        """Keep the members or invites of the teams that `user` manages."""
        require_role(user, Role.APPROVER, Role.COORDINATOR)
        if user.access_scope.is_unrestricted:
            # A restaurant's team is private, even from coordinators.
            return self.filter(organisation=None)
        return super().restrict(user)


class UserQuerySet(TeamQuerySet[UserT]):
    def list_with_access(self, ownership: Ownership) -> list[UserT]:
        """Return the active users whose scope includes `ownership`, oldest first."""
        is_candidate = models.Q(role=Role.COORDINATOR) | models.Q(
            organisation=ownership.organisation_id
        )
        if ownership.vendor_id:
            is_candidate |= models.Q(vendor=ownership.vendor_id)
        candidates = self.filter(is_candidate, is_active=True).order_by("created_at")
        return [user for user in candidates if user.access_scope.includes(ownership)]


UserManager = BaseUserManager.from_queryset(UserQuerySet)


class User(BaseModel, AbstractBaseUser):
    # Stored in lower case. Null once the account is deleted or its address released.
    email = models.EmailField(unique=True, null=True)
    is_email_verified = models.BooleanField(default=False)
    # Replaces `email` when its EmailVerificationCode is entered.
    pending_email = models.EmailField(null=True)
    name = models.CharField(max_length=120)
    phone = models.CharField(max_length=30, blank=True)
    language = models.CharField(max_length=2, default=settings.LANGUAGE_CODE)
    role = models.CharField(max_length=12, choices=Role)
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, null=True, related_name="members"
    )
    vendor = models.ForeignKey(Vendor, models.PROTECT, null=True, related_name="users")
    # False after removal from a team or deletion.
    is_active = models.BooleanField(default=True)

    access_paths = AccessPaths(organisation="organisation")
    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(
                fields=["role"],
                condition=models.Q(role=Role.COORDINATOR),
                name="user_coordinator",
            )
        ]

    @property
    def display_name(self) -> str:
        return get_display_name(self.name)

    @property
    def verified_email(self) -> str:
        """The address that may receive private data, or an empty string."""
        return self.email if self.email and self.is_email_verified else ""

    @property
    def company(self) -> Organisation | Vendor | None:
        return self.organisation or self.vendor

    @property
    def company_id(self) -> UUID | None:
        return self.organisation_id or self.vendor_id

    @property
    def access_scope(self) -> AccessScope:
        """The records that this user may see. Read per recipient, so it can't query."""
        if self.role == Role.COORDINATOR:
            return AccessScope(is_unrestricted=True)
        if self.role == Role.VENDOR:
            return AccessScope(vendor_id=self.vendor_id)
        return AccessScope(organisation_id=self.organisation_id)


def get_display_name(name: str) -> str:
    """Return `name`, or a placeholder if account deletion has emptied it."""
    return name or _("Former user")


class Session(BaseModel):
    """One signed-in device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="session_created_at")]


class Invite(BaseModel):
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=12, choices=Role)
    organisation = models.ForeignKey(
        Organisation, models.CASCADE, null=True, related_name="invites"
    )
    vendor = models.ForeignKey(
        Vendor, models.CASCADE, null=True, related_name="invites"
    )
    sent_by = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    # The ID of the latest QueuedEmail, and of its BouncedEmail if delivery failed.
    queued_email_id = models.UUIDField(null=True)

    access_paths = AccessPaths(organisation="organisation")
    objects = TeamQuerySet.as_manager()

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()

    @property
    def is_sender_verified(self) -> bool:
        # An invite without a sender is from the `invite_coordinator` command.
        return self.sent_by is None or self.sent_by.is_email_verified


class PasswordResetCode(BaseModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class EmailVerificationCode(BaseModel):
    """The code sent to `user.pending_email`, or without one to `user.email`."""

    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
