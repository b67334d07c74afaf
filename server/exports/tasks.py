import json
from typing import Any

from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from exports.models import Export, ExportStatus
from sync.models import Favourite, QuizSession


def collect_user_data(user: User) -> dict[str, Any]:
    favourites = Favourite.objects.filter(user=user).order_by("change_ms")
    quiz_sessions = QuizSession.objects.filter(user=user).order_by("change_ms")
    return {
        "exportedAt": timezone.now().isoformat(),
        "account": {
            "userId": str(user.id),
            "provider": user.provider,
            "subject": user.subject,
            "createdAt": user.created_at.isoformat(),
        },
        "favourites": [favourite.to_record() for favourite in favourites],
        "quizSessions": [session.to_record() for session in quiz_sessions],
    }


# Each storage backend raises its own exception types.
@shared_task(autoretry_for=(Exception,), retry_backoff=2, max_retries=4)
def build_export(*, export_id: str) -> None:
    owned_export = Export.objects.filter(id=export_id, user__isnull=False)
    export = owned_export.first()
    if export is None or export.user is None:
        return
    content = json.dumps(collect_user_data(export.user)).encode()
    default_storage.save(export.file_name, ContentFile(content))
    if not owned_export.update(status=ExportStatus.READY):
        # The account was deleted while the file was being written.
        default_storage.delete(export.file_name)


@shared_task(autoretry_for=(Exception,), retry_backoff=30, max_retries=4)
def purge_exports() -> None:
    for export in Export.objects.filter(Q(user=None) | Q(expires_at__lte=timezone.now())):
        default_storage.delete(export.file_name)
        export.delete()
