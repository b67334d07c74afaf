from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/google", views.GoogleSignInView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/email/request", views.EmailCodeRequestView.as_view()),
    path("auth/email/verify", views.EmailCodeVerificationView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
