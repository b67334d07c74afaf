import time
from typing import Any

import pytest
from pytest_django import Settings

from tests.support.api import SignedInDevice, get_error
from tests.support.provider import (
    UNKNOWN_KEY,
    FakeProvider,
    sign_apple_token,
    sign_google_token,
    sign_in_with_apple,
    sign_in_with_google,
)

pytestmark = pytest.mark.usefixtures("provider")


def get_user_id(**claims: Any) -> str:
    return str(sign_in_with_google(sign_google_token(**claims)).json()["userId"])


def test_a_subject_has_one_account_for_all_client_ids() -> None:
    assert get_user_id(aud="web-client") == get_user_id(aud="ios-client")


@pytest.mark.parametrize("other_subject", ["ANNA", "änna"])
def test_subjects_are_compared_as_bytes(other_subject: str) -> None:
    assert get_user_id(sub="anna") != get_user_id(sub=other_subject)


def test_does_not_link_accounts_by_email_address(device: SignedInDevice) -> None:
    assert get_user_id(sub="anna@example.com", email="anna@example.com") != device.session.user_id


def test_the_same_subject_at_apple_is_another_account() -> None:
    assert get_user_id() != sign_in_with_apple(sign_apple_token()).json()["userId"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "other-application"},
        {"iss": "https://issuer.example"},
        {"exp": 1000},
        {"sub": None},
        {"key": UNKNOWN_KEY},
    ],
)
def test_rejects_an_invalid_token(overrides: dict[str, Any]) -> None:
    response = sign_in_with_google(sign_google_token(**overrides))

    assert get_error(response) == (400, "invalid_id_token")


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "e30.e30.e30", "ä.ö.ü"])
def test_rejects_a_malformed_token(id_token: str) -> None:
    assert get_error(sign_in_with_google(id_token)) == (400, "invalid_id_token")


def test_allows_clock_skew() -> None:
    assert sign_in_with_google(sign_google_token(iat=int(time.time()) + 45)).status_code == 200


def test_is_off_without_an_audience(settings: Settings) -> None:
    settings.GOOGLE_CLIENT_IDS = []

    assert get_error(sign_in_with_google(sign_google_token())) == (404, "provider_disabled")


def test_caches_the_certificates(provider: FakeProvider) -> None:
    get_user_id()
    get_user_id()

    assert len(provider.server.log) == 1


def test_reports_a_failing_certificate_endpoint(provider: FakeProvider) -> None:
    provider.fail_next_request("/certs")

    assert get_error(sign_in_with_google(sign_google_token())) == (503, "provider_unavailable")


def test_times_out_on_an_unresponsive_provider(settings: Settings, unresponsive_url: str) -> None:
    settings.GOOGLE_CERTIFICATES_URL = unresponsive_url

    assert get_error(sign_in_with_google(sign_google_token())) == (503, "provider_unavailable")
