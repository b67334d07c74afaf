from typing import Any

from django.urls import path

from sync.consumers import ChangeConsumer

websocket_urlpatterns: list[Any] = [
    path("sync/events", ChangeConsumer.as_asgi()),  # type: ignore[arg-type]
]
