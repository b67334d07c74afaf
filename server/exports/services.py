from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.rate_limits import HOUR_SECONDS, RateLimit, count_event
from core.task_queue import enqueue_task
from exports.models import Export
from exports.tasks import build_export, purge_exports

EXPORT_LIFETIME = timedelta(hours=24)
EXPORTS_PER_USER = RateLimit("exports_per_user", 5, HOUR_SECONDS)


def request_export(*, user: User) -> Export:
    count_event(EXPORTS_PER_USER, str(user.id))
    export = Export.objects.create(user=user, expires_at=timezone.now() + EXPORT_LIFETIME)
    enqueue_task(build_export, export_id=str(export.id))
    return export


def purge_after_account_deletion(**kwargs: Any) -> None:
    """If the task cannot be published, the scheduled purge deletes the files."""
    transaction.on_commit(lambda: enqueue_task(purge_exports), robust=True)
