from dataclasses import asdict

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import get_request_user
from accounts.email_codes import request_email_code, verify_email_code
from accounts.models import Provider
from accounts.providers import apple, google
from accounts.providers.identity import Identity
from accounts.rate_limits import get_client_ip
from accounts.services import delete_account, sign_in, sign_in_with_apple
from accounts.sessions import Session, end_session, refresh_session
from core.schema import describe_operation
from core.views import PublicView

SIGN_IN_RESPONSES = {200: serializers.SignInResultSerializer}


def render_sign_in(session: Session, identity: Identity) -> Response:
    result = {**asdict(session), "email": identity.email}
    return Response(serializers.SignInResultSerializer(result).data)


class GoogleSignInView(PublicView):
    @describe_operation(
        "signInWithGoogle", request=serializers.GoogleSignInSerializer, responses=SIGN_IN_RESPONSES
    )
    def post(self, request: Request) -> Response:
        body = serializers.GoogleSignInSerializer.parse(request.data)
        identity = google.verify_id_token(body["idToken"])
        return render_sign_in(sign_in(identity=identity), identity)


class AppleSignInView(PublicView):
    @describe_operation(
        "signInWithApple", request=serializers.AppleSignInSerializer, responses=SIGN_IN_RESPONSES
    )
    def post(self, request: Request) -> Response:
        body = serializers.AppleSignInSerializer.parse(request.data)
        identity, client_id = apple.verify_id_token(id_token=body["idToken"], nonce=body["nonce"])
        session = sign_in_with_apple(
            identity=identity, client_id=client_id, authorization_code=body["authorizationCode"]
        )
        return render_sign_in(session, identity)


class EmailCodeRequestView(PublicView):
    @describe_operation(
        "requestEmailCode", request=serializers.EmailCodeRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = serializers.EmailCodeRequestSerializer.parse(request.data)
        request_email_code(
            address=body["email"], language=body["language"], client_ip=get_client_ip(request)
        )
        return Response(status=204)


class EmailCodeVerificationView(PublicView):
    @describe_operation(
        "verifyEmailCode",
        request=serializers.EmailCodeVerificationSerializer,
        responses=SIGN_IN_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        body = serializers.EmailCodeVerificationSerializer.parse(request.data)
        address = body["email"]
        verify_email_code(address=address, code=body["code"], client_ip=get_client_ip(request))
        identity = Identity(Provider.EMAIL, subject=address, email=address)
        return render_sign_in(sign_in(identity=identity), identity)


class RefreshView(PublicView):
    @describe_operation(
        "refreshSession",
        request=serializers.RefreshTokenSerializer,
        responses={200: serializers.SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        body = serializers.RefreshTokenSerializer.parse(request.data)
        session = refresh_session(refresh_token=body["refreshToken"])
        return Response(serializers.SessionSerializer(session).data)


class SignOutView(PublicView):
    @describe_operation(
        "signOut", request=serializers.RefreshTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = serializers.RefreshTokenSerializer.parse(request.data)
        end_session(refresh_token=body["refreshToken"])
        return Response(status=204)


class AccountView(APIView):
    @describe_operation("deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user_id=get_request_user(request).id)
        return Response(status=204)
