"""Positions write no history and publish no change: the tracking screen polls for them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from django.utils import timezone

from apps.common.errors import ConflictError, InvalidFieldError
from apps.orders.coordinates import validate_coordinates
from apps.orders.models import OrderStatus, Position, Shipment
from apps.orders.trails import Fix

MAX_CLOCK_SKEW = timedelta(minutes=2)
# Trackers whose clock was never set report 1970 or 1980.
MIN_FIX_TIME = datetime(2000, 1, 1, tzinfo=UTC)
INSERT_BATCH_SIZE = 2000


def validate_fix(fix: Fix, *, field_prefix: str = "") -> None:
    validate_coordinates(fix.lat, fix.lng, field_prefix=field_prefix)
    if fix.at > timezone.now() + MAX_CLOCK_SKEW:
        raise InvalidFieldError(f"{field_prefix}at", "A position's time can't be in the future.")
    if fix.at < MIN_FIX_TIME:
        raise InvalidFieldError(f"{field_prefix}at", "This time is too far in the past.")


def record_positions(*, shipment: Shipment, fixes: Sequence[Fix]) -> None:
    """Store all of `fixes` or none. A fix whose time the shipment already has is ignored."""
    for fix in fixes:
        validate_fix(fix)
    if shipment.delivered_at or shipment.order.status == OrderStatus.CANCELLED:
        raise ConflictError("tracking_unavailable", "This shipment is no longer on its way.")
    insert_positions([(shipment, fix) for fix in fixes])


def route_positions(*, fixes: Sequence[tuple[str, Fix]]) -> list[int]:
    """Store each (carrier reference, fix) on the shipments that travel with that reference.

    Returns the number of matching shipments per fix. Errors name `positions.<index>.<field>`.
    """
    for index, (_, fix) in enumerate(fixes):
        validate_fix(fix, field_prefix=f"positions.{index}.")

    shipments_by_carrier_ref = defaultdict(list)
    for shipment in Shipment.objects.select_related("order").filter(
        carrier_ref__in={carrier_ref for carrier_ref, _ in fixes if carrier_ref},
        order__status=OrderStatus.IN_TRANSIT,
        delivered_at=None,
        voided_at=None,
    ):
        shipments_by_carrier_ref[shipment.carrier_ref].append(shipment)

    # Trucks and containers are reused, so an older fix belongs to an earlier trip.
    matches_per_fix = [
        [
            (shipment, fix)
            for shipment in shipments_by_carrier_ref[carrier_ref]
            if fix.at > shipment.created_at
        ]
        for carrier_ref, fix in fixes
    ]
    insert_positions([match for matches in matches_per_fix for match in matches])
    return [len(matches) for matches in matches_per_fix]


def insert_positions(matches: list[tuple[Shipment, Fix]]) -> None:
    positions = [
        Position(shipment=shipment, company_id=shipment.order.company_id, **fix._asdict())
        for shipment, fix in matches
    ]
    # A fixed insertion order keeps overlapping batches from deadlocking on the unique index.
    positions.sort(key=lambda position: (position.shipment_id, position.at))
    Position.objects.bulk_create(positions, ignore_conflicts=True, batch_size=INSERT_BATCH_SIZE)
