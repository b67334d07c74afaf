"""Stands in for Google and Apple. Its tokens go through the server's real verification."""

import hashlib
import secrets
import time

import jwt
from cryptography.hazmat.primitives import serialization
from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from jwt.algorithms import RSAAlgorithm

from devserver.keys import load_signing_key

KEY_ID = "development"
TOKEN_LIFETIME_SECONDS = 600


def sign_id_token(request: HttpRequest, **claims: str) -> str:
    subject = request.GET.get("subject", "learner")
    now_seconds = int(time.time())
    payload = {
        "sub": subject,
        "email": f"{subject}@example.com",
        "iat": now_seconds,
        "exp": now_seconds + TOKEN_LIFETIME_SECONDS,
        **claims,
    }
    key = jwt.Key.load(load_signing_key(), "RS256")
    return jwt.encode(payload, key, "RS256", headers={"kid": KEY_ID})


def issue_google_credential(request: HttpRequest) -> JsonResponse:
    id_token = sign_id_token(
        request, iss="https://accounts.google.com", aud=settings.GOOGLE_CLIENT_IDS[0]
    )
    return JsonResponse({"idToken": id_token})


def issue_apple_credential(request: HttpRequest) -> JsonResponse:
    nonce = secrets.token_hex()
    id_token = sign_id_token(
        request,
        iss="https://appleid.apple.com",
        aud=settings.APPLE_BUNDLE_ID,
        nonce=hashlib.sha256(nonce.encode()).hexdigest(),
    )
    return JsonResponse(
        {"idToken": id_token, "authorizationCode": secrets.token_hex(), "nonce": nonce}
    )


def get_google_certificates(request: HttpRequest) -> JsonResponse:
    public_key = load_signing_key().public_key()
    pem = public_key.public_bytes(serialization.Encoding.PEM, serialization.PublicFormat.PKCS1)
    return JsonResponse({KEY_ID: pem.decode()}, headers={"Cache-Control": "max-age=3600"})


def get_apple_keys(request: HttpRequest) -> JsonResponse:
    key = RSAAlgorithm.to_jwk(load_signing_key().public_key(), as_dict=True)
    return JsonResponse({"keys": [{**key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]})


@csrf_exempt
def exchange_apple_code(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"refresh_token": secrets.token_hex()})


@csrf_exempt
def revoke_apple_token(request: HttpRequest) -> HttpResponse:
    return HttpResponse()
