import secrets
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import EmailCode
from accounts.rate_limits import DAY_SECONDS, HOUR_SECONDS, RateLimit, count_event, count_failure
from accounts.tasks import send_code_mail
from core.errors import ApiError, ErrorCode
from core.task_queue import enqueue_task

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", 5, HOUR_SECONDS)
FAILURES_PER_ADDRESS = RateLimit("code_failures_per_address", 25, DAY_SECONDS)
# A language class shares one IP address.
REQUESTS_PER_IP = RateLimit("code_requests_per_ip", 60, HOUR_SECONDS)
FAILURES_PER_IP = RateLimit("code_failures_per_ip", 100, HOUR_SECONDS)


def compute_code_hmac(address: str, code: str) -> str:
    return salted_hmac("email_code", f"{address}:{code}", algorithm="sha256").hexdigest()


def request_email_code(*, address: str, language: str, client_ip: str) -> None:
    """Replaces the code of `address` and mails it. Never reads the user table."""
    count_event(REQUESTS_PER_IP, client_ip)
    count_event(REQUESTS_PER_ADDRESS, address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    email_code = EmailCode(
        address=address,
        code_hmac=compute_code_hmac(address, code),
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    EmailCode.objects.bulk_create(
        [email_code],
        update_conflicts=True,
        update_fields=["code_hmac", "attempt_count", "expires_at"],
    )
    enqueue_task(send_code_mail, address=address, code=code, language=language)


def verify_email_code(*, address: str, code: str, client_ip: str) -> None:
    """Consumes the code or raises. Must run outside a transaction, so that attempts persist."""
    with count_failure(FAILURES_PER_IP, client_ip):
        stored_code = EmailCode.objects.filter(
            address=address, expires_at__gt=timezone.now()
        ).first()
        if stored_code is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "No unexpired code exists for this address")
        with count_failure(FAILURES_PER_ADDRESS, address):
            consume_code(stored_code, code)


def consume_code(stored_code: EmailCode, code: str) -> None:
    same_code = EmailCode.objects.filter(pk=stored_code.pk, code_hmac=stored_code.code_hmac)
    with_attempts_left = same_code.filter(attempt_count__lt=MAX_ATTEMPT_COUNT)
    if not with_attempts_left.update(attempt_count=F("attempt_count") + 1):
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"A code allows {MAX_ATTEMPT_COUNT} attempts")
    code_hmac = compute_code_hmac(stored_code.address, code)
    if not constant_time_compare(code_hmac, stored_code.code_hmac):
        raise ApiError(ErrorCode.CODE_INCORRECT, "code does not match")
    deleted_count, _ = same_code.delete()
    if not deleted_count:
        raise ApiError(ErrorCode.CODE_EXPIRED, "A concurrent request consumed the code")
