from django.urls import path

from apps.accounts import pages, views

urlpatterns = [
    path("me", views.MeView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/forgot", views.ForgotPasswordView.as_view()),
    path("password/<uidb64>/<token>", pages.SetPasswordPage.as_view(), name="set_password"),
]
