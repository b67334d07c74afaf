from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class TerminalEmailBackend(BaseEmailBackend):
    """Prints the subject, which holds the code. Django's console backend would MIME-encode it."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(f"Mail to {', '.join(message.to)}: {message.subject}", flush=True)
        return len(email_messages)
