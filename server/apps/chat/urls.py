from django.urls import path

from apps.chat import views

urlpatterns = [
    path("chat", views.ChatView.as_view()),
    path("conversations", views.ConversationListView.as_view()),
]
