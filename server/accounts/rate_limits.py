"""Fixed-window limits, counted with conditional UPDATEs so that concurrent requests cannot exceed
them. Call these functions outside a transaction: a rollback would undo the count."""

import ipaddress
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from django.db.models import F
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import RateLimitCounter
from core.errors import ApiError, ErrorCode

HOUR_SECONDS = 60 * 60
DAY_SECONDS = 24 * HOUR_SECONDS
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


def get_client_ip(request: Request) -> str:
    """Returns the address that NUM_PROXIES selects; for IPv6, the subscriber's whole network."""
    client_ip = BaseThrottle().get_ident(request) or ""
    try:
        address = ipaddress.IPv6Address(client_ip)
    except ValueError:
        return client_ip
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def count_event(limit: RateLimit, subject: str) -> str:
    """Counts one event and returns the counter's key, or raises `rate_limited`."""
    now_seconds = int(time.time())
    window_end = (now_seconds // limit.window_seconds + 1) * limit.window_seconds
    key = salted_hmac(limit.name, f"{window_end}:{subject}", algorithm="sha256").hexdigest()
    RateLimitCounter.objects.bulk_create(
        [RateLimitCounter(key=key, expires_at=datetime.fromtimestamp(window_end, UTC))],
        ignore_conflicts=True,
    )
    counter = RateLimitCounter.objects.filter(key=key, event_count__lt=limit.max_count)
    if not counter.update(event_count=F("event_count") + 1):
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {limit.name} allows {limit.max_count} in {limit.window_seconds} s",
            retry_after_seconds=window_end - now_seconds,
        )
    return key


@contextmanager
def count_failure(limit: RateLimit, subject: str) -> Iterator[None]:
    """Counts an event before the block runs, and subtracts it if the block does not raise."""
    key = count_event(limit, subject)
    yield
    RateLimitCounter.objects.filter(key=key).update(event_count=F("event_count") - 1)
