from decimal import Decimal
from typing import Self, TypeVar
from uuid import UUID

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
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
from apps.common.permissions import (
    PERMISSIONS_BY_ACCESS,
    Permission,
    require_permission,
)
from apps.common.roles import AccessLevel, Role
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor

UserT = TypeVar("UserT", bound="User")


class TeamQuerySet(RestrictedQuerySet[ModelT]):
    def restrict(self, user: "User") -> Self:
        """Keep the members or invites that `user` may see: those at their locations."""
        if not user.has_permission(Permission.MANAGE_VENDOR_TEAM):
            require_permission(user, Permission.MANAGE_MEMBERS)
        if user.access_scope.is_unrestricted:
            # A restaurant's team is private, even from coordinators.
            return self.filter(organisation=None)
        team = super().restrict(user)
        if user.location_ids is None:
            return team
        return team.filter(
            models.Q(location_ids=None)
            | models.Q(location_ids__overlap=user.location_ids)
        )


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


class AccessGrant(models.Model):
    """The access that a user holds or an invite offers."""

    role = models.CharField(max_length=12, choices=Role)
    # Null for a requester or coordinator.
    access_level = models.CharField(max_length=12, choices=AccessLevel, null=True)
    # Null for every location, later ones included. Always null for an owner.
    location_ids = ArrayField(models.UUIDField(), null=True)
    # The largest total that a manager may approve or pay. Null for any total.
    spending_limit = models.DecimalField(max_digits=12, decimal_places=2, null=True)

    class Meta:
        abstract = True

    @property
    def permissions(self) -> frozenset[Permission]:
        return PERMISSIONS_BY_ACCESS[self.role, self.access_level]

    @property
    def is_technician(self) -> bool:
        """Whether the level is `technician`. `Job.technician` can be any level."""
        return self.access_level == AccessLevel.TECHNICIAN

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def is_within_spending_limit(self, total: Decimal) -> bool:
        """Compare `total`, which includes tax. It doesn't check any permission."""
        return self.spending_limit is None or total <= self.spending_limit

    def build_spending_limit_filter(self, total_path: str) -> models.Q:
        """Match the rows whose total at the lookup `total_path` is within the limit."""
        if self.spending_limit is None:
            return models.Q()
        return models.Q((f"{total_path}__lte", self.spending_limit))


class User(BaseModel, AccessGrant, AbstractBaseUser):
    # Stored in lower case. Null once the account is deleted or its address released.
    email = models.EmailField(unique=True, null=True)
    is_email_verified = models.BooleanField(default=False)
    # Replaces `email` when its EmailVerificationCode is entered.
    pending_email = models.EmailField(null=True)
    name = models.CharField(max_length=120)
    phone = models.CharField(max_length=30, blank=True)
    language = models.CharField(max_length=2, default=settings.LANGUAGE_CODE)
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, null=True, related_name="members"
    )
    vendor = models.ForeignKey(Vendor, models.PROTECT, null=True, related_name="users")
    # False after removal from a team or deletion.
    is_active = models.BooleanField(default=True)

    access_paths = AccessPaths(organisation="organisation", vendor="vendor")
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
        if self.is_technician:
            return AccessScope(vendor_id=self.vendor_id, technician_id=self.id)
        if self.role == Role.VENDOR:
            return AccessScope(vendor_id=self.vendor_id)
        if self.location_ids is None:
            return AccessScope(organisation_id=self.organisation_id)
        return AccessScope(
            organisation_id=self.organisation_id,
            location_ids=frozenset(self.location_ids),
        )


def get_display_name(name: str) -> str:
    """Return `name`, or a placeholder if account deletion has emptied it."""
    return name or _("Former user")


def get_optional_display_name(name: str | None) -> str | None:
    """Apply `get_display_name` to the `name` of a nullable reference to a user."""
    return None if name is None else get_display_name(name)


class Session(BaseModel):
    """One signed-in device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="session_created_at")]


class Invite(BaseModel, AccessGrant):
    email = models.EmailField(db_index=True)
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

    access_paths = AccessPaths(organisation="organisation", vendor="vendor")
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
