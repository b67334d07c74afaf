from django.core.files.storage import default_storage
from rest_framework import serializers

from core.serializers import PayloadSerializer
from exports.models import Export, ExportStatus


class ExportSerializer(PayloadSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices)
    url = serializers.SerializerMethodField(help_text="An expiring link, once the file is ready.")

    def get_url(self, export: Export) -> str | None:
        if export.status != ExportStatus.READY:
            return None
        file_url = default_storage.url(export.file_name)
        return str(self.context["request"].build_absolute_uri(file_url))
