import json
import time
from collections.abc import Iterator
from typing import Any
from urllib.parse import parse_qs, urlsplit

import boto3
import pytest
import time_machine
from moto import mock_aws
from pytest_django import Settings

from exports import tasks
from exports.models import Export
from tests.support.api import SignedInDevice, get_error
from tests.support.production import load_production_settings
from tests.support.records import build_favourite, build_quiz_session


@pytest.fixture(autouse=True)
def bucket(settings: Settings) -> Iterator[Any]:
    """The production storage settings, against moto's in-process S3."""
    with mock_aws():
        settings.STORAGES = load_production_settings()["STORAGES"]
        yield boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="exports")


def request_export(device: SignedInDevice) -> str:
    response = device.client.post("/account/exports")
    assert response.status_code == 202
    return f"/account/exports/{response.json()['id']}"


def test_writes_the_data_of_the_user(device: SignedInDevice, bucket: Any) -> None:
    device.push([build_favourite(2)], [build_quiz_session(2)])

    request_export(device)

    [stored_object] = bucket.objects.all()
    content = json.load(stored_object.get()["Body"])
    assert content["account"]["subject"] == "anna@example.com"
    assert content["favourites"] == [build_favourite(2)]
    assert content["quizSessions"] == [build_quiz_session(2)]


def test_returns_a_signed_link_that_lasts_15_minutes(device: SignedInDevice) -> None:
    export = device.client.get(request_export(device)).json()

    query = parse_qs(urlsplit(export["url"]).query)
    assert (export["status"], query["X-Amz-Expires"]) == ("ready", ["900"])
    assert "X-Amz-Signature" in query


def test_has_no_link_while_pending(device: SignedInDevice) -> None:
    export = device.client.post("/account/exports").json()

    assert (export["status"], export["url"]) == ("pending", None)


def test_is_hidden_from_other_users(
    device: SignedInDevice, unrelated_device: SignedInDevice
) -> None:
    assert get_error(unrelated_device.client.get(request_export(device))) == (404, "not_found")


@pytest.mark.usefixtures("stop_clock")
def test_limits_the_request_count(device: SignedInDevice) -> None:
    for _ in range(5):
        request_export(device)

    assert get_error(device.client.post("/account/exports")) == (429, "rate_limited")


def test_is_deleted_with_the_account(
    device: SignedInDevice, unrelated_device: SignedInDevice, bucket: Any
) -> None:
    request_export(device)
    request_export(unrelated_device)

    device.client.delete("/account")

    remaining_export = Export.objects.get()
    assert str(remaining_export.user_id) == unrelated_device.session.user_id
    assert [item.key for item in bucket.objects.all()] == [remaining_export.file_name]


def test_leaves_no_file_if_the_account_is_deleted_during_the_build(
    device: SignedInDevice, bucket: Any, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(
        tasks, "collect_user_data", lambda user: device.client.delete("/account").status_code
    )

    request_export(device)

    assert list(bucket.objects.all()) == []


def test_is_purged_after_a_day(device: SignedInDevice, bucket: Any) -> None:
    request_export(device)

    with time_machine.travel(time.time() + 25 * 60 * 60):
        tasks.purge_exports()

    assert (list(bucket.objects.all()), Export.objects.count()) == ([], 0)
