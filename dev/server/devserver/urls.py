from django.urls import path

from config import urls
from devserver import identity_provider, storage

urlpatterns = [
    *urls.urlpatterns,
    path("dev/files/<signed_name>", storage.download_file),
    path("dev/google/credential", identity_provider.issue_google_credential),
    path("dev/google/certs", identity_provider.get_google_certificates),
    path("dev/apple/credential", identity_provider.issue_apple_credential),
    path("dev/apple/keys", identity_provider.get_apple_keys),
    path("dev/apple/token", identity_provider.exchange_apple_code),
    path("dev/apple/revoke", identity_provider.revoke_apple_token),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
