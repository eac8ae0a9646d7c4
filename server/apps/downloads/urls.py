from django.urls import path

from apps.downloads import views

urlpatterns = [
    path("files/<str:kind>/<uuid:file_id>", views.FileView.as_view()),
    path("downloads", views.DownloadListView.as_view()),
    path("downloads/withdrawn", views.WithdrawnDownloadListView.as_view()),
    path("downloads/<uuid:download_id>", views.DownloadView.as_view()),
]
