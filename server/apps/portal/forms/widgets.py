import json
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.db.models import ForeignKey
from unfold.widgets import UnfoldAdminSelect2MultipleWidget


class DateInput(forms.DateInput):
    input_type = "date"


class TagsWidget(UnfoldAdminSelect2MultipleWidget):
    """Shows tags as chips. Its choices are suggestions: any other text is accepted too."""

    def __init__(self) -> None:
        super().__init__({"data-tags": "true", "data-width": "100%"})

    def optgroups(self, name: str, value: list[str], attrs: Any = None) -> Any:
        suggestions = [tag for tag, _ in self.choices]
        self.choices = [(tag, tag) for tag in dict.fromkeys([*value, *suggestions])]
        return super().optgroups(name, value, attrs)


@dataclass(frozen=True)
class Column:
    name: str
    label: str
    input_type: str = "text"
    choices: Sequence[tuple[str, str]] = ()


class RowsWidget(forms.Widget):
    """A table whose rows can be added and removed. Its value is a dict of strings per row."""

    template_name = "portal/widgets/rows.html"
    use_fieldset = True

    def __init__(self, columns: Sequence[Column], *, add_label: str) -> None:
        super().__init__()
        self.columns = columns
        self.add_label = add_label

    def get_context(self, name: str, value: Any, attrs: Any) -> dict[str, Any]:
        rows = json.dumps(value or [{}])
        return {"name": name, "rows": rows, "columns": self.columns, "add_label": self.add_label}

    def value_from_datadict(self, data: Any, files: Any, name: str) -> list[dict[str, str]]:
        names = [column.name for column in self.columns]
        cells_by_column = [data.getlist(f"{name}-{column_name}") for column_name in names]
        rows = [list(map(str.strip, cells)) for cells in zip(*cells_by_column, strict=False)]
        return [dict(zip(names, cells, strict=True)) for cells in rows if any(cells)]

    def value_omitted_from_data(self, data: Any, files: Any, name: str) -> bool:
        # A table with no rows sends no input, which means "empty" and not "unchanged".
        return False


def build_autocomplete(foreign_key: "ForeignKey[Any, Any]") -> AutocompleteSelect:
    """Return a select that loads the choices of `foreign_key` as the user types."""
    return AutocompleteSelect(foreign_key, admin.site, {"data-width": "100%"})
