import idna
from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from core.errors import ApiError, ErrorCode

MAX_ADDRESS_LENGTH = 254


def normalize_address(raw_address: str) -> str:
    """Returns the trimmed, lowercase, IDNA-encoded address, or raises `invalid_email`."""
    invalid_email = ApiError(ErrorCode.INVALID_EMAIL, "email must be a valid email address")
    local_part, _, domain = raw_address.strip().lower().rpartition("@")
    try:
        address = f"{local_part}@{idna.encode(domain, uts46=True).decode('ascii')}"
        validate_email(address)
    except (UnicodeError, ValidationError) as error:
        raise invalid_email from error
    # A quoted local part is another spelling of a mailbox, with rate limits of its own.
    if len(address) > MAX_ADDRESS_LENGTH or not address.isascii() or address.startswith('"'):
        raise invalid_email
    return address
