from typing import Any

import jwt
import pytest
from pytest_django import Settings

from tests.support.api import get_error
from tests.support.provider import (
    CLIENT_SECRET_KEY,
    UNKNOWN_KEY,
    FakeProvider,
    sign_apple_token,
    sign_in_with_apple,
)

pytestmark = pytest.mark.usefixtures("provider")


def test_both_audiences_sign_in_to_one_account() -> None:
    on_ios = sign_in_with_apple(sign_apple_token(aud="app.bundle"))
    on_android = sign_in_with_apple(sign_apple_token(aud="app.service"))

    assert on_ios.json()["userId"] == on_android.json()["userId"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "other-application"},
        {"iss": "https://issuer.example"},
        {"exp": 1000},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "raw-nonce"},
        {"key": UNKNOWN_KEY},
        {"algorithm": "RS512"},
        {"key": None, "algorithm": "none"},
    ],
)
def test_rejects_an_invalid_token(overrides: dict[str, Any]) -> None:
    assert get_error(sign_in_with_apple(sign_apple_token(**overrides))) == (400, "invalid_id_token")


def test_rejects_a_malformed_token() -> None:
    assert get_error(sign_in_with_apple("a.b.c")) == (400, "invalid_id_token")


def test_exchanges_the_authorization_code_with_a_signed_client_secret(
    provider: FakeProvider,
) -> None:
    sign_in_with_apple(sign_apple_token(aud="app.service"))

    [form] = provider.get_forms("/auth/token")
    claims = jwt.decode(
        form.pop("client_secret"),
        jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
    )
    assert (claims["iss"], claims["sub"]) == ("TEAM", "app.service")
    assert form == {
        "grant_type": "authorization_code",
        "code": "code-1",
        "client_id": "app.service",
        "redirect_uri": "https://example.com/apple",
    }


def test_rejects_a_used_authorization_code(provider: FakeProvider) -> None:
    provider.fail_next_request("/auth/token", 400, "invalid_grant")

    assert get_error(sign_in_with_apple(sign_apple_token())) == (400, "invalid_id_token")


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
def test_reports_a_failing_endpoint(provider: FakeProvider, path: str) -> None:
    provider.fail_next_request(path)

    assert get_error(sign_in_with_apple(sign_apple_token())) == (503, "provider_unavailable")


def test_times_out_on_an_unresponsive_provider(settings: Settings, unresponsive_url: str) -> None:
    settings.APPLE_AUTH_URL = unresponsive_url

    assert get_error(sign_in_with_apple(sign_apple_token())) == (503, "provider_unavailable")


def test_is_off_without_an_audience(settings: Settings) -> None:
    settings.APPLE_BUNDLE_ID = settings.APPLE_SERVICES_ID = ""

    assert get_error(sign_in_with_apple(sign_apple_token())) == (404, "provider_disabled")
