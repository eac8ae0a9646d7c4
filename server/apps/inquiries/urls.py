from django.urls import path

from apps.inquiries import views

urlpatterns = [
    path("inquiries", views.InquiryListView.as_view()),
    path("inquiries/counts", views.InquiryCountsView.as_view()),
    path("inquiries/<uuid:inquiry_id>", views.InquiryDetailView.as_view()),
    path("inquiries/<uuid:inquiry_id>/messages", views.InquiryMessageListView.as_view()),
    path("inquiries/<uuid:inquiry_id>/status", views.InquiryStatusView.as_view()),
]
