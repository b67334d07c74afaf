"""The local identity provider's keys, which are generated and never committed."""

import os
from functools import cache
from pathlib import Path
from typing import cast

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

SIGNING_KEY_PATH = Path(__file__).parents[3] / "build" / "identity-provider.pem"


def encode_private_key(key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def generate_client_secret_key() -> str:
    return encode_private_key(ec.generate_private_key(ec.SECP256R1()))


@cache
def load_signing_key() -> rsa.RSAPrivateKey:
    """The key is in a file so that all server processes sign and publish the same one."""
    if not SIGNING_KEY_PATH.exists():
        SIGNING_KEY_PATH.parent.mkdir(exist_ok=True)
        temporary_path = SIGNING_KEY_PATH.with_suffix(f".{os.getpid()}")
        temporary_path.write_text(encode_private_key(rsa.generate_private_key(65537, 2048)))
        temporary_path.replace(SIGNING_KEY_PATH)
    key = serialization.load_pem_private_key(SIGNING_KEY_PATH.read_bytes(), password=None)
    return cast(rsa.RSAPrivateKey, key)
