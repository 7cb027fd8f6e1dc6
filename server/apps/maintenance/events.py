from apps.common.sockets import SocketEvent, SocketEventType, publish_record_event
from apps.organisations.models import Location


def broadcast_change(location: Location) -> None:
    """Make each open app with access to `location` refetch its maintenance data."""
    event = SocketEvent(SocketEventType.MAINTENANCE_CHANGED)
    publish_record_event(location.ownership, event)
