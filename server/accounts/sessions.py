"""Issues, renews and ends the tokens of a device."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import Device, User
from core.errors import ApiError, ErrorCode

DEVICE_ID_CLAIM = "device_id"


@dataclass(frozen=True)
class Session:
    user_id: str
    access_token: str
    refresh_token: str


def start_session(*, user: User) -> Session:
    device = Device.objects.create(user=user, expires_at=compute_device_expiry())
    return issue_tokens(user_id=str(user.id), device_id=str(device.id))


def refresh_session(*, refresh_token: str) -> Session:
    """Renews both tokens. The old refresh token stays valid, since this response may be lost."""
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "refreshToken is invalid or expired") from error
    user_id, device_id = token[api_settings.USER_ID_CLAIM], token[DEVICE_ID_CLAIM]
    if Device.objects.filter(id=device_id).update(expires_at=compute_device_expiry()):
        return issue_tokens(user_id=user_id, device_id=device_id)
    if User.objects.filter(id=user_id).exists():
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The device has signed out")
    raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted")


def end_session(*, refresh_token: str) -> None:
    """Deletes the token's device. An invalid or expired token has no session to end."""
    with suppress(TokenError):
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
        Device.objects.filter(id=token[DEVICE_ID_CLAIM]).delete()


def issue_tokens(*, user_id: str, device_id: str) -> Session:
    token = RefreshToken()
    token[api_settings.USER_ID_CLAIM] = user_id
    token[DEVICE_ID_CLAIM] = device_id
    return Session(user_id, access_token=str(token.access_token), refresh_token=str(token))


def compute_device_expiry() -> datetime:
    lifetime: timedelta = api_settings.REFRESH_TOKEN_LIFETIME
    return timezone.now() + lifetime
