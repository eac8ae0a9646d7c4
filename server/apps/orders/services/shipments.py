from collections.abc import Sequence
from datetime import date, datetime
from itertools import count
from typing import TypedDict, Unpack

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ConflictError, InvalidFieldError, NotFoundError
from apps.orders.coordinates import validate_coordinates
from apps.orders.models import Order, OrderEventKind, OrderStatus, Shipment
from apps.orders.services.history import lock_order, record_event
from apps.orders.services.shipment_lines import ShipmentLineValues, replace_shipment_lines
from apps.orders.services.summaries import refresh_order_summaries


class ShipmentValues(TypedDict, total=False):
    number: str
    mode: str
    carrier_ref: str
    destination_name: str
    destination_lat: float | None
    destination_lng: float | None
    eta: date | None
    delivered_at: datetime | None


@transaction.atomic
def create_shipment(
    *,
    order: Order,
    lines: Sequence[ShipmentLineValues] = (),
    client_id: str = "",
    actor: User | None = None,
    **values: Unpack[ShipmentValues],
) -> tuple[Shipment, bool]:
    """Return the shipment and whether it is new. A repeated `client_id` returns the stored one."""
    lock_order(order)
    if client_id and (stored := order.shipments.filter(client_id=client_id).first()):
        return stored, False
    if order.status == OrderStatus.CANCELLED:
        raise ConflictError("order_closed", "This order was cancelled, so it can't be shipped.")

    shipment = Shipment(order=order, company_id=order.company_id, client_id=client_id, **values)
    shipment.number = shipment.number or generate_shipment_number(order)
    shipment.destination_name = shipment.destination_name or order.ship_to
    if order.status == OrderStatus.DELIVERED:
        shipment.delivered_at = shipment.delivered_at or order.delivered_at or timezone.now()
    validate_shipment(shipment)
    shipment.save()
    replace_shipment_lines(shipment, lines)
    record_shipment_event(shipment, OrderEventKind.SHIPMENT_ADDED, actor, to_eta=shipment.eta)
    return shipment, True


@transaction.atomic
def correct_shipment(
    *,
    shipment: Shipment,
    lines: Sequence[ShipmentLineValues] | None = None,
    note: str = "",
    actor: User | None = None,
    **values: Unpack[ShipmentValues],
) -> None:
    """Apply `values`, and `lines` unless it is None. Repeating stored values writes nothing."""
    lock_shipment(shipment)
    previous_eta = shipment.eta
    changes = {name: value for name, value in values.items() if getattr(shipment, name) != value}
    for name, value in changes.items():
        setattr(shipment, name, value)
    validate_shipment(shipment)
    has_new_lines = lines is not None and replace_shipment_lines(shipment, lines)
    if not changes and not has_new_lines:
        return

    shipment.save(update_fields=changes)
    etas = {"from_eta": previous_eta, "to_eta": shipment.eta} if "eta" in changes else {}
    record_shipment_event(shipment, OrderEventKind.SHIPMENT_CORRECTED, actor, note=note, **etas)


@transaction.atomic
def deliver_shipment(
    *, shipment: Shipment, delivered_at: datetime | None = None, actor: User | None = None
) -> None:
    """Mark `shipment` delivered, once. The order's status stays as it is."""
    lock_shipment(shipment)
    if shipment.delivered_at:
        return
    if shipment.order.status == OrderStatus.CANCELLED:
        raise ConflictError("order_closed", "This order was cancelled, so it can't be delivered.")
    shipment.delivered_at = delivered_at or timezone.now()
    shipment.save(update_fields=["delivered_at"])
    record_shipment_event(shipment, OrderEventKind.SHIPMENT_DELIVERED, actor)


@transaction.atomic
def void_shipment(*, shipment: Shipment, note: str = "", actor: User | None = None) -> None:
    lock_shipment(shipment)
    shipment.voided_at = timezone.now()
    shipment.save(update_fields=["voided_at"])
    record_shipment_event(shipment, OrderEventKind.SHIPMENT_VOIDED, actor, note=note)


def lock_shipment(shipment: Shipment) -> None:
    """Lock the order of `shipment` and reload both. A voided shipment counts as missing."""
    order = shipment.order
    lock_order(order)
    shipment.refresh_from_db()
    shipment.order = order
    if shipment.voided_at:
        raise NotFoundError("This shipment was removed.")


def generate_shipment_number(order: Order) -> str:
    used_numbers = set(order.shipments.values_list("number", flat=True))
    numbers = (f"{order.number}-{index}" for index in count(len(used_numbers) + 1))
    return next(number for number in numbers if number not in used_numbers)


def validate_shipment(shipment: Shipment) -> None:
    if not shipment.number:
        raise InvalidFieldError("number", "Enter a shipment number.")
    if shipment.order.shipments.filter(number=shipment.number).exclude(id=shipment.id).exists():
        raise InvalidFieldError("number", "This number was already used for this order.")
    lat, lng = shipment.destination_lat, shipment.destination_lng
    if lat is not None and lng is not None:
        validate_coordinates(lat, lng, field_prefix="destination.")
    elif lat is not None or lng is not None:
        missing_field = "destination.lat" if lat is None else "destination.lng"
        raise InvalidFieldError(missing_field, "Enter both latitude and longitude, or neither.")


def record_shipment_event(
    shipment: Shipment, kind: OrderEventKind, actor: User | None, **fields: object
) -> None:
    refresh_order_summaries(order_ids=[shipment.order_id])
    record_event(shipment.order, kind, actor=actor, shipment=shipment, **fields)
