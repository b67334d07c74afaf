import json
import time
from typing import Any

import pytest
import time_machine

from sync.models import Favourite, QuizSession
from tests.support.api import SignedInDevice, get_error, post_json
from tests.support.records import build_favourite, build_quiz_session, build_quiz_tombstone

ANSWER = {"entryId": 7, "chosen": "m", "correct": True, "at": 150}


def test_requires_authentication() -> None:
    assert get_error(post_json("/sync", {})) == (401, "not_authenticated")


@pytest.mark.parametrize("push_order", [1, -1])
@pytest.mark.parametrize(
    ("loser", "winner"),
    [
        (build_favourite(1), build_favourite(1, updatedAt=101, deleted=True)),
        (build_favourite(1, deleted=True), build_favourite(1, updatedAt=101)),
        (build_favourite(1, deleted=True), build_favourite(1)),
        (build_favourite(1, addedAt=1), build_favourite(1, addedAt=2)),
    ],
)
def test_the_last_write_wins_and_the_star_wins_a_tie(
    device: SignedInDevice, loser: dict[str, Any], winner: dict[str, Any], push_order: int
) -> None:
    for favourite in [loser, winner][::push_order]:
        device.push([favourite])

    assert device.pull()["favourites"] == [winner]


def test_resolves_duplicates_within_a_request(device: SignedInDevice) -> None:
    device.push([build_favourite(1, updatedAt=300), build_favourite(1, updatedAt=200)])

    assert device.pull()["favourites"] == [build_favourite(1, updatedAt=300)]


def test_does_not_rewrite_an_updated_at_in_the_future(device: SignedInDevice) -> None:
    device.push([build_favourite(1, updatedAt=9_000_000_000_000)])

    assert device.pull()["favourites"][0]["updatedAt"] == 9_000_000_000_000


def test_gives_each_record_its_own_change_time(device: SignedInDevice) -> None:
    with time_machine.travel(1000.0, tick=False):
        SignedInDevice.create("anna@example.com").push(
            [build_favourite(1), build_favourite(2)], [build_quiz_session(1)]
        )

    user_id = device.session.user_id
    records: list[Any] = [
        *Favourite.objects.filter(user_id=user_id),
        *QuizSession.objects.filter(user_id=user_id),
    ]
    assert [record.change_ms for record in records] == [1_000_000, 1_000_001, 1_000_002]


def test_a_server_clock_that_steps_back_hides_no_change(device: SignedInDevice) -> None:
    with time_machine.travel(time.time() + 600):
        device.push([build_favourite(1)])
    cursor = device.pull()["nextSince"]

    device.push([build_favourite(2)])

    assert device.pull(cursor)["favourites"] == [build_favourite(2)]


def test_a_retry_changes_nothing(device: SignedInDevice) -> None:
    device.push([build_favourite(1)], [build_quiz_session(1)])
    cursor = device.pull()["nextSince"]

    device.push([build_favourite(1)], [build_quiz_session(1)])

    assert device.pull()["nextSince"] == cursor


def test_a_quiz_session_is_immutable(device: SignedInDevice) -> None:
    device.push(quiz_sessions=[build_quiz_session(1)])
    device.push(quiz_sessions=[build_quiz_session(1, answers=[])])

    assert device.pull()["quizSessions"] == [build_quiz_session(1)]


@pytest.mark.parametrize("push_order", [1, -1])
def test_a_quiz_tombstone_is_final(device: SignedInDevice, push_order: int) -> None:
    for quiz_session in [build_quiz_session(1), build_quiz_tombstone(1)][::push_order]:
        device.push(quiz_sessions=[quiz_session])

    assert device.pull()["quizSessions"] == [build_quiz_tombstone(1)]


def test_cannot_change_the_records_of_another_user(
    device: SignedInDevice, unrelated_device: SignedInDevice
) -> None:
    other_user = {"user": unrelated_device.session.user_id}

    device.push(
        [build_favourite(1, updatedAt=5000, deleted=True, **other_user)],
        [{**build_quiz_tombstone(1), **other_user}],
    )

    page = unrelated_device.pull()
    assert page["favourites"] == [build_favourite(1, updatedAt=999)]
    assert page["quizSessions"] == [build_quiz_session(1, sourceValue="C2")]


@pytest.mark.parametrize(
    "invalid_record",
    [
        None,
        "text",
        {},
        build_favourite(0),
        build_favourite(1_000_000),
        build_favourite(1, updatedAt=-1),
        build_favourite(1, updatedAt=2**63),
        build_favourite(1, deleted="perhaps"),
    ],
)
def test_rejects_an_invalid_favourite_by_itself(
    device: SignedInDevice, invalid_record: object
) -> None:
    response = device.push([build_favourite(999_999), invalid_record])

    assert [rejection["index"] for rejection in response.json()["rejectedFavourites"]] == [1]
    assert device.pull()["favourites"] == [build_favourite(999_999)]


@pytest.mark.parametrize(
    "invalid_record",
    [
        {"id": "not-a-uuid", "content": None},
        {"id": build_quiz_session(2)["id"]},
        build_quiz_session(2, status="active"),
        build_quiz_session(2, source="unknown"),
        build_quiz_session(2, sourceValue="x" * 65),
        build_quiz_session(2, endedAt=None),
        build_quiz_session(2, length=1, answers=[ANSWER] * 2),
        build_quiz_session(2, length=51, answers=[ANSWER] * 51),
        build_quiz_session(2, answers=[{**ANSWER, "chosen": "der"}]),
    ],
)
def test_rejects_an_invalid_quiz_session_by_itself(
    device: SignedInDevice, invalid_record: object
) -> None:
    response = device.push(quiz_sessions=[invalid_record, build_quiz_session(1)])

    assert [rejection["index"] for rejection in response.json()["rejectedQuizSessions"]] == [0]
    assert device.pull()["quizSessions"] == [build_quiz_session(1)]


@pytest.mark.parametrize(
    ("favourite_count", "session_count", "expected_status"),
    [(1000, 100, 200), (1001, 0, 400), (0, 101, 400)],
)
def test_limits_the_record_counts(
    device: SignedInDevice, favourite_count: int, session_count: int, expected_status: int
) -> None:
    response = device.push(
        [build_favourite(index + 1) for index in range(favourite_count)],
        [build_quiz_session(index) for index in range(session_count)],
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(("byte_count", "expected_status"), [(2**21, 200), (2**21 + 1, 413)])
def test_limits_the_body_size(
    device: SignedInDevice, byte_count: int, expected_status: int
) -> None:
    body = json.dumps({"favourites": [], "quizSessions": []}).ljust(byte_count)

    response = device.client.post("/sync", body, content_type="application/json")

    assert response.status_code == expected_status
