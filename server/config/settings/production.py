"""The default settings. A missing required variable raises ImproperlyConfigured at start-up."""

import environ
from django.core.exceptions import ImproperlyConfigured

from config.settings.backends import build_channel_layers, build_databases
from config.settings.base import *
from config.settings.base import EXPORT_LINK_LIFETIME_SECONDS, REST_FRAMEWORK

MIN_SECRET_KEY_LENGTH = 50

env = environ.Env()


def read_required(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"The environment variable {name} must be set")
    return value


SECRET_KEY = read_required("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
ALLOWED_HOSTS = read_required("ALLOWED_HOSTS").split(",")

DATABASES = build_databases(read_required("DATABASE_URL"))
CELERY_BROKER_URL = read_required("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL)

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": TRUSTED_PROXY_COUNT}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DEFAULT_FROM_EMAIL = read_required("EMAIL_FROM")
EMAIL_HOST = read_required("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": read_required("EXPORT_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
            "signature_version": "s3v4",
            "querystring_expire": EXPORT_LINK_LIFETIME_SECONDS,
            "object_parameters": {"ContentDisposition": 'attachment; filename="wortfarbe.json"'},
        },
    }
}

# A provider without an audience is off. Once Apple has one, its other settings are required.
GOOGLE_CLIENT_IDS = env.list("GOOGLE_CLIENT_IDS", default=[])
APPLE_BUNDLE_ID = env.str("APPLE_BUNDLE_ID", default="")
APPLE_SERVICES_ID = env.str("APPLE_SERVICES_ID", default="")
if APPLE_BUNDLE_ID or APPLE_SERVICES_ID:
    APPLE_TEAM_ID = read_required("APPLE_TEAM_ID")
    APPLE_KEY_ID = read_required("APPLE_KEY_ID")
    APPLE_PRIVATE_KEY = read_required("APPLE_PRIVATE_KEY").replace("\\n", "\n")
if APPLE_SERVICES_ID:
    APPLE_REDIRECT_URI = read_required("APPLE_REDIRECT_URI")
