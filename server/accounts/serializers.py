from rest_framework import serializers

from accounts.code_mail import DEFAULT_LANGUAGE
from accounts.email_addresses import normalize_address
from accounts.email_codes import CODE_LENGTH
from core.serializers import PayloadSerializer

MAX_TOKEN_LENGTH = 8192


class GoogleSignInSerializer(PayloadSerializer):
    idToken = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class AppleSignInSerializer(PayloadSerializer):
    idToken = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    authorizationCode = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    nonce = serializers.CharField(max_length=256, help_text="The raw nonce, before hashing.")


class EmailAddressSerializer(PayloadSerializer):
    email = serializers.CharField(max_length=1024)

    def validate_email(self, value: str) -> str:
        return normalize_address(value)


class EmailCodeRequestSerializer(EmailAddressSerializer):
    language = serializers.CharField(
        max_length=16, default=DEFAULT_LANGUAGE, help_text="ISO 639-1 code of the mail's language."
    )


class EmailCodeVerificationSerializer(EmailAddressSerializer):
    code = serializers.RegexField(f"^[0-9]{{{CODE_LENGTH}}}$")


class RefreshTokenSerializer(PayloadSerializer):
    refreshToken = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SessionSerializer(PayloadSerializer):
    userId = serializers.UUIDField(source="user_id")
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")


class SignInResultSerializer(SessionSerializer):
    email = serializers.CharField(allow_null=True, help_text="For display only.")


class AccessTokenSerializer(PayloadSerializer):
    accessToken = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
