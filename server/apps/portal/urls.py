from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

from apps.portal.pages.lots import LotSearchPage
from apps.portal.pages.passwords import ChangePasswordPage, ForgotPasswordPage

redirect_to_home = RedirectView.as_view(pattern_name="admin:index")

urlpatterns = [
    path("", redirect_to_home),
    path("admin", redirect_to_home),
    path("admin/forgot-password/", ForgotPasswordPage.as_view(), name="portal_forgot_password"),
    # Precedes the admin site's page of the same path, which would not revoke sign-ins.
    path("admin/password_change/", admin.site.admin_view(ChangePasswordPage.as_view())),
    path("admin/lots/", admin.site.admin_view(LotSearchPage.as_view()), name="portal_lot_search"),
]
