import hashlib
import time
from functools import cache

import jwt
import requests
from django.conf import settings
from django.utils.crypto import constant_time_compare

from accounts.models import Provider
from accounts.providers.identity import Identity
from core.errors import ApiError, ErrorCode

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


@cache
def get_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, timeout=settings.PROVIDER_TIMEOUT_SECONDS)


def verify_id_token(*, id_token: str, nonce: str) -> tuple[Identity, str]:
    """Returns the identity and the client id that the token was issued to.

    `nonce` is the raw value; the app sent its SHA-256 digest to Apple.
    """
    audiences = [value for value in (settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID) if value]
    if not audiences:
        raise ApiError(
            ErrorCode.PROVIDER_DISABLED, "APPLE_BUNDLE_ID and APPLE_SERVICES_ID are not configured"
        )
    try:
        claims = jwt.decode(
            id_token,
            get_key_client(f"{settings.APPLE_AUTH_URL}/keys").get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=audiences,
            issuer=ISSUER,
            leeway=settings.PROVIDER_CLOCK_SKEW_SECONDS,
            options={"require": ["iss", "aud", "sub", "iat", "exp", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ApiError(
            ErrorCode.PROVIDER_UNAVAILABLE, "Apple's keys could not be fetched"
        ) from error
    except jwt.PyJWTError as error:
        raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken failed verification") from error
    if not constant_time_compare(claims["nonce"], hashlib.sha256(nonce.encode()).hexdigest()):
        raise ApiError(ErrorCode.INVALID_ID_TOKEN, "nonce does not match idToken")
    return Identity(Provider.APPLE, claims["sub"], claims.get("email")), claims["aud"]


def exchange_authorization_code(*, client_id: str, authorization_code: str) -> str:
    """Returns the Apple refresh token, which account deletion must revoke."""
    form = {"grant_type": "authorization_code", "code": authorization_code}
    if client_id == settings.APPLE_SERVICES_ID:
        form["redirect_uri"] = settings.APPLE_REDIRECT_URI
    try:
        response = post_form("token", client_id, form)
        if response.json().get("error") == "invalid_grant":
            raise ApiError(ErrorCode.INVALID_ID_TOKEN, "Apple rejected authorizationCode")
        response.raise_for_status()
    except requests.RequestException as error:
        raise ApiError(
            ErrorCode.PROVIDER_UNAVAILABLE, "authorizationCode could not be exchanged"
        ) from error
    return str(response.json()["refresh_token"])


def revoke_token(*, client_id: str, refresh_token: str) -> None:
    form = {"token": refresh_token, "token_type_hint": "refresh_token"}
    post_form("revoke", client_id, form).raise_for_status()


def post_form(endpoint: str, client_id: str, form: dict[str, str]) -> requests.Response:
    return requests.post(
        f"{settings.APPLE_AUTH_URL}/{endpoint}",
        data={**form, "client_id": client_id, "client_secret": create_client_secret(client_id)},
        timeout=settings.PROVIDER_TIMEOUT_SECONDS,
    )


def create_client_secret(client_id: str) -> str:
    now_seconds = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": client_id,
        "aud": ISSUER,
        "iat": now_seconds,
        "exp": now_seconds + CLIENT_SECRET_LIFETIME_SECONDS,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APPLE_KEY_ID})
