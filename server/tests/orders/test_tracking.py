from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from apps.common.errors import InvalidFieldError
from apps.orders.models import Position
from apps.orders.services.positions import record_positions, route_positions
from apps.orders.trails import Fix
from tests.orders.factories import PositionFactory, ShipmentFactory

START_TIME = datetime(2025, 1, 1, tzinfo=UTC)
EARLIER = {"lat": 14.6, "lng": 120.9, "at": "2025-01-01T08:00:00.123456Z"}
LATER = {"lat": 29.8, "lng": 126.2, "at": "2025-01-03T08:00:00Z"}


def build_fixes(count):
    return [
        Fix(10 + index / 1000, 20 + index % 7, START_TIME + timedelta(minutes=index))
        for index in range(count)
    ]


def create_routed_shipment(**values):
    defaults = {"carrier_ref": "MSKU", "order__status": "in_transit", "created_at": START_TIME}
    return ShipmentFactory(**defaults | values)


def test_trail_is_ordered_by_fix_time_without_duplicates(manager_api, shipment):
    url = f"/shipments/{shipment.id}"
    manager_api.post(f"{url}/positions", LATER)
    manager_api.post(f"{url}/positions", EARLIER)
    manager_api.post(f"{url}/positions", LATER)

    assert manager_api.get(url).json()["trail"] == [EARLIER, LATER]


def test_position_is_latest_fix(customer_api, shipment):
    PositionFactory(shipment=shipment, **LATER)
    PositionFactory(shipment=shipment, **EARLIER)

    body = customer_api.get(f"/shipments/{shipment.id}").json()

    assert (body["lat"], body["lng"], body["positionAt"]) == tuple(LATER.values())


def test_late_fix_appears_in_trail_that_was_already_served(customer_api, shipment):
    PositionFactory(shipment=shipment, **LATER)
    customer_api.get(f"/shipments/{shipment.id}")
    PositionFactory(shipment=shipment, **EARLIER)

    assert customer_api.get(f"/shipments/{shipment.id}").json()["trail"] == [EARLIER, LATER]


def test_position_is_null_before_first_fix(customer_api, shipment):
    body = customer_api.get(f"/shipments/{shipment.id}").json()

    assert (body["lat"], body["lng"], body["positionAt"], body["trail"]) == (None, None, None, [])


@pytest.mark.parametrize(
    ("status", "delivered_at"), [("shipped", None), ("delivered", None), ("in_transit", START_TIME)]
)
def test_tracking_returns_409_unless_in_transit(customer_api, company, status, delivered_at):
    shipment = ShipmentFactory(
        order__company=company, order__status=status, delivered_at=delivered_at
    )

    response = customer_api.get(f"/shipments/{shipment.id}")

    assert (response.status_code, response.json()["code"]) == (409, "tracking_unavailable")


def test_long_trail_is_reduced_to_500_points(customer_api, shipment):
    record_positions(shipment=shipment, fixes=build_fixes(2000))

    assert len(customer_api.get(f"/shipments/{shipment.id}").json()["trail"]) == 500


@pytest.mark.parametrize("position_count", [1, 600])
def test_tracking_query_count_is_constant(customer_api, shipment, position_count):
    record_positions(shipment=shipment, fixes=build_fixes(position_count))

    assert customer_api.get(f"/shipments/{shipment.id}").query_count == 4


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"lat": 0, "lng": 0}, "lat"),
        ({"lat": 90.1}, "lat"),
        ({"lat": "NaN"}, "lat"),
        ({"lng": -180.1}, "lng"),
        ({"at": "2999-01-01T00:00:00Z"}, "at"),
        ({"at": "0001-01-01T00:00:00Z"}, "at"),
        ({"at": "noon"}, "at"),
    ],
)
def test_invalid_position_names_its_field(manager_api, shipment, values, expected_field):
    response = manager_api.post(f"/shipments/{shipment.id}/positions", LATER | values)

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_position_for_delivered_shipment_returns_409(manager_api, order):
    shipment = ShipmentFactory(order=order, delivered_at=START_TIME)

    assert manager_api.post(f"/shipments/{shipment.id}/positions", LATER).status_code == 409


def test_routing_stores_fix_on_each_matching_shipment():
    shipments = {create_routed_shipment(), create_routed_shipment()}

    route_positions(fixes=[("MSKU", Fix(10, 20, timezone.now()))])

    assert {position.shipment for position in Position.objects.all()} == shipments


@pytest.mark.parametrize(
    "values",
    [
        {"carrier_ref": "TGHU"},
        {"order__status": "shipped"},
        {"delivered_at": START_TIME},
        {"voided_at": START_TIME},
        {"created_at": START_TIME + timedelta(days=2)},
    ],
)
def test_routing_skips_shipment_of_another_trip(values):
    create_routed_shipment(**values)

    assert route_positions(fixes=[("MSKU", Fix(10, 20, START_TIME + timedelta(days=1)))]) == [0]


def test_routing_error_names_index_of_invalid_fix():
    fixes = [("MSKU", Fix(10, 20, START_TIME)), ("MSKU", Fix(0, 0, START_TIME))]

    with pytest.raises(InvalidFieldError) as error_info:
        route_positions(fixes=fixes)

    assert error_info.value.field == "positions.1.lat"
