from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage, default_storage
from django.http import FileResponse, Http404, HttpRequest


class SignedLinkStorage(FileSystemStorage):
    """Local files behind expiring links, like S3's presigned URLs."""

    def url(self, name: str | None) -> str:
        return f"/dev/files/{signing.dumps(name)}"


def download_file(request: HttpRequest, signed_name: str) -> FileResponse:
    try:
        name = signing.loads(signed_name, max_age=settings.EXPORT_LINK_LIFETIME_SECONDS)
        file = default_storage.open(name)
    except (signing.BadSignature, FileNotFoundError) as error:
        raise Http404 from error
    return FileResponse(file, as_attachment=True, filename="wortfarbe.json")
