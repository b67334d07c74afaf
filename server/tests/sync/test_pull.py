import time
from itertools import count
from typing import Any
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pytest_django import DjangoAssertNumQueries

from accounts.models import User
from sync import pull
from tests.support.api import SignedInDevice, get_error
from tests.support.records import build_favourite, build_quiz_session


def pull_all_pages(device: SignedInDevice) -> list[Any]:
    pages = [device.pull()]
    while pages[-1]["hasMore"]:
        pages.append(device.pull(pages[-1]["nextSince"]))
    return pages


def test_never_returns_the_records_of_another_user(device: SignedInDevice) -> None:
    device.push([build_favourite(2)])

    page = device.pull()

    assert (page["favourites"], page["quizSessions"]) == ([build_favourite(2)], [])


def test_returns_only_changes_after_the_cursor(device: SignedInDevice) -> None:
    device.push([build_favourite(1)], [build_quiz_session(1)])
    cursor = device.pull()["nextSince"]
    device.push([build_favourite(2)])

    page = device.pull(cursor)

    assert (page["favourites"], page["quizSessions"]) == ([build_favourite(2)], [])


@pytest.mark.usefixtures("stop_clock")
def test_returns_the_clock_separately_from_the_cursor(device: SignedInDevice) -> None:
    page = device.pull()

    assert (page["nextSince"], page["serverTime"]) == (0, time.time_ns() // 1_000_000)


def test_leaves_a_change_committed_during_the_pull_for_the_next_one(device: SignedInDevice) -> None:
    device.push([build_favourite(1)])
    user_at_start_of_pull = User.objects.get(id=device.session.user_id)
    device.push([build_favourite(2)])

    page = pull.read_changes(user=user_at_start_of_pull, since=0)

    assert [favourite.entry_id for favourite in page.favourites] == [1]
    assert device.pull(page.next_since)["favourites"] == [build_favourite(2)]


def test_pages_both_kinds_as_one_sequence(device: SignedInDevice) -> None:
    device.push(quiz_sessions=[build_quiz_session(index) for index in range(100)])
    device.push([build_favourite(1)], [build_quiz_session(100)])
    device.push([build_favourite(index) for index in range(2, 1002)])
    device.push([build_favourite(1002)], [build_quiz_session(101)])

    pages = pull_all_pages(device)

    page_sizes = [(len(page["favourites"]), len(page["quizSessions"])) for page in pages]
    assert page_sizes == [(0, 100), (1000, 1), (2, 1)]


@settings(max_examples=25, derandomize=True, deadline=None, database=None)
@given(st.lists(st.tuples(st.integers(0, 5), st.integers(0, 5)), max_size=5))
def test_pages_hold_every_record_once(batch_sizes: list[tuple[int, int]]) -> None:
    device = SignedInDevice.create(f"{uuid4()}@example.com")
    keys = count(1)
    expected: dict[str, list[Any]] = {"favourites": [], "quizSessions": []}
    for favourite_count, session_count in batch_sizes:
        favourites = [build_favourite(next(keys)) for _ in range(favourite_count)]
        quiz_sessions = [build_quiz_session(next(keys)) for _ in range(session_count)]
        device.push(favourites, quiz_sessions)
        expected["favourites"] += favourites
        expected["quizSessions"] += quiz_sessions

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(pull, "MAX_FAVOURITES_PER_PAGE", 3)
        patch.setattr(pull, "MAX_QUIZ_SESSIONS_PER_PAGE", 2)
        pages = pull_all_pages(device)

    assert {kind: [row for page in pages for row in page[kind]] for kind in expected} == expected


def test_takes_one_query_without_changes(
    device: SignedInDevice, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    device.push([build_favourite(1)])
    cursor = device.pull()["nextSince"]

    with django_assert_num_queries(1):
        device.pull(cursor)


@pytest.mark.parametrize("since", ["-1", "yesterday", "1" * 30])
def test_rejects_an_invalid_cursor(device: SignedInDevice, since: str) -> None:
    assert get_error(device.client.get("/sync", {"since": since})) == (400, "invalid_request")
