import socket
import time
from collections.abc import Iterator
from threading import Thread
from uuid import uuid4

import pytest
import time_machine
import uvicorn
from cryptography.hazmat.primitives import serialization
from pytest_django import Settings
from pytest_httpserver import HTTPServer

from accounts.providers import apple
from config import celery_app
from config.asgi import application
from tests.support.api import SignedInDevice
from tests.support.provider import CLIENT_SECRET_KEY, FakeProvider
from tests.support.records import build_favourite, build_quiz_session


@pytest.fixture(autouse=True)
def use_real_commits(transactional_db: None) -> None:
    """Locks, on_commit callbacks and other threads all depend on transactions that commit."""


@pytest.fixture(autouse=True)
def run_tasks_inline() -> None:
    celery_app.conf.task_always_eager = True


@pytest.fixture(autouse=True)
def unrelated_device(use_real_commits: None) -> SignedInDevice:
    """Another user, whose record keys are the ones that the tests use."""
    device = SignedInDevice.create("unrelated@example.com")
    device.push([build_favourite(1, updatedAt=999)], [build_quiz_session(1, sourceValue="C2")])
    return device


@pytest.fixture
def device() -> SignedInDevice:
    return SignedInDevice.create("anna@example.com")


@pytest.fixture
def second_device() -> SignedInDevice:
    return SignedInDevice.create("anna@example.com")


@pytest.fixture
def stop_clock() -> Iterator[None]:
    with time_machine.travel(time.time(), tick=False):
        yield


@pytest.fixture
def server_address(settings: Settings) -> Iterator[str]:
    """The host and port of the ASGI application, served by uvicorn on another thread."""
    settings.ALLOWED_HOSTS = [*settings.ALLOWED_HOSTS, "127.0.0.1"]
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def refusing_port() -> Iterator[int]:
    """A loopback port that this test holds and does not listen on."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def unresponsive_url(settings: Settings) -> Iterator[str]:
    """A loopback server that accepts connections and never answers."""
    settings.PROVIDER_TIMEOUT_SECONDS = 0.1
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"


@pytest.fixture
def provider(httpserver: HTTPServer, settings: Settings) -> FakeProvider:
    apple.get_key_client.cache_clear()
    # The query string gives each test its own entry in the HTTP cache.
    settings.GOOGLE_CERTIFICATES_URL = httpserver.url_for(f"/certs?{uuid4()}")
    settings.GOOGLE_CLIENT_IDS = ["web-client", "ios-client"]
    settings.APPLE_AUTH_URL = httpserver.url_for("/auth")
    settings.APPLE_BUNDLE_ID = "app.bundle"
    settings.APPLE_SERVICES_ID = "app.service"
    settings.APPLE_REDIRECT_URI = "https://example.com/apple"
    settings.APPLE_TEAM_ID = "TEAM"
    settings.APPLE_KEY_ID = "KEY"
    settings.APPLE_PRIVATE_KEY = CLIENT_SECRET_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
    return FakeProvider(httpserver)
