from django.urls import path

from apps.meetings import views

urlpatterns = [
    path("meetings", views.MeetingListView.as_view()),
    path("meetings/<uuid:meeting_id>", views.MeetingView.as_view()),
]
