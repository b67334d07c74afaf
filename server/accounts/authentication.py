from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import DEVICE_ID_CLAIM


class DeviceAuthentication(JWTAuthentication):
    """Accepts an access token only while its device exists, so sign-out takes effect at once."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(devices=validated_token[DEVICE_ID_CLAIM])
        except User.DoesNotExist as error:
            raise AuthenticationFailed from error


class DeviceAuthenticationScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceAuthentication"


def get_request_user(request: Request) -> User:
    return cast(User, request.user)


def get_request_device_id(request: Request) -> str:
    return str(cast(Token, request.auth)[DEVICE_ID_CLAIM])
