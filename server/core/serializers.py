from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode


class PayloadSerializer(serializers.Serializer[Any]):
    @classmethod
    def parse(cls, data: Any) -> dict[str, Any]:
        """Returns the validated data, or raises ValidationError."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ErrorSerializer(PayloadSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    retryAfterSeconds = serializers.IntegerField(required=False)


class HealthSerializer(PayloadSerializer):
    healthy = serializers.BooleanField()
