from uuid import UUID

from django.db import transaction

from accounts.services import lock_user
from core.clock import get_now_ms
from sync.models import Favourite, QuizSession, Record
from sync.notifications import notify_devices_on_commit


@transaction.atomic
def apply_changes(
    *, user_id: UUID, device_id: str, favourites: list[Favourite], quiz_sessions: list[QuizSession]
) -> None:
    """Stores the records that supersede the stored ones, each with its own change_ms.

    The lock makes change_ms order equal commit order, which a pull's cursor depends on.
    """
    user = lock_user(user_id)
    changed_favourites = select_changed(Favourite, "entry_id", user_id, favourites)
    changed_sessions = select_changed(QuizSession, "session_id", user_id, quiz_sessions)
    changed_records: list[Favourite | QuizSession] = [*changed_favourites, *changed_sessions]
    if not changed_records:
        return

    now_ms = get_now_ms()
    for record in changed_records:
        user.last_change_ms = max(now_ms, user.last_change_ms + 1)
        record.change_ms = user.last_change_ms
        record.user = user
    Favourite.objects.bulk_create(
        changed_favourites,
        update_conflicts=True,
        update_fields=["added_at_ms", "updated_at_ms", "deleted", "change_ms"],
    )
    QuizSession.objects.bulk_create(
        changed_sessions, update_conflicts=True, update_fields=["content", "change_ms"]
    )
    user.save(update_fields=["last_change_ms"])
    notify_devices_on_commit(user_id=user_id, origin_device_id=device_id)


def select_changed(
    model: type[Record], key_field: str, user_id: UUID, incoming_records: list[Record]
) -> list[Record]:
    """Returns at most one record for each key: the one that supersedes all others."""
    if not incoming_records:
        return []
    keys = [getattr(record, key_field) for record in incoming_records]
    stored_records = model.objects.filter(user_id=user_id, **{f"{key_field}__in": keys})
    current_by_key = {getattr(record, key_field): record for record in stored_records}
    changed_by_key = {}
    for key, record in zip(keys, incoming_records, strict=True):
        if key not in current_by_key or record.supersedes(current_by_key[key]):
            current_by_key[key] = changed_by_key[key] = record
    return list(changed_by_key.values())
