from typing import Any, ClassVar, TypeVar

from django.db import models

from accounts.models import User

MAX_FAVOURITES_PER_PAGE = 1000
MAX_QUIZ_SESSIONS_PER_PAGE = 100


class Favourite(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    entry_id = models.PositiveIntegerField()
    added_at_ms = models.BigIntegerField()
    updated_at_ms = models.BigIntegerField()
    deleted = models.BooleanField()
    # Issued by the server, and unique among a user's favourites and quiz sessions.
    change_ms = models.BigIntegerField()

    class Meta:
        constraints: ClassVar = [
            models.UniqueConstraint(fields=["user", "entry_id"], name="unique_favourite")
        ]
        indexes: ClassVar = [models.Index(fields=["user", "change_ms"], name="favourite_changes")]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.entry_id}"

    def supersedes(self, other: "Favourite") -> bool:
        """Last write wins, and the star wins a tie. The app compares in the same way."""
        return self.get_precedence() > other.get_precedence()

    def get_precedence(self) -> tuple[int, bool, int]:
        return (self.updated_at_ms, not self.deleted, self.added_at_ms)

    def to_record(self) -> dict[str, Any]:
        return {
            "entryId": self.entry_id,
            "addedAt": self.added_at_ms,
            "updatedAt": self.updated_at_ms,
            "deleted": self.deleted,
        }


class QuizSession(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    session_id = models.UUIDField()
    # The validated QuizContent, which is immutable and always read whole. NULL is a tombstone.
    content = models.JSONField(null=True)
    change_ms = models.BigIntegerField()

    class Meta:
        constraints: ClassVar = [
            models.UniqueConstraint(fields=["user", "session_id"], name="unique_quiz_session")
        ]
        indexes: ClassVar = [
            models.Index(fields=["user", "change_ms"], name="quiz_session_changes")
        ]

    def __str__(self) -> str:
        return f"{self.user_id}/{self.session_id}"

    def supersedes(self, other: "QuizSession") -> bool:
        """The only possible change is to a tombstone, which is final."""
        return self.content is None and other.content is not None

    def to_record(self) -> dict[str, Any]:
        return {"id": str(self.session_id), "content": self.content}


Record = TypeVar("Record", Favourite, QuizSession)
