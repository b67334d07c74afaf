import os
import runpy
from typing import Any
from unittest.mock import patch

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": "abcdefghijklmnopqrstuvwxyz-0123456789-ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "EMAIL_FROM": "Wortfarbe <code@example.com>",
    "EMAIL_HOST": "smtp.example.com",
    "EXPORT_BUCKET": "exports",
}


def load_production_settings(**overrides: str) -> dict[str, Any]:
    with patch.dict(os.environ, {**REQUIRED_ENVIRONMENT, **overrides}, clear=True):
        return runpy.run_module("config.settings.production")
