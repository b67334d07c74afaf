from django.urls import path

from exports import views

urlpatterns = [
    path("account/exports", views.ExportListView.as_view()),
    path("account/exports/<uuid:export_id>", views.ExportDetailView.as_view()),
]
