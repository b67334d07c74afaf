"""Development settings: MySQL is real, and every other backend is a local stand-in."""

import os
from pathlib import Path

from config.settings.backends import build_channel_layers, build_databases
from config.settings.base import *
from devserver import keys

SERVER_PORT = int(os.environ.get("SERVER_PORT", "8000"))
SERVER_URL = f"http://127.0.0.1:{SERVER_PORT}"

SECRET_KEY = "development-only-secret-key-that-protects-nothing-0123456789"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "devserver.urls"
DATABASES = build_databases(os.environ["DATABASE_URL"])

CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"
# Several processes, as in the benchmark, can only share the Redis layer.
CHANNEL_LAYERS = (
    build_channel_layers(os.environ["CHANNEL_REDIS_URL"])
    if "CHANNEL_REDIS_URL" in os.environ
    else {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
)

EMAIL_BACKEND = "devserver.mail.TerminalEmailBackend"

MEDIA_ROOT = Path(__file__).parents[3] / "build" / "server-files"
STORAGES = {"default": {"BACKEND": "devserver.storage.SignedLinkStorage"}}

GOOGLE_CLIENT_IDS = ["development.apps.googleusercontent.com"]
GOOGLE_CERTIFICATES_URL = f"{SERVER_URL}/dev/google/certs"
APPLE_AUTH_URL = f"{SERVER_URL}/dev/apple"
APPLE_BUNDLE_ID = "app.wortfarbe"
APPLE_SERVICES_ID = ""
APPLE_TEAM_ID = "DEVELOPMENT"
APPLE_KEY_ID = "development"
APPLE_PRIVATE_KEY = keys.generate_client_secret_key()
