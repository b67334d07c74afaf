import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

# MySQL's default collation ignores case and accents, so distinct identities would compare equal.
BINARY_COLLATION = "utf8mb4_bin"
MAX_SUBJECT_LENGTH = 255


class Provider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"
    EMAIL = "email"


class User(AbstractBaseUser):
    """An account. Its identity is (provider, subject); accounts are never linked."""

    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    provider = models.CharField(max_length=16, choices=Provider)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH, db_collation=BINARY_COLLATION)
    created_at = models.DateTimeField(auto_now_add=True)
    # The highest change_ms among this user's committed sync records.
    last_change_ms = models.BigIntegerField(default=0)

    USERNAME_FIELD = "id"

    class Meta:
        constraints: ClassVar = [
            models.UniqueConstraint(fields=["provider", "subject"], name="unique_identity")
        ]

    def __str__(self) -> str:
        return str(self.id)


class Device(models.Model):
    """One sign-in. Its access and refresh tokens are valid only while the row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class AppleGrant(models.Model):
    """The latest Apple refresh token for one client id, kept to be revoked on account deletion."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="apple_grants")
    client_id = models.CharField(max_length=255)
    refresh_token = models.TextField()

    class Meta:
        constraints: ClassVar = [
            models.UniqueConstraint(fields=["user", "client_id"], name="unique_apple_grant")
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.client_id}"


class EmailCode(models.Model):
    """The current sign-in code of an address."""

    address = models.CharField(
        max_length=MAX_SUBJECT_LENGTH, unique=True, db_collation=BINARY_COLLATION
    )
    code_hmac = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.pk)


class RateLimitCounter(models.Model):
    """The event count of one limit, subject and time window, which `key` is an HMAC of."""

    key = models.CharField(primary_key=True, max_length=64)
    event_count = models.IntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
