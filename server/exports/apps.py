from django.apps import AppConfig
from django.conf import settings
from django.db.models.signals import post_delete


class ExportsConfig(AppConfig):
    name = "exports"

    def ready(self) -> None:
        from exports.services import purge_after_account_deletion

        post_delete.connect(purge_after_account_deletion, sender=settings.AUTH_USER_MODEL)
