from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.schema import describe_operation
from core.serializers import HealthSerializer


class PublicView(APIView):
    # With an authentication class, a stale bearer token would make the view answer 401.
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @describe_operation("getHealth", responses={200: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Reports whether this process can query the database."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unreachable") from error
        return Response({"healthy": True})


def render_error(code: ErrorCode, message: str) -> JsonResponse:
    error = ApiError(code, message)
    return JsonResponse(error.build_body(), status=error.status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ErrorCode.INVALID_REQUEST, "The request is malformed")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ErrorCode.NOT_FOUND, "The resource does not exist")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ErrorCode.SERVER_ERROR, "The server failed to process the request")
