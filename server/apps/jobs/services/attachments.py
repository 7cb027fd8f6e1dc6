from collections.abc import Sequence

from apps.files.models import Upload
from apps.jobs.enums import AttachmentPurpose
from apps.jobs.models import Appointment, Attachment, Job, Quote


def attach_uploads(
    job: Job,
    uploads: Sequence[Upload],
    purpose: AttachmentPurpose,
    appointment: Appointment | None = None,
    quote: Quote | None = None,
) -> None:
    Attachment.objects.bulk_create(
        Attachment(
            job=job,
            appointment=appointment,
            quote=quote,
            upload=upload,
            purpose=purpose,
            position=position,
        )
        for position, upload in enumerate(uploads)
    )
