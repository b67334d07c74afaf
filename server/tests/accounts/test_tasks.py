import email
import email.policy
import socket
import time
from collections.abc import Iterator
from queue import Queue

import pytest
import time_machine
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from celery.contrib.testing.worker import start_worker
from django.conf import settings as django_settings
from pytest_django import Settings

from accounts.models import Device, EmailCode, RateLimitCounter
from accounts.tasks import purge_expired_credentials
from config import celery_app
from tests.support.api import find_code, post_json, request_code, verify_code


class Mailbox:
    def __init__(self) -> None:
        self.envelopes: Queue[Envelope] = Queue()
        self.remaining_failure_count = 0

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.envelopes.put(envelope)
        return "250 OK"


@pytest.fixture
def mailbox(settings: Settings) -> Iterator[Mailbox]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.EMAIL_HOST, settings.EMAIL_PORT = listener.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    mailbox = Mailbox()
    controller = Controller(mailbox, settings.EMAIL_HOST, settings.EMAIL_PORT, ready_timeout=30)
    controller.start()
    yield mailbox
    controller.stop()


def test_a_code_travels_through_the_broker_a_worker_and_smtp(mailbox: Mailbox) -> None:
    celery_app.conf.task_always_eager = False
    post_json("/auth/email/request", {"email": "anna@example.com", "language": "uk"})
    assert mailbox.envelopes.empty()

    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=60):
        envelope = mailbox.envelopes.get(timeout=60)

    message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.SMTP)
    assert envelope.rcpt_tos == ["anna@example.com"]
    assert message["Subject"].startswith("Ваш код Wortfarbe")
    assert verify_code("anna@example.com", find_code(message["Subject"])).status_code == 200


def test_retries_the_mail_after_a_temporary_smtp_failure(mailbox: Mailbox) -> None:
    mailbox.remaining_failure_count = 2

    post_json("/auth/email/request", {"email": "anna@example.com"})

    assert mailbox.envelopes.qsize() == 1


def test_purges_only_expired_credentials() -> None:
    request_code("expired@example.com")

    with time_machine.travel(time.time() + 181 * 24 * 60 * 60, tick=False):
        request_code("current@example.com")
        purge_expired_credentials()

    assert EmailCode.objects.get().address == "current@example.com"
    assert (RateLimitCounter.objects.count(), Device.objects.count()) == (2, 0)


def test_every_scheduled_task_is_registered() -> None:
    celery_app.loader.import_default_modules()

    assert set(django_settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
