from dataclasses import dataclass

from accounts.models import Provider


@dataclass(frozen=True)
class Identity:
    """A verified identity. `email` is only shown in the app and never selects an account."""

    provider: Provider
    subject: str
    email: str | None
