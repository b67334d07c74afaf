import time

import pytest
import time_machine

from accounts.tasks import purge_expired_credentials
from tests.support.api import SignedInDevice, get_error, post_json

DAY_SECONDS = 24 * 60 * 60


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (16, 401)])
def test_an_access_token_lasts_15_minutes(
    device: SignedInDevice, elapsed_minutes: int, expected_status: int
) -> None:
    with time_machine.travel(time.time() + elapsed_minutes * 60):
        assert device.client.get("/sync").status_code == expected_status


def test_a_refresh_token_expires_after_180_days(device: SignedInDevice) -> None:
    with time_machine.travel(time.time() + 181 * DAY_SECONDS):
        assert get_error(device.refresh()) == (401, "session_expired")


def test_using_a_refresh_token_renews_it_and_its_device(device: SignedInDevice) -> None:
    with time_machine.travel(time.time() + 179 * DAY_SECONDS):
        renewed_token = device.refresh().json()["refreshToken"]

    with time_machine.travel(time.time() + 358 * DAY_SECONDS):
        purge_expired_credentials()
        response = post_json("/auth/refresh", {"refreshToken": renewed_token})

    assert response.json()["userId"] == device.session.user_id


def test_succeeds_again_after_a_lost_response(device: SignedInDevice) -> None:
    device.refresh()

    assert device.refresh().status_code == 200


def test_rejects_an_access_token(device: SignedInDevice) -> None:
    response = post_json("/auth/refresh", {"refreshToken": device.session.access_token})

    assert get_error(response) == (401, "session_expired")


def test_a_refresh_token_is_not_a_bearer_token(device: SignedInDevice) -> None:
    authorization = f"Bearer {device.session.refresh_token}"

    assert post_json("/sync", {}, HTTP_AUTHORIZATION=authorization).status_code == 401
