"""Settings that are the same in every environment. Secrets and backends are not among them."""

from datetime import timedelta
from typing import Any

DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
USE_I18N = False
USE_TZ = True
TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
AUTH_USER_MODEL = "accounts.User"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "exports",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    # DRF's default, None, would trust any X-Forwarded-For header.
    "NUM_PROXIES": 0,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Wortfarbe API",
    "DESCRIPTION": "Accounts and sync. All times are milliseconds since the Unix epoch.",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.errors.ErrorCode",
        "ExportStatus": "exports.models.ExportStatus",
        "QuizStatus": "sync.serializers.QUIZ_STATUSES",
    },
}

# Apple sign-in makes two provider calls; together they stay inside the app's 10 s timeout.
PROVIDER_TIMEOUT_SECONDS = 2.0
PROVIDER_CLOCK_SKEW_SECONDS = 60
GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
APPLE_AUTH_URL = "https://appleid.apple.com/auth"

# Each thread keeps one MySQL connection. More threads only contend for the interpreter lock.
REQUEST_THREAD_COUNT = 4
EMAIL_TIMEOUT = 10
SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 10.0
EXPORT_LINK_LIFETIME_SECONDS = 15 * 60

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "max_retries": 1}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": timedelta(hours=1)}
    for task in ("accounts.tasks.purge_expired_credentials", "exports.tasks.purge_exports")
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        "django": {"handlers": [], "level": "INFO"},
        # At INFO, uvicorn logs the client IP address of every request and socket.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
