from django.db import models


class ErrorCode(models.TextChoices):
    """The machine-readable part of an error response, which the app translates."""

    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    RATE_LIMITED = "rate_limited"
    INVALID_ID_TOKEN = "invalid_id_token"
    PROVIDER_DISABLED = "provider_disabled"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    NOT_AUTHENTICATED = "not_authenticated"
    SESSION_EXPIRED = "session_expired"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SERVER_ERROR = "server_error"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INVALID_EMAIL: 400,
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.INVALID_ID_TOKEN: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.SESSION_EXPIRED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PROVIDER_DISABLED: 404,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.PROVIDER_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An expected failure. `message` is for developers and must contain no personal data."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_CODE[code]
        self.retry_after_seconds = retry_after_seconds

    def build_body(self) -> dict[str, str | int]:
        body: dict[str, str | int] = {"code": self.code.value, "message": str(self)}
        if self.retry_after_seconds is not None:
            body["retryAfterSeconds"] = self.retry_after_seconds
        return body
