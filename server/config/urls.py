from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("apps.accounts.urls")),
    path("", include("apps.dashboard.urls")),
    path("", include("apps.orders.urls")),
    path("", include("apps.catalog.urls")),
    path("", include("apps.inquiries.urls")),
    path("", include("apps.chat.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.meetings.urls")),
    path("", include("apps.downloads.urls")),
    path("", include("apps.attachments.urls")),
    path("", include("apps.privacy.urls")),
    path("", include("apps.integration.urls")),
    path("", include("apps.common.urls")),
    path("", include("apps.portal.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "apps.common.exception_handlers.handle_bad_request"
handler404 = "apps.common.exception_handlers.handle_not_found"
handler500 = "apps.common.views.handle_uncaught_exception"
