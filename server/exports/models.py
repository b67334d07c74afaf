import uuid

from django.db import models

from accounts.models import User


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"


class Export(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The row outlives a deleted account until `purge_exports` has deleted its file.
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL)
    status = models.CharField(max_length=16, choices=ExportStatus, default=ExportStatus.PENDING)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def file_name(self) -> str:
        return f"exports/{self.id}.json"
