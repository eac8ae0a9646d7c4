from django.urls import path

from apps.orders.views import documents, orders, shipments

urlpatterns = [
    path("orders", orders.OrderListView.as_view()),
    path("orders/<uuid:order_id>", orders.OrderView.as_view()),
    path("orders/<uuid:order_id>/status", orders.OrderStatusView.as_view()),
    path("orders/<uuid:order_id>/eta", orders.OrderEtaView.as_view()),
    path("orders/<uuid:order_id>/documents", documents.DocumentListView.as_view()),
    path("orders/<uuid:order_id>/documents/<uuid:document_id>", documents.DocumentView.as_view()),
    path("orders/<uuid:order_id>/shipments", shipments.ShipmentListView.as_view()),
    path("shipments/<uuid:shipment_id>", shipments.ShipmentView.as_view()),
    path("shipments/<uuid:shipment_id>/delivery", shipments.ShipmentDeliveryView.as_view()),
    path("shipments/<uuid:shipment_id>/positions", shipments.PositionListView.as_view()),
]
