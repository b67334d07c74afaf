from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.schema import describe_operation
from exports.models import Export
from exports.serializers import ExportSerializer
from exports.services import request_export


class ExportListView(APIView):
    @describe_operation("requestExport", request=None, responses={202: ExportSerializer})
    def post(self, request: Request) -> Response:
        export = request_export(user=get_request_user(request))
        return Response(ExportSerializer(export, context={"request": request}).data, status=202)


class ExportDetailView(APIView):
    @describe_operation("getExport", responses={200: ExportSerializer})
    def get(self, request: Request, export_id: UUID) -> Response:
        export = get_object_or_404(
            Export, id=export_id, user=get_request_user(request), expires_at__gt=timezone.now()
        )
        serializer = ExportSerializer(export, context={"request": request})
        return Response(serializer.data, headers={"Cache-Control": "no-store"})
