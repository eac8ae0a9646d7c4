from typing import Any

from django import forms

from apps.common.dates import validate_year
from apps.orders.models import Order, Shipment, ShipmentMode
from apps.orders.quantities import format_quantity
from apps.portal.forms.orders import ClientIdField, NoteField, QuantityField
from apps.portal.forms.widgets import Column, DateInput, RowsWidget


class ShipmentLineForm(forms.Form):
    order_line_id = forms.UUIDField(error_messages={"required": "Choose an item."})
    quantity = QuantityField(error_messages={"required": "Enter a quantity."})
    lot_number = forms.CharField(max_length=60, required=False)
    best_before = forms.DateField(required=False, validators=[validate_year])


class ShipmentLinesField(forms.Field):
    def clean(self, value: list[dict[str, str]]) -> list[dict[str, Any]]:
        line_forms = [ShipmentLineForm(row) for row in value]
        messages = [
            f"Row {row_number}: {errors[0]}"
            for row_number, form in enumerate(line_forms, start=1)
            for errors in form.errors.values()
        ]
        if messages:
            raise forms.ValidationError(messages)
        return [form.cleaned_data for form in line_forms]


class ShipmentForm(forms.Form):
    number = forms.CharField(max_length=60, required=False, help_text="Assigned if left empty.")
    mode = forms.ChoiceField(choices=ShipmentMode.choices)
    carrier_ref = forms.CharField(label="Carrier reference", max_length=60, required=False)
    eta = forms.DateField(label="ETA", required=False, widget=DateInput, validators=[validate_year])
    destination_name = forms.CharField(label="Destination", max_length=300, required=False)
    destination_lat = forms.FloatField(label="Latitude", required=False)
    destination_lng = forms.FloatField(label="Longitude", required=False)
    lines = ShipmentLinesField(label="Items", required=False)

    def __init__(self, *, order: Order, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        choices = [
            (str(line.id), f"{line} ({format_quantity(line.quantity)} {line.unit})")
            for line in order.lines.order_by("line_number")
        ]
        columns = [
            Column("order_line_id", "Item", "select", choices),
            Column("quantity", "Quantity"),
            Column("lot_number", "Lot number"),
            Column("best_before", "Best before", "date"),
        ]
        self.fields["lines"].widget = RowsWidget(columns, add_label="Add item")


class NewShipmentForm(ShipmentForm):
    client_id = ClientIdField()


class ShipmentCorrectionForm(ShipmentForm):
    number = forms.CharField(max_length=60)
    note = NoteField()

    def __init__(self, *, shipment: Shipment, **kwargs: Any) -> None:
        super().__init__(order=shipment.order, **kwargs)
        self.initial = forms.model_to_dict(shipment)
        self.initial["lines"] = [
            {
                "order_line_id": str(line.order_line_id),
                "quantity": format_quantity(line.quantity),
                "lot_number": line.lot_number,
                "best_before": line.best_before.isoformat() if line.best_before else "",
            }
            for line in shipment.lines.order_by("order_line__line_number", "lot_number")
        ]
