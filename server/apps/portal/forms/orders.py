from decimal import Decimal
from typing import Any
from uuid import uuid4

from django import forms

from apps.common.dates import validate_year
from apps.orders.models import DocumentKind, Order, Unit
from apps.orders.quantities import parse_quantity
from apps.orders.transitions import get_next_statuses
from apps.portal.forms.products import FileForm
from apps.portal.forms.widgets import DateInput


class QuantityField(forms.CharField):
    def clean(self, value: Any) -> Decimal:
        try:
            return parse_quantity(super().clean(value))
        except ValueError as error:
            raise forms.ValidationError(str(error)) from error


class NoteField(forms.CharField):
    def __init__(self) -> None:
        super().__init__(
            max_length=500,
            required=False,
            widget=forms.Textarea({"rows": 2}),
            help_text="The customer sees this in the order's history.",
        )


class ClientIdField(forms.CharField):
    """Identifies one rendering of a form, so that submitting it twice creates one record."""

    def __init__(self) -> None:
        super().__init__(max_length=64, required=False, initial=uuid4, widget=forms.HiddenInput)


class NoteForm(forms.Form):
    note = NoteField()


class StatusForm(forms.Form):
    status = forms.ChoiceField(
        label="New status",
        error_messages={"invalid_choice": "This order can no longer move to that status."},
    )
    note = NoteField()

    def __init__(self, *, order: Order, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        choices = [(status.value, status.label) for status in get_next_statuses(order.status)]
        self.fields["status"].choices = choices  # type: ignore[attr-defined]


class EtaForm(forms.Form):
    eta = forms.DateField(
        label="ETA",
        required=False,
        widget=DateInput,
        validators=[validate_year],
        help_text="Leave it empty if the date is not known.",
    )
    reason = NoteField()


class OrderLineForm(forms.Form):
    quantity = QuantityField(help_text="Shown as entered, such as 12.500.")
    unit = forms.ChoiceField(choices=Unit.choices)


class DocumentForm(FileForm):
    client_id = ClientIdField()
    kind = forms.ChoiceField(choices=DocumentKind.choices)
    title = forms.CharField(
        max_length=200, required=False, help_text="Leave it empty to use the kind."
    )
    lot_number = forms.CharField(
        max_length=60, required=False, help_text="For a certificate of analysis only."
    )
