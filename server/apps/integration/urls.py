from django.urls import path

from apps.integration import views

# The `path` converter, because an ERP's order number may contain a slash (2027/0412).
urlpatterns = [
    path("integration/orders", views.AppOrderListView.as_view()),
    path("integration/orders/<path:number>/documents", views.OrderDocumentListView.as_view()),
    path("integration/orders/<path:number>", views.OrderUpsertView.as_view()),
    path("integration/positions", views.PositionBatchView.as_view()),
]
