import hashlib
import uuid
from datetime import timedelta
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.disk import is_disk_full
from apps.common.errors import ClientIdConflictError, InvalidFieldError, TooLargeError
from apps.common.queries import save_changes
from apps.files.images import convert_photo
from apps.files.models import Upload, UploadKind
from apps.files.selectors import get_unattached_uploads

MEGABYTE = 1024 * 1024
MAX_PHOTO_MEGABYTES = 15
MAX_DOCUMENT_MEGABYTES = 10
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)

# PDF readers look for the header and the end marker this far from each end.
PDF_MARKER_RANGE = 1024


def create_photo(
    *, user: User, file: File, client_id: UUID | None = None
) -> tuple[Upload, bool]:
    """Return the photo, and False if `client_id` had already created it."""
    _check_size(file, MAX_PHOTO_MEGABYTES)
    photo = convert_photo(file)
    with transaction.atomic():
        upload, is_new = _get_or_create_row(user, UploadKind.PHOTO, file, client_id)
        if is_new:
            file_name = f"photos/{upload.id}.jpg"
            thumbnail_name = f"thumbnails/{upload.id}.jpg"
            save_changes(upload, {"file": file_name, "thumbnail": thumbnail_name})
            _store_files({file_name: photo.full, thumbnail_name: photo.thumbnail})
    return upload, is_new


@transaction.atomic
def create_document(
    *, user: User, file: File, client_id: UUID | None = None
) -> tuple[Upload, bool]:
    """Return the PDF, and False if `client_id` had already created it."""
    _check_size(file, MAX_DOCUMENT_MEGABYTES)
    content = file.read()
    has_header = b"%PDF-" in content[:PDF_MARKER_RANGE]
    if not has_header or b"%%EOF" not in content[-PDF_MARKER_RANGE:]:
        raise InvalidFieldError(
            "file",
            _("We couldn't read this file. Choose a complete PDF."),
            code="invalid_document",
        )
    upload, is_new = _get_or_create_row(user, UploadKind.DOCUMENT, file, client_id)
    if is_new:
        file_name = f"documents/{upload.id}.pdf"
        save_changes(upload, {"file": file_name})
        _store_files({file_name: content})
    return upload, is_new


def remove_unattached_uploads() -> None:
    """Delete old uploads that nothing references.

    A queued request keeps its photos on the phone, and uploads them again when the
    server returns `upload_not_found`.
    """
    expired_uploads = get_unattached_uploads().filter(
        created_at__lt=timezone.now() - UNATTACHED_UPLOAD_LIFETIME
    )
    for upload_id in expired_uploads.values_list("id", flat=True):
        _remove_if_unattached(upload_id)


@transaction.atomic
def _remove_if_unattached(upload_id: UUID) -> None:
    # The lock blocks new references, so the check after it can't go stale.
    upload = Upload.objects.select_for_update().filter(id=upload_id).first()
    if upload is not None and get_unattached_uploads().contains(upload):
        upload.thumbnail.delete(save=False)
        upload.file.delete(save=False)
        upload.delete()


def build_file_too_large_error(max_megabytes: int) -> TooLargeError:
    return TooLargeError(
        "file_too_large",
        _("This file is over %(limit)s MB. Choose a smaller one.")
        % {"limit": max_megabytes},
    )


def _store_files(contents_by_name: dict[str, bytes]) -> None:
    """Store all of `contents_by_name`, or else delete what was written."""
    written_names = []
    for name, content in contents_by_name.items():
        try:
            written_names.append(default_storage.save(name, ContentFile(content)))
        except Exception as error:
            # Only a disk keeps part of a failed write.
            if is_disk_full(error):
                written_names.append(name)
            for written_name in written_names:
                default_storage.delete(written_name)
            raise


def _check_size(file: File, max_megabytes: int) -> None:
    if file.size > max_megabytes * MEGABYTE:
        raise build_file_too_large_error(max_megabytes)


def _get_or_create_row(
    user: User, kind: UploadKind, file: File, client_id: UUID | None
) -> tuple[Upload, bool]:
    content_hash = hashlib.sha256(file.open().read()).hexdigest()
    upload, is_new = Upload.objects.get_or_create(
        owner=user,
        client_id=client_id or uuid.uuid4(),
        defaults={"kind": kind, "content_hash": content_hash},
    )
    if (upload.kind, upload.content_hash) != (kind, content_hash):
        raise ClientIdConflictError(upload.id)
    return upload, is_new
