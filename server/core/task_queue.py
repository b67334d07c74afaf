from typing import Any

from celery import Task
from kombu.exceptions import OperationalError

from core.errors import ApiError, ErrorCode


def enqueue_task(task: "Task[Any, Any]", **arguments: str) -> None:
    """Publishes `task` with its arguments hidden from Celery's logs and events."""
    try:
        task.apply_async(kwargs=arguments, kwargsrepr="[redacted]")  # type: ignore[call-arg]
    except OperationalError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The task broker is unreachable") from error
