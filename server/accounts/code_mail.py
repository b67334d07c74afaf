import json
from pathlib import Path

from django.core.mail import EmailMessage

DEFAULT_LANGUAGE = "en"
TEXTS_BY_LANGUAGE: dict[str, dict[str, str]] = json.loads(
    Path(__file__).with_name("code_mail_texts.json").read_text(encoding="utf-8")
)


def build_code_mail(*, address: str, code: str, language: str) -> EmailMessage:
    """Builds the mail in `language`, or in English for a language that this version lacks."""
    if language not in TEXTS_BY_LANGUAGE:
        language = DEFAULT_LANGUAGE
    texts = TEXTS_BY_LANGUAGE[language]
    return EmailMessage(
        subject=texts["subject"].format(code=code),
        body=f"{texts['instruction']}\n\n{code}\n\n{texts['note']}\n",
        to=[address],
        headers={"Content-Language": language, "Auto-Submitted": "auto-generated"},
    )
