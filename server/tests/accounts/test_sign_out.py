from typing import Any

from tests.support.api import SignedInDevice, get_error, post_json


def sign_out(refresh_token: str) -> Any:
    return post_json("/auth/sign-out", {"refreshToken": refresh_token})


def test_invalidates_both_tokens(device: SignedInDevice) -> None:
    sign_out(device.session.refresh_token)

    assert get_error(device.refresh()) == (401, "session_expired")
    assert get_error(device.client.get("/sync")) == (401, "not_authenticated")


def test_keeps_other_devices_signed_in(
    device: SignedInDevice, second_device: SignedInDevice
) -> None:
    sign_out(device.session.refresh_token)

    assert second_device.refresh().status_code == 200


def test_succeeds_without_a_session() -> None:
    assert sign_out("invalid").status_code == 204
