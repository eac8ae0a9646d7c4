from decimal import Decimal
from typing import Any

from django.db import models


class QuantityField(models.Field[Decimal | str, Decimal]):
    """An unconstrained `numeric` column, which keeps the entered scale: 12.500 stays 12.500."""

    def db_type(self, connection: Any) -> str:
        return "numeric"
