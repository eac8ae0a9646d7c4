from django.urls import path

from apps.privacy import views

urlpatterns = [path("deletion-requests", views.DeletionRequestListView.as_view())]
