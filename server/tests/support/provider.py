import hashlib
import time
from typing import Any

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm
from pytest_httpserver import HTTPServer

from tests.support.api import post_json

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
UNKNOWN_KEY = rsa.generate_private_key(65537, 2048)
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())


def sign_token(claims: dict[str, Any], key: Any = SIGNING_KEY, algorithm: str = "RS256") -> str:
    """Signs `claims` with defaults for sub, iat and exp. A claim set to None is left out."""
    now_seconds = int(time.time())
    payload = {"sub": "subject-1", "iat": now_seconds, "exp": now_seconds + 600, **claims}
    present_claims = {name: value for name, value in payload.items() if value is not None}
    return jwt.encode(
        present_claims, key and jwt.Key.load(key, algorithm), algorithm, headers={"kid": "key-1"}
    )


def sign_google_token(key: Any = SIGNING_KEY, **claims: Any) -> str:
    return sign_token({"iss": "https://accounts.google.com", "aud": "web-client", **claims}, key)


def sign_apple_token(key: Any = SIGNING_KEY, algorithm: str = "RS256", **claims: Any) -> str:
    nonce = hashlib.sha256(b"raw-nonce").hexdigest()
    defaults = {"iss": "https://appleid.apple.com", "aud": "app.bundle", "nonce": nonce}
    return sign_token({**defaults, **claims}, key, algorithm)


def sign_in_with_google(id_token: str) -> Any:
    return post_json("/auth/google", {"idToken": id_token})


def sign_in_with_apple(id_token: str) -> Any:
    body = {"idToken": id_token, "authorizationCode": "code-1", "nonce": "raw-nonce"}
    return post_json("/auth/apple", body)


class FakeProvider:
    """Google's and Apple's HTTP endpoints on a loopback port."""

    def __init__(self, server: HTTPServer) -> None:
        self.server = server
        public_key = SIGNING_KEY.public_key()
        pem = public_key.public_bytes(serialization.Encoding.PEM, serialization.PublicFormat.PKCS1)
        jwk = {**RSAAlgorithm.to_jwk(public_key, as_dict=True), "kid": "key-1", "alg": "RS256"}
        server.expect_request("/certs").respond_with_json(
            {"key-1": pem.decode()}, headers={"Cache-Control": "max-age=3600"}
        )
        server.expect_request("/auth/keys").respond_with_json({"keys": [jwk]})
        server.expect_request("/auth/token").respond_with_json({"refresh_token": "apple-refresh"})
        server.expect_request("/auth/revoke").respond_with_data("")

    def fail_next_request(self, path: str, status: int = 503, error: str = "unavailable") -> None:
        self.server.expect_oneshot_request(path).respond_with_json({"error": error}, status)

    def get_forms(self, path: str) -> list[dict[str, str]]:
        return [request.form.to_dict() for request, _ in self.server.log if request.path == path]
