import logging
import re

EMAIL_ADDRESS_PATTERN = r"[^\s@<>'\"]{1,64}@[^\s@<>'\"]+"
JWT_PATTERN = r"eyJ[\w-]*\.[\w-]*\.[\w-]*"
SENSITIVE_PATTERN = re.compile(f"{EMAIL_ADDRESS_PATTERN}|{JWT_PATTERN}")


class RedactingFormatter(logging.Formatter):
    """Removes email addresses and JWTs, which SMTP and provider exceptions may quote."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_PATTERN.sub("[redacted]", super().format(record))
