from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema

from core.serializers import ErrorSerializer

Handler = TypeVar("Handler", bound=Callable[..., Any])


def describe_operation(
    operation_id: str, *, responses: dict[int, Any], **options: Any
) -> Callable[[Handler], Handler]:
    """`extend_schema` with the error format as the default response."""
    return extend_schema(
        operation_id=operation_id, responses={**responses, "default": ErrorSerializer}, **options
    )
