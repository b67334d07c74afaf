from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.exception_handler import describe_validation_errors
from core.serializers import PayloadSerializer
from sync.models import MAX_FAVOURITES_PER_PAGE, MAX_QUIZ_SESSIONS_PER_PAGE

MAX_ENTRY_ID = 999_999
MAX_ANSWER_COUNT = 50
# The largest time that a JavaScript Date can represent.
MAX_TIMESTAMP_MS = 8_640_000_000_000_000
QUIZ_SOURCES = ["all", "cefr", "category", "favourites", "recent", "review", "mostMissed", "retry"]
QUIZ_STATUSES = ["completed", "abandoned"]


def create_timestamp_field(**options: Any) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=MAX_TIMESTAMP_MS, **options)


class FavouriteSerializer(PayloadSerializer):
    entryId = serializers.IntegerField(source="entry_id", min_value=1, max_value=MAX_ENTRY_ID)
    addedAt = create_timestamp_field(source="added_at_ms")
    updatedAt = create_timestamp_field(source="updated_at_ms")
    deleted = serializers.BooleanField()


class QuizAnswerSerializer(PayloadSerializer):
    entryId = serializers.IntegerField(min_value=1, max_value=MAX_ENTRY_ID)
    chosen = serializers.ChoiceField(["m", "f", "n"])
    correct = serializers.BooleanField()
    at = create_timestamp_field()


class QuizContentSerializer(PayloadSerializer):
    source = serializers.ChoiceField(QUIZ_SOURCES)  # type: ignore[assignment]
    sourceValue = serializers.SlugField(max_length=64, allow_null=True)
    length = serializers.IntegerField(min_value=0, max_value=MAX_ANSWER_COUNT)
    status = serializers.ChoiceField(QUIZ_STATUSES)
    startedAt = create_timestamp_field()
    endedAt = create_timestamp_field()
    answers = serializers.ListSerializer[Any](
        child=QuizAnswerSerializer(), max_length=MAX_ANSWER_COUNT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs["answers"]) > attrs["length"]:
            raise serializers.ValidationError("answers must not have more items than length")
        return attrs


class QuizSessionSerializer(PayloadSerializer):
    id = serializers.UUIDField(source="session_id")
    content = QuizContentSerializer(allow_null=True, help_text="null is a tombstone.")


class RecordListField(serializers.Field[list[Any], Any, Any, Any]):
    """Checks only the list's length, so that an invalid record can be rejected by itself."""

    max_length: int

    def to_internal_value(self, data: Any) -> list[Any]:
        if not isinstance(data, list) or len(data) > self.max_length:
            raise serializers.ValidationError(f"Must be a list of at most {self.max_length} items")
        return data


@extend_schema_field(FavouriteSerializer(many=True))
class FavouriteListField(RecordListField):
    max_length = MAX_FAVOURITES_PER_PAGE


@extend_schema_field(QuizSessionSerializer(many=True))
class QuizSessionListField(RecordListField):
    max_length = MAX_QUIZ_SESSIONS_PER_PAGE


class ChangesSerializer(PayloadSerializer):
    favourites = FavouriteListField(help_text=f"At most {MAX_FAVOURITES_PER_PAGE}.")
    quizSessions = QuizSessionListField(help_text=f"At most {MAX_QUIZ_SESSIONS_PER_PAGE}.")


class RejectionSerializer(PayloadSerializer):
    index = serializers.IntegerField(help_text="The record's index in the request's list.")
    message = serializers.CharField()


class PushResultSerializer(PayloadSerializer):
    serverTime = serializers.IntegerField()
    rejectedFavourites = RejectionSerializer(many=True)
    rejectedQuizSessions = RejectionSerializer(many=True)


class PullQuerySerializer(PayloadSerializer):
    since = create_timestamp_field(default=0, help_text="nextSince of the previous pull.")


class PullResultSerializer(ChangesSerializer):
    nextSince = serializers.IntegerField()
    hasMore = serializers.BooleanField()
    serverTime = serializers.IntegerField(help_text="The server's clock. Never a cursor.")


def validate_records(
    serializer: PayloadSerializer, records: list[Any]
) -> tuple[list[dict[str, Any]], list[dict[str, Any]]]:
    """Returns the valid records, and a Rejection for each of the others."""
    valid_records, rejections = [], []
    for index, record in enumerate(records):
        try:
            valid_records.append(serializer.run_validation(record))
        except serializers.ValidationError as error:
            rejections.append({"index": index, "message": describe_validation_errors(error.detail)})
    return valid_records, rejections
