from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/ack", views.AcknowledgementView.as_view()),
    path("devices/<uuid:push_token>", views.DeviceView.as_view()),
]
