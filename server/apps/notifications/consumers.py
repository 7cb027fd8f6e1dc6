from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import Session
from apps.accounts.tokens import get_session
from apps.common.errors import UnauthenticatedError
from apps.common.sockets import (
    SocketEvent,
    SocketEventType,
    get_user_group,
    render_event,
)

SUBPROTOCOL = "bearer"
UNAUTHENTICATED_CLOSE_CODE = 4401


class EventConsumer(AsyncWebsocketConsumer):
    """Takes the access token as its second subprotocol, which stays out of logs."""

    async def connect(self) -> None:
        session = await self._find_session()
        if session is None:
            await self.close()
            return
        self.session_id = session.id
        # Bounds a socket whose `check_session` message was lost in a Redis outage.
        self.expires_at = timezone.now() + AccessToken.lifetime
        user = session.user
        # The base class discards `groups` on disconnect.
        self.groups = [get_user_group(user.id), *user.access_scope.get_socket_groups()]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.accept(SUBPROTOCOL)
        # A session that ended before `group_add` published to an empty group.
        await self.check_session({})

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None
    ) -> None:
        """Reply to a `text_data` heartbeat. React Native has no protocol-level ping."""
        await self.send_event({"text": render_event(SocketEvent(SocketEventType.PONG))})

    async def send_event(self, message: dict[str, Any]) -> None:
        if timezone.now() < self.expires_at:
            await self.send(message["text"])
        else:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def check_session(self, message: dict[str, Any]) -> None:
        sessions = Session.objects.filter(id=self.session_id)
        if not await database_sync_to_async(sessions.exists)():
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _find_session(self) -> Session | None:
        subprotocols = list(self.scope["subprotocols"])
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            return None
        try:
            return await database_sync_to_async(get_session)(
                subprotocols[1], AccessToken
            )
        except UnauthenticatedError:
            return None
