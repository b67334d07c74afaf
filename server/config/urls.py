from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("exports.urls")),
    path("", include("sync.urls")),
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
