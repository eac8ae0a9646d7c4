from datetime import datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from apps.common.serializers import BoundedDateTimeField
from apps.imports.columns import EmptyCell, TextColumn
from apps.imports.errors import InvalidValueError
from apps.imports.layouts import LAYOUTS, Kind
from apps.imports.reading.formats import Notation

TEXT_COLUMNS = {
    column.name: column
    for kind in (Kind.ORDERS, Kind.SHIPMENTS)
    for column in LAYOUTS[kind].columns
    if isinstance(column, TextColumn)
}


class ColumnField(serializers.CharField):
    """Text under the rules of the import column `column_name`. Null counts as an empty cell."""

    def __init__(self, column_name: str, *, required: bool = False) -> None:
        self.column = TEXT_COLUMNS[column_name]
        allows_empty = self.column.on_empty != EmptyCell.REFUSE
        super().__init__(
            required=required,
            max_length=self.column.max_length,
            allow_blank=allows_empty,
            allow_null=allows_empty,
        )

    def bind(self, field_name: str, parent: Any) -> None:
        # DRF refuses an explicit source that equals the field's name.
        self.source = None if field_name == self.column.name else self.column.name
        super().bind(field_name, parent)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        try:
            text = self.column.parse(super().run_validation(data) or "", Notation())
        except InvalidValueError as error:
            raise serializers.ValidationError(str(error)) from error
        if not text and self.column.on_empty == EmptyCell.KEEP:
            raise serializers.SkipField
        if not text and self.column.on_empty == EmptyCell.REFUSE:
            self.fail("blank")
        return text


class InstantField(BoundedDateTimeField):
    """Requires an offset, because a local time read as UTC would be hours wrong."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Add the UTC offset, as in 2027-01-31T09:30:00Z.")
        return super().enforce_timezone(value)
