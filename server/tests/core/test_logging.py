import logging
from smtplib import SMTPRecipientsRefused

import pytest

from core.logging import RedactingFormatter
from tests.support.api import SignedInDevice, get_other_code, request_code, verify_code


def test_a_sign_in_logs_no_address_code_or_token(caplog: pytest.LogCaptureFixture) -> None:
    caplog.set_level(logging.INFO)
    code = request_code("anna@example.com")
    verify_code("anna@example.com", get_other_code(code))
    tokens = verify_code("anna@example.com", code).json()

    assert "/auth/email/verify" in caplog.text
    for secret in ("anna@", code, tokens["accessToken"], tokens["refreshToken"]):
        assert secret not in caplog.text


def test_redacts_addresses_and_tokens_in_tracebacks(
    device: SignedInDevice, caplog: pytest.LogCaptureFixture
) -> None:
    error = SMTPRecipientsRefused({"anna@example.com": (550, b"Unknown")})
    logging.getLogger().error("token %s", device.session.access_token, exc_info=error)

    assert RedactingFormatter().format(caplog.records[0]) == (
        "token [redacted]\nsmtplib.SMTPRecipientsRefused: {'[redacted]': (550, b'Unknown')}"
    )
