import time
from collections import Counter
from uuid import UUID

import pytest
import time_machine

from accounts.models import EmailCode
from tests.support.api import get_error, get_other_code, request_code, run_concurrently, verify_code

ADDRESS = "anna@example.com"

pytestmark = pytest.mark.usefixtures("stop_clock")


def sign_in_by_email(address: str) -> str:
    return str(verify_code(address, request_code(address)).json()["userId"])


def test_returns_a_uuid_and_both_tokens() -> None:
    body = verify_code(ADDRESS, request_code(ADDRESS)).json()

    assert body.keys() == {"userId", "accessToken", "refreshToken", "email"}
    assert UUID(body["userId"]).version == 4


def test_ignores_a_stale_bearer_token() -> None:
    code = request_code(ADDRESS, HTTP_AUTHORIZATION="Bearer stale")

    assert verify_code(ADDRESS, code, HTTP_AUTHORIZATION="Bearer stale").status_code == 200


def test_spellings_of_one_address_share_an_account() -> None:
    assert sign_in_by_email(" Anna@Müller.example") == sign_in_by_email(
        "anna@xn--mller-kva.example"
    )


@pytest.mark.parametrize(
    ("first", "second"),
    [("anna@müller.example", "anna@muller.example"), ("a@straße.example", "a@strasse.example")],
)
def test_similar_domains_have_separate_accounts(first: str, second: str) -> None:
    assert sign_in_by_email(first) != sign_in_by_email(second)


def test_the_address_column_compares_bytes() -> None:
    request_code("anna@muller.example")

    assert not EmailCode.objects.filter(address="anna@müller.example").exists()


def test_a_code_is_valid_only_for_its_address() -> None:
    assert get_error(verify_code("ben@example.com", request_code(ADDRESS))) == (400, "code_expired")


def test_a_code_is_single_use_even_concurrently() -> None:
    code = request_code(ADDRESS)

    statuses = run_concurrently([lambda: verify_code(ADDRESS, code).status_code] * 5)

    assert statuses.count(200) == 1
    assert get_error(verify_code(ADDRESS, code)) == (400, "code_expired")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (601, 400)])
def test_a_code_lasts_ten_minutes(elapsed_seconds: int, expected_status: int) -> None:
    code = request_code(ADDRESS)

    with time_machine.travel(time.time() + elapsed_seconds, tick=False):
        assert verify_code(ADDRESS, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_a_code_has_five_attempts(failure_count: int, expected_status: int) -> None:
    code = request_code(ADDRESS)
    for _ in range(failure_count):
        assert get_error(verify_code(ADDRESS, get_other_code(code))) == (400, "code_incorrect")

    assert verify_code(ADDRESS, code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_all() -> None:
    guess = get_other_code(request_code(ADDRESS))

    error_codes = run_concurrently([lambda: verify_code(ADDRESS, guess).json()["code"]] * 20)

    assert Counter(error_codes) == {"code_incorrect": 5, "too_many_attempts": 15}


def test_a_new_code_has_new_attempts() -> None:
    guess = get_other_code(request_code(ADDRESS))
    for _ in range(5):
        verify_code(ADDRESS, guess)

    assert verify_code(ADDRESS, request_code(ADDRESS)).status_code == 200


def test_limits_failures_per_address_across_ip_addresses() -> None:
    guess = get_other_code(request_code(ADDRESS))
    for index in range(25):
        verify_code(ADDRESS, guess, REMOTE_ADDR=f"192.0.2.{index}")

    assert get_error(verify_code(ADDRESS, request_code(ADDRESS))) == (429, "rate_limited")


def test_limits_failures_per_ip_across_addresses() -> None:
    for index in range(100):
        verify_code(f"user{index}@example.com", "000000")

    assert get_error(verify_code(ADDRESS, request_code(ADDRESS))) == (429, "rate_limited")


def test_a_success_does_not_count_as_a_failure() -> None:
    for index in range(99):
        verify_code(f"user{index}@example.com", "000000")
    sign_in_by_email(ADDRESS)

    assert verify_code(ADDRESS, request_code(ADDRESS)).status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "١٢٣٤٥٦"])
def test_rejects_a_malformed_code(code: str) -> None:
    assert get_error(verify_code(ADDRESS, code)) == (400, "invalid_request")
