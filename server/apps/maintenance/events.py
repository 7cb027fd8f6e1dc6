from apps.common.sockets import (
    COORDINATORS_GROUP,
    SocketEvent,
    SocketEventType,
    get_company_group,
    publish_events,
)
from apps.organisations.models import Location


def broadcast_change(location: Location) -> None:
    """Have the open apps of the restaurant and the coordinators refetch."""
    event = SocketEvent(SocketEventType.MAINTENANCE_CHANGED)
    groups = (get_company_group(location.organisation_id), COORDINATORS_GROUP)
    publish_events([(group, event) for group in groups])
