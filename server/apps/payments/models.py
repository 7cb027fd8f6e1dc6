from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.jobs.models import Invoice, Job
from apps.organisations.models import Location, Organisation


class PaymentMethod(models.TextChoices):
    CARD = "card"
    # A cheque or bank transfer, recorded by the side that received it.
    RECORDED = "recorded"


class AttemptStatus(models.TextChoices):
    # The outcome is unknown: the card may or may not have been charged.
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    # A recorded payment that a coordinator reversed.
    REVERSED = "reversed"


class PaymentAttemptQuerySet(RestrictedQuerySet["PaymentAttempt"]):
    def restrict(self, user: User) -> Self:
        require_permission(user, Permission.VIEW_SPENDING)
        return super().restrict(user)


class PaymentAttempt(BaseModel):
    """One attempt to pay an invoice. A succeeded attempt is the invoice's receipt."""

    invoice = models.ForeignKey(
        Invoice, models.PROTECT, related_name="payment_attempts"
    )
    job = models.ForeignKey(Job, models.PROTECT, related_name="+", db_index=False)
    # Denormalized, so that a page of receipts is found in one index.
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, related_name="+", db_index=False
    )
    location = models.ForeignKey(
        Location, models.PROTECT, related_name="+", db_index=False
    )
    # Null, with an empty card, for a charge whose own attempt was lost in a restore.
    created_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="payment_attempts"
    )
    # The name of `created_by` at the time. Account deletion empties it.
    actor_name = models.TextField(null=True)
    method = models.CharField(max_length=8, choices=PaymentMethod)
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)

    # The client's key, which identifies a repeated request.
    idempotency_key = models.CharField(max_length=255, blank=True)
    card_id = models.CharField(max_length=255, blank=True)
    # Copied so that the receipt still names a card that has been removed.
    card_brand = models.CharField(max_length=40, blank=True)
    card_last4 = models.CharField(max_length=4, blank=True)

    status = models.CharField(
        max_length=9, choices=AttemptStatus, default=AttemptStatus.PENDING
    )
    resolved_at = models.DateTimeField(null=True)
    reference = models.CharField(max_length=200, blank=True)
    decline_reason = models.TextField(blank=True)

    access_paths = AccessPaths(organisation="organisation", location="location")
    objects = PaymentAttemptQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["invoice"],
                condition=models.Q(
                    status__in=[AttemptStatus.PENDING, AttemptStatus.SUCCEEDED]
                ),
                name="attempt_one_pending_or_succeeded",
            )
        ]
        indexes = [
            models.Index(
                fields=["organisation", "resolved_at", "id"],
                condition=models.Q(status=AttemptStatus.SUCCEEDED),
                include=["location"],
                name="attempt_receipts",
            ),
            models.Index(
                fields=["created_at"],
                condition=models.Q(status=AttemptStatus.PENDING),
                name="attempt_pending",
            ),
        ]

    @property
    def gateway_key(self) -> str:
        """The idempotency key for the gateway. Clients' own keys could collide."""
        return str(self.id)


class DatabaseRestore(BaseModel):
    """A job that is older than this row may have charges that the database lacks."""
