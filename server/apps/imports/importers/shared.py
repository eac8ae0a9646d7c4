from collections.abc import Iterable, Mapping
from typing import Any, Generic

from django.db import connection
from django.db.models import Model, QuerySet

from apps.common.errors import ModelT
from apps.imports.diffs import Diff, describe_value
from apps.imports.records import Record, RecordError
from apps.orders.models import Order, Shipment


class References(Generic[ModelT]):
    """The stored rows that one column of `records` refers to, loaded with one query."""

    def __init__(
        self,
        queryset: QuerySet[ModelT],
        records: Iterable[Record],
        *,
        column: str,
        field_name: str,
        description: str,
    ) -> None:
        self.column = column
        self.description = description
        keys = {record.values[column] for record in records if column in record.values}
        self.rows: dict[str, ModelT] = queryset.in_bulk(keys, field_name=field_name)

    def resolve(self, record: Record) -> ModelT:
        key = record.require(self.column)
        if key not in self.rows:
            raise RecordError(record, self.column, f"No {self.description} “{key}”.")
        return self.rows[key]


def list_lines(records: Iterable[Record]) -> list[Record]:
    return [line for record in records for line in record.lines or ()]


def insert_rows(model: type[Model], instances: Iterable[Model]) -> None:
    """Insert with COPY: `bulk_create` spends half of a large import on building its SQL."""
    fields = model._meta.concrete_fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f'COPY "{model._meta.db_table}" ({columns}) FROM STDIN'
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(statement) as copy,
    ):
        for instance in instances:
            copy.write_row([getattr(instance, field.attname) for field in fields])


def save_fields(instance: Model, values: Mapping[str, Any]) -> None:
    """Write only `values`, which leaves a concurrent change to another field in place."""
    for name, value in values.items():
        setattr(instance, name, value)
    instance.save(update_fields=values)


def compare_eta(
    record: Record, stored: Order | Shipment, diff: Diff, *, closed_reason: str
) -> dict[str, Any]:
    """Return the ETA fields to write. Repeating the ERP's last ETA leaves a manager's in place."""
    eta = record.values.get("eta", stored.erp_eta)
    if eta == stored.erp_eta:
        return {}
    if eta == stored.eta:
        return {"erp_eta": eta}
    if closed_reason:
        diff.add_warning(record, "eta", f"Stays {describe_value(stored.eta)}: {closed_reason}.")
        return {}
    diff.add_value_change(record, "eta", stored.eta, eta)
    return {"eta": eta, "erp_eta": eta}
