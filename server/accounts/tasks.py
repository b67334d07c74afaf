import requests
from celery import shared_task
from django.utils import timezone

from accounts.code_mail import build_code_mail
from accounts.models import Device, EmailCode, RateLimitCounter
from accounts.providers import apple


# SMTPException is an OSError. The retries end within the code's lifetime.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=6)
def send_code_mail(*, address: str, code: str, language: str) -> None:
    build_code_mail(address=address, code=code, language=language).send()


@shared_task(autoretry_for=(requests.RequestException,), retry_backoff=30, max_retries=12)
def revoke_apple_token(*, client_id: str, refresh_token: str) -> None:
    apple.revoke_token(client_id=client_id, refresh_token=refresh_token)


@shared_task
def purge_expired_credentials() -> None:
    for model in (EmailCode, RateLimitCounter, Device):
        model.objects.filter(expires_at__lte=timezone.now()).delete()
