from django.apps import AppConfig
from django.conf import settings
from django.db.models.signals import post_delete

from sync.notifications import notify_of_account_deletion


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        post_delete.connect(notify_of_account_deletion, sender=settings.AUTH_USER_MODEL)
