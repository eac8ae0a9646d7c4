from django.contrib import admin
from django.db.models import Q

from apps.orders.alerts import describe_lines
from apps.orders.models import Order, OrderStatus
from apps.portal.admin.base import COMPANY_FILTER, ITEM, RECORD, ConditionFilter, LargeTableAdmin
from apps.portal.pages import documents, orders, shipments
from apps.portal.selectors.orders import IS_SHIPPED_WITHOUT_LOT, build_delayed_condition
from apps.portal.templatetags.portal import render_order_status


class StatusFilter(ConditionFilter):
    title = parameter_name = "status"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        return {value: (label, Q(status=value)) for value, label in OrderStatus.choices}


class ProblemFilter(ConditionFilter):
    title = parameter_name = "problem"

    def get_options(self) -> dict[str, tuple[str, Q]]:
        return {
            "delayed": ("Delayed", build_delayed_condition()),
            "no_lot": ("Shipped, no lot", IS_SHIPPED_WITHOUT_LOT),
        }


@admin.register(Order)
class OrderAdmin(LargeTableAdmin):
    pages = {
        "change": (f"{RECORD}/change/", orders.OrderDetailPage),
        "status": (f"{RECORD}/status/", orders.ChangeStatusPage),
        "eta": (f"{RECORD}/eta/", orders.ChangeEtaPage),
        "correct_line": (f"{RECORD}/lines/{ITEM}/", orders.CorrectOrderLinePage),
        "add_shipment": (f"{RECORD}/shipments/add/", shipments.AddShipmentPage),
        "correct_shipment": (f"{RECORD}/shipments/{ITEM}/", shipments.CorrectShipmentPage),
        "deliver_shipment": (f"{RECORD}/shipments/{ITEM}/deliver/", shipments.DeliverShipmentPage),
        "void_shipment": (f"{RECORD}/shipments/{ITEM}/void/", shipments.VoidShipmentPage),
        "add_document": (f"{RECORD}/documents/add/", documents.AddDocumentPage),
        "download_document": (f"{RECORD}/documents/{ITEM}/", documents.DownloadDocumentPage),
        "withdraw_document": (
            f"{RECORD}/documents/{ITEM}/withdraw/",
            documents.WithdrawDocumentPage,
        ),
    }
    list_display = ("number", "company", "describe_items", "order_date", "eta", "render_status")
    list_select_related = ("company",)
    list_filter = (StatusFilter, ProblemFilter, COMPANY_FILTER)
    ordering = ("-order_date", "-created_at", "-id")
    search_help_text = "Number, PO, product, shipment or lot"
    empty_hint = "Orders come from an import, from your ERP or from customers in the app."

    @admin.display(description="Items")
    def describe_items(self, order: Order) -> str:
        return describe_lines(order)

    @admin.display(description="Status")
    def render_status(self, order: Order) -> str:
        return render_order_status(order.status)
