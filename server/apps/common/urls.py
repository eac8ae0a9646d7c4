from django.urls import path

from apps.common import views

urlpatterns = [
    path("health/live", views.LivenessView.as_view()),
    path("health/ready", views.ReadinessView.as_view()),
]
