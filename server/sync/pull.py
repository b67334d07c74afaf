from dataclasses import dataclass

from accounts.models import User
from sync.models import (
    MAX_FAVOURITES_PER_PAGE,
    MAX_QUIZ_SESSIONS_PER_PAGE,
    Favourite,
    QuizSession,
    Record,
)


@dataclass(frozen=True)
class ChangePage:
    favourites: list[Favourite]
    quiz_sessions: list[QuizSession]
    next_since: int
    has_more: bool


def read_changes(*, user: User, since: int) -> ChangePage:
    """Returns the next page of the user's records, as one sequence ordered by change_ms.

    `user.last_change_ms` was read before the records, so every change up to it is committed.
    """
    if since >= user.last_change_ms:
        return ChangePage([], [], next_since=user.last_change_ms, has_more=False)
    favourites, bound = read_records(
        Favourite, user, since, user.last_change_ms, MAX_FAVOURITES_PER_PAGE
    )
    quiz_sessions, bound = read_records(QuizSession, user, since, bound, MAX_QUIZ_SESSIONS_PER_PAGE)
    return ChangePage(
        favourites=[favourite for favourite in favourites if favourite.change_ms <= bound],
        quiz_sessions=quiz_sessions,
        next_since=bound,
        has_more=bound < user.last_change_ms,
    )


def read_records(
    model: type[Record], user: User, since: int, bound: int, limit: int
) -> tuple[list[Record], int]:
    """Returns up to `limit` records in (since, bound], and the bound to which they are complete."""
    in_range = model.objects.filter(user=user, change_ms__gt=since, change_ms__lte=bound)
    records = list(in_range.order_by("change_ms")[: limit + 1])
    if len(records) > limit:
        return records[:limit], records[limit - 1].change_ms
    return records, bound
