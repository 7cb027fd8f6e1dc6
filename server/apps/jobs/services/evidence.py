"""What a quote carries besides its lines."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.files.models import Upload
from apps.files.selectors import get_own_uploads
from apps.jobs.models import Job, Quote


@dataclass(frozen=True)
class Evidence:
    diagnosis: str = ""
    photos: Sequence[Upload] = ()
    guarantee_days: int | None = None

    def matches_quote(self, quote: Quote) -> bool:
        # A restarted app uploads the same photos under new IDs, so they are counted.
        return (
            self.diagnosis == quote.diagnosis
            and len(self.photos) == quote.photo_count
            and self.guarantee_days == quote.guarantee_days
        )


NO_EVIDENCE = Evidence()


def get_quote_photos(user: User, job: Job, photo_ids: Sequence[UUID]) -> list[Upload]:
    """Return uploads of `user`, or of the current assignment's quotes and visits."""
    attachments = job.attachments.filter(
        Q(quote__assignment=job.assignment) | Q(appointment__assignment=job.assignment)
    )
    return get_own_uploads(
        user=user,
        upload_ids=photo_ids,
        attached_ids=attachments.values_list("upload_id", flat=True),
    )
