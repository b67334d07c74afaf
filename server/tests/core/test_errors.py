from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection
from kombu.exceptions import OperationalError as BrokerError
from rest_framework.test import APIClient

from accounts.tasks import send_code_mail
from tests.support.api import SignedInDevice, get_error, post_json


def test_health_is_public() -> None:
    assert APIClient().get("/health").json() == {"healthy": True}


def test_health_reports_a_database_failure() -> None:
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        assert get_error(APIClient().get("/health")) == (503, "service_unavailable")


def test_an_unknown_path_has_the_error_format() -> None:
    assert get_error(APIClient().get("/unknown")) == (404, "not_found")


def test_an_unsupported_method_has_the_error_format() -> None:
    assert get_error(APIClient().get("/auth/refresh")) == (405, "invalid_request")


def test_an_unexpected_exception_reveals_no_detail(device: SignedInDevice) -> None:
    client = device.client
    client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=RuntimeError("detail"))):
        response = client.get("/sync")

    assert get_error(response) == (500, "server_error")
    assert b"detail" not in response.content


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"null", b"\xff", b"[" * 100_000], ids=lambda body: str(body[:4])
)
def test_a_malformed_body_is_an_invalid_request(body: bytes) -> None:
    response = APIClient().post("/auth/refresh", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_an_unreachable_broker_is_reported(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(send_code_mail, "apply_async", Mock(side_effect=BrokerError))

    response = post_json("/auth/email/request", {"email": "anna@example.com"})

    assert get_error(response) == (503, "service_unavailable")
