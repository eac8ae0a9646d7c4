from django.urls import path

from apps.dashboard import views

urlpatterns = [
    path("dashboard", views.DashboardView.as_view()),
    path("calendar", views.CalendarView.as_view()),
]
