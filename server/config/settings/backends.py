"""Builds backend settings from connection URLs."""

from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

MYSQL_ENGINE = "django.db.backends.mysql"


def build_databases(database_url: str) -> dict[str, dict[str, Any]]:
    database = environ.Env.db_url_config(database_url)
    if database.get("ENGINE") != MYSQL_ENGINE:
        raise ImproperlyConfigured("DATABASE_URL must start with mysql://")
    options = {"charset": "utf8mb4", "connect_timeout": 5, **database.get("OPTIONS", {})}
    return {
        "default": {
            **database,
            "OPTIONS": options,
            "CONN_MAX_AGE": 600,
            "CONN_HEALTH_CHECKS": True,
            "TEST": {"CHARSET": "utf8mb4"},
        }
    }


def build_channel_layers(redis_url: str) -> dict[str, dict[str, Any]]:
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [{"address": redis_url, "socket_connect_timeout": 2}]},
        }
    }
