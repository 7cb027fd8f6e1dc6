"""A user sees a file through a record that holds it, or until then as its uploader."""

from collections.abc import Callable

from django.db.models import Exists, Model, OuterRef, Q

from apps.accounts.models import User
from apps.common.roles import Role
from apps.files.models import Upload
from apps.files.selectors import get_unattached_uploads
from apps.jobs.models import Appointment, Attachment, Invoice, Job, Quote
from apps.jobs.selectors import can_see_site_details
from apps.maintenance.models import ExternalService
from apps.messaging.models import Message
from apps.organisations.models import Equipment


def can_see_upload(*, user: User, upload: Upload) -> bool:
    if any(can_see(user, upload) for can_see in CHECKS_BY_MODEL.values()):
        return True
    return upload.owner_id == user.id and get_unattached_uploads().contains(upload)


def _can_see_job_attachment(user: User, upload: Upload) -> bool:
    jobs = Job.objects.restrict(user).filter(id=OuterRef("job"))
    visits = Appointment.objects.restrict(user).filter(id=OuterRef("appointment"))
    quotes = Quote.objects.restrict(user).filter(id=OuterRef("quote"))
    return upload.job_attachments.filter(
        Exists(jobs),
        Q(appointment=None) | Exists(visits),
        Q(quote=None) | Exists(quotes),
    ).exists()


def _can_see_message_photo(user: User, upload: Upload) -> bool:
    return Message.objects.restrict(user).filter(photo=upload).exists()


def _can_see_data_plate(user: User, upload: Upload) -> bool:
    if user.role != Role.VENDOR:
        return Equipment.objects.restrict(user).filter(data_plate_photo=upload).exists()
    jobs = Job.objects.restrict(user).filter(equipment__data_plate_photo=upload)
    return any(can_see_site_details(user=user, job=job) for job in jobs)


def _can_see_external_certificate(user: User, upload: Upload) -> bool:
    if user.role == Role.VENDOR:
        return False
    return ExternalService.objects.restrict(user).filter(certificates=upload).exists()


def _can_see_invoice_document(user: User, upload: Upload) -> bool:
    if user.is_technician:
        return False
    return Invoice.objects.restrict(user).filter(document=upload).exists()


# One check for each model that references Upload, the most often downloaded first.
CHECKS_BY_MODEL: dict[type[Model], Callable[[User, Upload], bool]] = {
    Attachment: _can_see_job_attachment,
    Message: _can_see_message_photo,
    Equipment: _can_see_data_plate,
    ExternalService: _can_see_external_certificate,
    Invoice: _can_see_invoice_document,
}
