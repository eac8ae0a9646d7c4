from functools import cached_property
from typing import Any

from django.db.models import Q, Sum
from django.shortcuts import get_object_or_404

from apps.orders.models import OPEN_STATUSES, Order, OrderLine
from apps.orders.quantities import format_quantity
from apps.orders.selectors import prefetch_shipment_lines
from apps.orders.services.orders import change_order_eta, change_order_status
from apps.portal.forms.orders import EtaForm, OrderLineForm, StatusForm
from apps.portal.pages.base import RecordFormPage, RecordPage
from apps.portal.services.orders import correct_order_line


class OrderDetailPage(RecordPage[Order]):
    model = Order
    template_name = "portal/order/detail.html"
    title = "Order"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        order = self.record
        shipped_quantity = Sum(
            "shipment_lines__quantity", filter=Q(shipment_lines__shipment__voided_at=None)
        )
        return super().get_context_data(
            order=order,
            is_open=order.status in OPEN_STATUSES,
            lines=order.lines.annotate(shipped_quantity=shipped_quantity).order_by("line_number"),
            shipments=prefetch_shipment_lines(order.shipments.order_by("created_at", "number")),
            documents=order.documents.order_by("-created_at"),
            events=order.events.select_related("actor", "shipment", "document").order_by("-at"),
            **kwargs,
        )


class OrderPage(RecordFormPage[Order]):
    model = Order


class ChangeStatusPage(OrderPage):
    title = submit_label = "Change status"
    description = "The customer is notified. A status can't be moved back."
    form_class = StatusForm
    success_message = "The status is changed."

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "order": self.record}

    def save(self, form: StatusForm) -> None:
        change_order_status(order=self.record, actor=self.administrator, **form.cleaned_data)


class ChangeEtaPage(OrderPage):
    title = submit_label = "Change ETA"
    description = "The customer is notified of the new date."
    form_class = EtaForm
    success_message = "The ETA is saved."

    def get_initial(self) -> dict[str, Any]:
        return {"eta": self.record.eta}

    def save(self, form: EtaForm) -> None:
        change_order_eta(order=self.record, actor=self.administrator, **form.cleaned_data)


class CorrectOrderLinePage(OrderPage):
    title = "Correct quantity"
    description = "Correct it in your ERP too, or its next update brings the old quantity back."
    form_class = OrderLineForm
    success_message = "The quantity is saved."

    @cached_property
    def item(self) -> OrderLine:
        return get_object_or_404(self.record.lines, id=self.kwargs["item_id"])

    def get_initial(self) -> dict[str, Any]:
        return {"quantity": format_quantity(self.item.quantity), "unit": self.item.unit}

    def save(self, form: OrderLineForm) -> None:
        correct_order_line(line=self.item, **form.cleaned_data)

    def describe_change(self) -> str:
        previous, current = self.item, OrderLine.objects.get(id=self.item.id)
        return (
            f"Line {current.line_number} changed from {format_quantity(previous.quantity)} "
            f"{previous.unit} to {format_quantity(current.quantity)} {current.unit}"
        )
