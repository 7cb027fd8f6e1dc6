from apps.common.roles import RESTAURANT_ROLES, Role
from apps.jobs.enums import JobEventKind


def can_read_note(*, role: str, event_kind: str) -> bool:
    """Return whether `role` may read the note of an event of `event_kind`.

    It applies to the timeline, to notifications and to a note's copies on other rows.
    """
    match event_kind:
        case JobEventKind.ASSIGNMENT_REJECTED | JobEventKind.VENDOR_UNASSIGNED:
            return role not in RESTAURANT_ROLES
        case JobEventKind.INVOICE_APPROVED:
            return role != Role.VENDOR
        case _:
            return True
