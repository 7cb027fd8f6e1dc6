from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import BooleanField, ExpressionWrapper, OuterRef, Q

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.roles import AccessLevel, Role
from apps.notifications.approvers import select_approvers
from apps.notifications.audiences import Audience, build_user_filter
from apps.notifications.models import MutedTopic, Notification


@dataclass(frozen=True)
class Recipient:
    id: UUID
    # Empty for a user without a verified address.
    email: str
    role: str
    # True for an office user, whose e-mail a dispatch address replaces.
    is_office_user: bool
    language: str
    muted_channels: Sequence[str]


def get_recipients(
    *, notification: Notification, audience: Audience, ownership: Ownership
) -> list[Recipient]:
    """Return a resolved `audience` with access to `ownership`, except the actor."""
    direct_filter = build_user_filter(audience, notification, ownership)
    candidate_filter = direct_filter
    if audience & Audience.APPROVERS:
        candidate_filter = direct_filter | Q(role=Role.APPROVER)
    muted_topics = MutedTopic.objects.filter(
        user=OuterRef("id"), topic=notification.topic
    )
    candidates = (
        User.objects.filter(candidate_filter)
        .annotate(
            is_direct_recipient=ExpressionWrapper(direct_filter, BooleanField()),
            muted_channels=ArraySubquery(muted_topics.values("channel")),
        )
        .list_with_access(ownership)
    )
    total = notification.job.amount if notification.job else None
    approvers = set(select_approvers(candidates, audience=audience, total=total))
    return [
        Recipient(
            id=user.id,
            email=user.verified_email,
            role=user.role,
            is_office_user=user.access_level == AccessLevel.OFFICE,
            language=user.language,
            muted_channels=user.muted_channels,
        )
        for user in candidates
        if (user.is_direct_recipient or user in approvers)
        and user.id != notification.actor_id
    ]
