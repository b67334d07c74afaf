from functools import partial

import requests
from cachecontrol import CacheControl
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from accounts.models import Provider
from accounts.providers.identity import Identity
from core.errors import ApiError, ErrorCode

ISSUERS = ("accounts.google.com", "https://accounts.google.com")

# Keeps the certificates for as long as Google's Cache-Control header allows.
caching_transport = Request(CacheControl(requests.Session()))


def verify_id_token(id_token: str) -> Identity:
    # Without an audience, google-auth accepts a token issued to any application.
    if not settings.GOOGLE_CLIENT_IDS:
        raise ApiError(ErrorCode.PROVIDER_DISABLED, "GOOGLE_CLIENT_IDS is not configured")
    try:
        claims = verify_token(
            id_token,
            partial(caching_transport, timeout=settings.PROVIDER_TIMEOUT_SECONDS),  # type: ignore[arg-type]
            audience=settings.GOOGLE_CLIENT_IDS,
            certs_url=settings.GOOGLE_CERTIFICATES_URL,
            clock_skew_in_seconds=settings.PROVIDER_CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise ApiError(
            ErrorCode.PROVIDER_UNAVAILABLE, "Google's certificates could not be fetched"
        ) from error
    # google-auth raises TypeError for a header whose kid or alg is not a string.
    except (GoogleAuthError, ValueError, TypeError) as error:
        raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken failed verification") from error
    if claims.get("iss") not in ISSUERS or not claims.get("sub"):
        raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken has an invalid iss or sub claim")
    return Identity(Provider.GOOGLE, claims["sub"], claims.get("email"))
