from datetime import UTC, datetime

import pytest

from apps.orders.models import Position
from tests.integration.clients import create_api_key, create_key_client
from tests.orders.factories import ShipmentFactory

URL = "/integration/positions"
POSITION = {"carrierRef": "MSKU1", "lat": 29.8, "lng": 126.2, "at": "2026-01-05T10:00:00Z"}


@pytest.fixture(autouse=True)
def shipment(company):
    return ShipmentFactory(
        order__company=company,
        order__status="in_transit",
        carrier_ref="MSKU1",
        created_at=datetime(2026, 1, 1, tzinfo=UTC),
    )


def test_position_from_a_positions_key_reaches_the_customers_map(shipment, customer_api):
    create_key_client(create_api_key(scope="positions")).post(URL, {"positions": [POSITION]})

    tracking = customer_api.get(f"/shipments/{shipment.id}").json()
    assert (tracking["lat"], tracking["lng"]) == (29.8, 126.2)


def test_repeated_position_is_accepted_and_stored_once(erp_api):
    response = erp_api.post(URL, {"positions": [POSITION, POSITION]})

    assert (response.json()["acceptedCount"], Position.objects.count()) == (2, 1)


@pytest.mark.parametrize(
    ("position", "code"),
    [
        (POSITION | {"lat": 0, "lng": 0}, "validation_error"),
        (POSITION | {"lat": "north"}, "validation_error"),
        (POSITION | {"at": "2199-01-01T00:00:00Z"}, "validation_error"),
        (POSITION | {"at": "2026-01-05T11:00:00"}, "validation_error"),
        ("text", "validation_error"),
        (POSITION | {"carrierRef": "unknown"}, "no_matching_shipment"),
        (POSITION | {"at": "2025-12-31T00:00:00Z"}, "no_matching_shipment"),
    ],
)
def test_refused_position_is_listed_and_the_rest_is_stored(erp_api, position, code):
    refused = erp_api.post(URL, {"positions": [POSITION, position]}).json()["refused"]

    assert [(entry["index"], entry["code"]) for entry in refused] == [(1, code)]
    assert Position.objects.count() == 1


def test_batch_past_the_limit_returns_400(erp_api):
    assert erp_api.post(URL, {"positions": [POSITION] * 1001}).status_code == 400
