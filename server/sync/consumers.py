import asyncio
import json
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import APIException

from accounts.authentication import DeviceAuthentication
from accounts.serializers import AccessTokenSerializer
from accounts.sessions import DEVICE_ID_CLAIM
from sync.notifications import get_group_name

UNAUTHENTICATED_CLOSE_CODE = 4401


class ChangeConsumer(AsyncWebsocketConsumer):
    """Sends `ready` after the first frame authenticates, then `changed` after each commit.

    The token is in a frame because URLs reach proxy logs. The socket closes when it expires.
    """

    device_id: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.device_id is not None:
            return
        authentication = DeviceAuthentication()
        try:
            frame = AccessTokenSerializer.parse(json.loads(text_data or ""))
            token = authentication.get_validated_token(frame["accessToken"].encode())
            user = await database_sync_to_async(authentication.get_user)(token)
        except (ValueError, RecursionError, APIException):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        self.device_id = token[DEVICE_ID_CLAIM]
        # Channels discards the groups in this attribute on disconnect.
        self.groups = [get_group_name(user.id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        self.schedule_close(token["exp"] - time.time())
        await self.send(json.dumps({"type": "ready"}))

    async def disconnect(self, code: int) -> None:
        self.cancel_close()

    async def records_changed(self, event: dict[str, Any]) -> None:
        if event["origin_device_id"] != self.device_id:
            await self.send(json.dumps({"type": "changed"}))

    def schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

        self.cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()
