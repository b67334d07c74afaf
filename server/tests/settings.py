import os

from config.settings.backends import build_channel_layers, build_databases
from config.settings.base import *

SECRET_KEY = "test-only-secret-key-that-protects-nothing-01234567890123456789"
DATABASES = build_databases(os.environ["DATABASE_URL"])
CELERY_BROKER_URL = os.environ["REDIS_URL"]
CELERY_TASK_DEFAULT_QUEUE = f"wortfarbe-test-{os.getpid()}"
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL)
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

# The `provider` fixture supplies the audiences, keys and URLs.
GOOGLE_CLIENT_IDS: list[str] = []
APPLE_BUNDLE_ID = APPLE_SERVICES_ID = APPLE_REDIRECT_URI = ""
APPLE_TEAM_ID = APPLE_KEY_ID = APPLE_PRIVATE_KEY = ""
