from collections.abc import Iterable
from http import HTTPStatus
from uuid import UUID

from django.db.models import Exists, ForeignObjectRel, OuterRef, Q, QuerySet
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ApiError
from apps.files.models import Upload, UploadKind


class UploadNotFoundError(ApiError):
    """Has its own code, on which the app's outbox uploads the file again."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__(
            "upload_not_found",
            _("An attached file is no longer available. Add it again."),
        )


def get_own_uploads(
    *,
    user: User,
    upload_ids: Iterable[UUID],
    kind: UploadKind | None = UploadKind.PHOTO,
    attached_ids: Iterable[UUID] = (),
) -> list[Upload]:
    """Return the user's uploads in the order of `upload_ids`, without repeats.

    A `kind` of None accepts every kind. `attached_ids` are the uploads that the
    edited object already holds, which may belong to another user.
    """
    unique_ids = list(dict.fromkeys(upload_ids))
    uploads = Upload.objects.filter(Q(owner=user) | Q(id__in=attached_ids))
    if kind is not None:
        uploads = uploads.filter(kind=kind)
    uploads_by_id = uploads.in_bulk(unique_ids)
    if len(uploads_by_id) < len(unique_ids):
        raise UploadNotFoundError
    return [uploads_by_id[upload_id] for upload_id in unique_ids]


def get_own_upload(
    *, user: User, upload_id: UUID, kind: UploadKind | None = UploadKind.PHOTO
) -> Upload:
    return get_own_uploads(user=user, upload_ids=[upload_id], kind=kind)[0]


def get_unattached_uploads() -> QuerySet[Upload]:
    """Return the uploads that no foreign key of any model references."""
    uploads = Upload.objects.all()
    # Hidden relations include `related_name="+"` and many-to-many join tables.
    for relation in Upload._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel) and not relation.many_to_many:
            references = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("pk")}
            )
            uploads = uploads.filter(~Exists(references))
    return uploads
