import asyncio
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models, transaction

from core.thread_pool import run_coroutine

SEND_TIMEOUT_SECONDS = 1


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_devices_on_commit(*, user_id: UUID, origin_device_id: str | None) -> None:
    """Tells the user's other sockets to pull. A failure is logged and never fails the request."""

    async def send_event() -> None:
        event = {"type": "records.changed", "origin_device_id": origin_device_id}
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)

    def notify_devices() -> None:
        run_coroutine(send_event())

    transaction.on_commit(notify_devices, robust=True)


def notify_of_account_deletion(instance: models.Model, **kwargs: Any) -> None:
    """The pull that follows makes each open app refresh its token and get `account_deleted`."""
    notify_devices_on_commit(user_id=instance.pk, origin_device_id=None)
