from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import ValidationError

from apps.common.errors import InvalidFieldError
from apps.common.exception_handlers import flatten_field_errors
from apps.integration.serializers.positions import CarrierPositionSerializer
from apps.orders.services.positions import route_positions, validate_fix
from apps.orders.trails import Fix

NO_SHIPMENT_MESSAGE = (
    "No undelivered shipment of an order in transit has this carrierRef and is older than the fix."
)


@dataclass(frozen=True, order=True)
class RefusedPosition:
    index: int
    code: str
    message: str


@dataclass(frozen=True)
class PositionBatchResult:
    accepted_count: int
    refused: list[RefusedPosition]


def record_position_batch(*, positions: list[Any]) -> PositionBatchResult:
    """Store each valid position. A repeated position counts as accepted and is stored once."""
    serializer = CarrierPositionSerializer()
    fixes_by_index: dict[int, tuple[str, Fix]] = {}
    refused = []
    for index, position in enumerate(positions):
        try:
            values = serializer.run_validation(position)
            fix = Fix(values["lat"], values["lng"], values["at"])
            validate_fix(fix)
            fixes_by_index[index] = (values["carrier_ref"], fix)
        except ValidationError as error:
            field, message = next(flatten_field_errors(error.detail))
            refused.append(RefusedPosition(index, "validation_error", f"{field}: {message}"))
        except InvalidFieldError as error:
            refused.append(RefusedPosition(index, error.code, f"{error.field}: {error.message}"))

    match_counts = route_positions(fixes=list(fixes_by_index.values()))
    refused += [
        RefusedPosition(index, "no_matching_shipment", NO_SHIPMENT_MESSAGE)
        for index, match_count in zip(fixes_by_index, match_counts, strict=True)
        if match_count == 0
    ]
    return PositionBatchResult(len(positions) - len(refused), sorted(refused))
