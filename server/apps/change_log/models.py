from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel


class ChangeKind(models.TextChoices):
    APPROVAL_LIMIT_CHANGED = "approval_limit_changed"
    EMERGENCY_LIMIT_CHANGED = "emergency_limit_changed"
    MEMBER_JOINED = "member_joined"
    MEMBER_ACCESS_CHANGED = "member_access_changed"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"
    CARD_ADDED = "card_added"
    CARD_REMOVED = "card_removed"


class ChangeLogEntry(BaseModel):
    """One change to a limit, a member's access or a card. It is never edited."""

    organisation = models.ForeignKey(
        "organisations.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=40, choices=ChangeKind)
    # For MEMBER_JOINED, the invite's sender. Null if it is unknown.
    actor = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, related_name="+", db_index=False
    )
    member = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, related_name="+", db_index=False
    )
    # ChangeLogEntrySerializer lists the keys. Account deletion does not erase it, so
    # it must hold no name or address.
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    access_paths = AccessPaths(organisation="organisation")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["organisation", "created_at", "id"], name="change_log_order"
            )
        ]


class CardSetup(BaseModel):
    """One opening of the card provider's form, whose result the server doesn't see."""

    organisation = models.ForeignKey(
        "organisations.Organisation", models.CASCADE, related_name="+"
    )
    created_by = models.ForeignKey(
        "accounts.User", models.CASCADE, related_name="+", db_index=False
    )
    existing_card_ids = ArrayField(models.CharField(max_length=255))
