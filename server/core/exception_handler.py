import json
from typing import Any

from django.http import Http404
from rest_framework.exceptions import APIException, AuthenticationFailed, NotAuthenticated
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

MAX_MESSAGE_LENGTH = 500


def describe_validation_errors(detail: object) -> str:
    return json.dumps(detail)[:MAX_MESSAGE_LENGTH]


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Renders expected exceptions in the API's error format. Others reach `handler500`."""
    match exception:
        case ApiError():
            error = exception
        case AuthenticationFailed() | NotAuthenticated():
            error = ApiError(ErrorCode.NOT_AUTHENTICATED, "A valid access token is required")
        case Http404():
            error = ApiError(ErrorCode.NOT_FOUND, "The resource does not exist")
        case APIException():
            error = ApiError(
                ErrorCode.INVALID_REQUEST, describe_validation_errors(exception.detail)
            )
            error.status = exception.status_code
        case _:
            return None
    response = Response(error.build_body(), status=error.status)
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = str(error.retry_after_seconds)
    return response
