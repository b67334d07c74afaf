from typing import Any

from rest_framework.test import APIClient

from accounts.models import Device, User
from sync.models import Favourite, QuizSession
from tests.support.api import SignedInDevice, get_error
from tests.support.provider import FakeProvider, sign_apple_token, sign_in_with_apple
from tests.support.records import build_favourite, build_quiz_session


def delete_apple_account() -> Any:
    access_token = sign_in_with_apple(sign_apple_token()).json()["accessToken"]
    return APIClient().delete("/account", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def test_deletes_only_the_rows_of_the_user(
    device: SignedInDevice, unrelated_device: SignedInDevice
) -> None:
    device.push([build_favourite(1)], [build_quiz_session(1)])

    assert device.client.delete("/account").status_code == 204

    for model in (Device, Favourite, QuizSession):
        owner_ids = [str(row.user_id) for row in model.objects.all()]
        assert owner_ids == [unrelated_device.session.user_id]
    assert User.objects.count() == 1


def test_other_devices_learn_of_it_from_the_refresh(
    device: SignedInDevice, second_device: SignedInDevice
) -> None:
    device.client.delete("/account")

    assert get_error(second_device.client.get("/sync")) == (401, "not_authenticated")
    assert get_error(second_device.refresh()) == (401, "account_deleted")


def test_requires_authentication() -> None:
    assert get_error(APIClient().delete("/account")) == (401, "not_authenticated")


def test_revokes_the_apple_token_with_retries(provider: FakeProvider) -> None:
    provider.fail_next_request("/auth/revoke")

    delete_apple_account()

    revocations = [
        (form["client_id"], form["token"]) for form in provider.get_forms("/auth/revoke")
    ]
    assert revocations == [("app.bundle", "apple-refresh")] * 2


def test_succeeds_when_every_revocation_fails(provider: FakeProvider) -> None:
    for _ in range(13):
        provider.fail_next_request("/auth/revoke")

    assert delete_apple_account().status_code == 204
    assert not User.objects.filter(provider="apple").exists()
