from django.urls import path

from apps.attachments import views

urlpatterns = [path("attachments", views.AttachmentListView.as_view())]
