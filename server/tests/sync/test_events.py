import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import pytest
import requests
import time_machine
from django.db import transaction
from pytest_django import Settings
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from config.settings.backends import build_channel_layers
from tests.support.api import SignedInDevice
from tests.support.records import build_favourite

RECEIVE_TIMEOUT_SECONDS = 30
SILENCE_SECONDS = 0.3


@pytest.fixture
def events_url(server_address: str) -> str:
    return f"ws://{server_address}/sync/events"


def receive_json(connection: ClientConnection) -> Any:
    return json.loads(connection.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(connection: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosed):
        connection.recv(RECEIVE_TIMEOUT_SECONDS)
    return connection.close_code


@contextmanager
def subscribe(events_url: str, device: SignedInDevice) -> Iterator[ClientConnection]:
    with connect(events_url, proxy=None) as connection:
        connection.send(json.dumps({"accessToken": device.session.access_token}))
        assert receive_json(connection) == {"type": "ready"}
        yield connection


def test_a_change_travels_through_redis_to_an_open_socket(
    server_address: str, events_url: str, device: SignedInDevice, second_device: SignedInDevice
) -> None:
    with subscribe(events_url, second_device) as connection:
        requests.post(
            f"http://{server_address}/sync",
            json={"favourites": [build_favourite(1)], "quizSessions": []},
            headers={"Authorization": f"Bearer {device.session.access_token}"},
            timeout=RECEIVE_TIMEOUT_SECONDS,
        )

        assert receive_json(connection) == {"type": "changed"}
        assert second_device.pull()["favourites"] == [build_favourite(1)]


def test_signals_neither_the_origin_nor_another_user(
    events_url: str, device: SignedInDevice, unrelated_device: SignedInDevice
) -> None:
    with subscribe(events_url, device) as origin, subscribe(events_url, unrelated_device) as other:
        device.push([build_favourite(1)])

        for connection in (origin, other):
            with pytest.raises(TimeoutError):
                connection.recv(SILENCE_SECONDS)


def test_signals_an_account_deletion(
    events_url: str, device: SignedInDevice, second_device: SignedInDevice
) -> None:
    with subscribe(events_url, second_device) as connection:
        device.client.delete("/account")

        assert receive_json(connection) == {"type": "changed"}


@pytest.mark.parametrize("frame", ['{"accessToken": "invalid"}', "{}", "[]", "null", "x", b"\x00"])
def test_closes_on_an_invalid_first_frame(events_url: str, frame: str | bytes) -> None:
    with connect(events_url, proxy=None) as connection:
        connection.send(frame)

        assert receive_close_code(connection) == 4401


def test_closes_without_a_first_frame(events_url: str, settings: Settings) -> None:
    settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0.05

    with connect(events_url, proxy=None) as connection:
        assert receive_close_code(connection) == 4401


def test_closes_when_the_access_token_expires(events_url: str, stop_clock: None) -> None:
    device = SignedInDevice.create("anna@example.com")

    with (
        time_machine.travel(int(time.time()) + 15 * 60 - 0.1, tick=False),
        subscribe(events_url, device) as connection,
    ):
        assert receive_close_code(connection) == 4401


def test_sync_works_while_redis_is_unreachable(
    device: SignedInDevice, settings: Settings, refusing_port: int
) -> None:
    settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{refusing_port}")

    assert device.push([build_favourite(1)]).status_code == 200
    assert device.pull()["favourites"] == [build_favourite(1)]


def test_signals_only_after_the_commit(
    events_url: str, device: SignedInDevice, second_device: SignedInDevice
) -> None:
    with subscribe(events_url, second_device) as connection, transaction.atomic():
        device.push([build_favourite(1)])

        with pytest.raises(TimeoutError):
            connection.recv(SILENCE_SECONDS)
