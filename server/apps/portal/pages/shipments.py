from functools import cached_property
from typing import Any

from django import forms
from django.shortcuts import get_object_or_404

from apps.orders.models import Shipment
from apps.orders.services.shipments import (
    correct_shipment,
    create_shipment,
    deliver_shipment,
    void_shipment,
)
from apps.portal.forms.orders import NoteForm
from apps.portal.forms.shipments import NewShipmentForm, ShipmentCorrectionForm
from apps.portal.pages.orders import OrderPage


class AddShipmentPage(OrderPage):
    template_name = "portal/order/shipment_form.html"
    title = submit_label = "Add shipment"
    description = "The customer is notified. The order's status stays as it is."
    form_class = NewShipmentForm
    success_message = "The shipment is added."

    def get_initial(self) -> dict[str, Any]:
        return {"destination_name": self.record.ship_to}

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "order": self.record}

    def save(self, form: NewShipmentForm) -> None:
        create_shipment(order=self.record, actor=self.administrator, **form.cleaned_data)


class ShipmentPage(OrderPage):
    @cached_property
    def item(self) -> Shipment:
        return get_object_or_404(self.record.shipments, id=self.kwargs["item_id"])


class CorrectShipmentPage(ShipmentPage):
    template_name = "portal/order/shipment_form.html"
    title = "Correct shipment"
    description = "The customer is notified of a change."
    form_class = ShipmentCorrectionForm

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "shipment": self.item}

    def save(self, form: ShipmentCorrectionForm) -> None:
        correct_shipment(shipment=self.item, actor=self.administrator, **form.cleaned_data)


class DeliverShipmentPage(ShipmentPage):
    title = submit_label = "Mark as delivered"
    description = "The customer is notified, and tracking of this shipment ends."
    success_message = "The shipment is marked as delivered."

    def save(self, form: forms.Form) -> None:
        deliver_shipment(shipment=self.item, actor=self.administrator)


class VoidShipmentPage(ShipmentPage):
    title = submit_label = "Void shipment"
    description = "It leaves the app and the lot search, and stays in the order's history."
    form_class = NoteForm
    success_message = "The shipment is voided."
    is_destructive = True

    def save(self, form: NoteForm) -> None:
        void_shipment(shipment=self.item, actor=self.administrator, **form.cleaned_data)
