from typing import Any

from django.db.models import Case, F, Q, QuerySet, Value, When

from apps.accounts.models import User
from apps.common.roles import Role
from apps.jobs.contacts import PLATFORM_NAME
from apps.jobs.enums import CURRENT_STATUSES
from apps.jobs.models import Job
from apps.messaging.models import Message
from apps.notifications.models import UnreadMessage
from apps.notifications.selectors import MAX_UNREAD_COUNT


def select_message_rows(messages: QuerySet[Message]) -> QuerySet[Message, Any]:
    return messages.values(
        "id",
        "job_id",
        "client_id",
        "author_id",
        "text",
        "photo_id",
        "created_at",
        author_name=F("author__name"),
        author_company=Case(
            When(author__role=Role.COORDINATOR, then=Value(PLATFORM_NAME)),
            When(author__role=Role.VENDOR, then="assignment__vendor__name"),
            default="job__organisation__name",
        ),
    )


def count_unread_messages(*, user: User, job: Job | None = None) -> int:
    """Count in `job`, or else in all current jobs, up to MAX_UNREAD_COUNT."""
    unread_messages = UnreadMessage.objects.restrict(user).filter(
        Q(job=job) if job else Q(job__status__in=CURRENT_STATUSES)
    )
    return unread_messages[:MAX_UNREAD_COUNT].count()
