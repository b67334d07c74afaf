import time
from typing import Any

import pytest
import time_machine
from django.core import mail
from pytest_django import Settings

from accounts.email_codes import compute_code_hmac
from accounts.models import EmailCode
from tests.support.api import find_code, get_error, post_json, request_code

LANGUAGES = "en de fr es ar tr hi uk pl ro it pt ru zh fa ja uz"

# A stopped clock keeps each test inside one rate-limit window.
pytestmark = pytest.mark.usefixtures("stop_clock")


def request_mail(address: str, language: str = "en", **request_meta: Any) -> Any:
    return post_json(
        "/auth/email/request", {"email": address, "language": language}, **request_meta
    )


def test_stores_only_the_hmac_of_the_code() -> None:
    code = request_code("anna@example.com")

    stored_code = EmailCode.objects.get()
    assert stored_code.code_hmac == compute_code_hmac("anna@example.com", code)
    assert code not in EmailCode.objects.values_list().get()


def test_answers_identically_for_known_and_unknown_addresses() -> None:
    known, unknown = request_mail("unrelated@example.com"), request_mail("new@example.com")

    assert (known.status_code, known.content) == (204, b"")
    assert (unknown.status_code, unknown.content, unknown.headers) == (204, b"", known.headers)


def test_mails_the_normalized_address() -> None:
    request_mail("  Anna@MÜLLER.example ")

    assert mail.outbox[0].to == ["anna@xn--mller-kva.example"]
    assert EmailCode.objects.get().address == "anna@xn--mller-kva.example"


@pytest.mark.parametrize(
    "address",
    [
        "anna",
        "anna@",
        "@example.com",
        "anna@example..com",
        "änna@example.com",
        '"anna"@example.com',
        "anna@example.com\nbcc: ben@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_rejects_an_invalid_address(address: str) -> None:
    assert get_error(request_mail(address)) == (400, "invalid_email")
    assert mail.outbox == []


def test_has_a_distinct_mail_with_the_code_in_each_language() -> None:
    for language in LANGUAGES.split():
        request_mail(f"{language}@example.com", language)

    instructions = {str(message.body).splitlines()[0] for message in mail.outbox}
    assert len(instructions) == 17
    assert all(find_code(str(sent.subject)) == find_code(str(sent.body)) for sent in mail.outbox)


@pytest.mark.parametrize(
    ("language", "expected_prefix"), [("de", "Dein Wortfarbe-Code"), ("xx", "Your Wortfarbe code")]
)
def test_writes_in_the_requested_language_or_english(language: str, expected_prefix: str) -> None:
    request_mail("anna@example.com", language)

    assert str(mail.outbox[0].subject).startswith(expected_prefix)


def test_limits_requests_per_address_until_the_window_ends() -> None:
    for index in range(5):
        request_code("anna@example.com", REMOTE_ADDR=f"192.0.2.{index}")

    response = request_mail("ANNA@example.com", REMOTE_ADDR="192.0.2.99")

    assert get_error(response) == (429, "rate_limited")
    with time_machine.travel(time.time() + response.json()["retryAfterSeconds"]):
        assert request_mail("anna@example.com").status_code == 204


def test_limits_requests_per_ip_and_ignores_an_untrusted_forwarded_header() -> None:
    for index in range(60):
        request_code(f"user{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")

    response = request_mail("anna@example.com", HTTP_X_FORWARDED_FOR="192.0.2.99")

    assert get_error(response) == (429, "rate_limited")


def test_trusts_the_forwarded_header_only_for_the_configured_proxy_count(
    settings: Settings,
) -> None:
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    for index in range(60):
        request_code(f"user{index}@example.com", HTTP_X_FORWARDED_FOR=f"10.0.0.{index}, 192.0.2.1")

    same_client = request_mail("anna@example.com", HTTP_X_FORWARDED_FOR="10.0.0.99, 192.0.2.1")
    other_client = request_mail("anna@example.com", HTTP_X_FORWARDED_FOR="192.0.2.2")

    assert (same_client.status_code, other_client.status_code) == (429, 204)


def test_counts_an_ipv6_network_as_one_client() -> None:
    for index in range(60):
        request_code(f"user{index}@example.com", REMOTE_ADDR=f"2001:db8::{index}")

    assert request_mail("anna@example.com", REMOTE_ADDR="2001:db8::ffff").status_code == 429
