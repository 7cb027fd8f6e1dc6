from uuid import UUID

from apps.common.access import Ownership
from apps.common.sockets import SocketEvent, SocketEventType, publish_record_event


def broadcast_change(organisation_id: UUID) -> None:
    """Make open apps refetch the preferences and suggestions of `organisation_id`."""
    event = SocketEvent(SocketEventType.VENDOR_PREFERENCES_CHANGED)
    publish_record_event(Ownership(organisation_id), event)
