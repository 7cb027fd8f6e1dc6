from typing import TYPE_CHECKING, Any

from apps.change_log.models import ChangeKind, ChangeLogEntry

if TYPE_CHECKING:
    from apps.accounts.models import User


def log_change(
    *, kind: ChangeKind, actor: "User", member: "User | None" = None, **details: Any
) -> None:
    """Add an entry for the organisation of `actor`. Other teams have no log."""
    if actor.organisation_id:
        ChangeLogEntry.objects.create(
            organisation_id=actor.organisation_id,
            kind=kind,
            actor=actor,
            member=member,
            details=details,
        )
