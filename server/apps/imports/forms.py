from typing import Any

from django import forms
from django.db import models
from unfold import widgets

from apps.common.limits import MEBIBYTE
from apps.imports.exports.writers import FileType
from apps.imports.layouts import Kind
from apps.imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from apps.imports.reading.formats import DateOrder, DecimalMark, Encoding, FileFormat

FORMAT_FIELD_NAMES = ("date_order", "decimal_mark", "encoding")


def build_choice_field(label: str, choices: Any, **options: Any) -> forms.ChoiceField:
    return forms.ChoiceField(
        label=label, choices=choices, widget=widgets.UnfoldAdminSelectWidget, **options
    )


def build_format_field(label: str, choices: type[models.TextChoices]) -> forms.ChoiceField:
    return build_choice_field(label, [("", "Not stated"), *choices.choices], required=False)


def build_date_field(label: str) -> forms.DateField:
    widget = widgets.UnfoldAdminTextInputWidget(attrs={"type": "date"})
    return forms.DateField(label=label, required=False, widget=widget)


class FileFormatForm(forms.Form):
    date_order = build_format_field("Date order", DateOrder)
    decimal_mark = build_format_field("Decimal mark", DecimalMark)
    encoding = build_format_field("Text encoding", Encoding)

    def get_file_format(self) -> FileFormat:
        return FileFormat(**{name: self.cleaned_data[name] for name in FORMAT_FIELD_NAMES})


class UploadForm(FileFormatForm):
    kind = build_choice_field("Records", Kind.choices)
    file = forms.FileField(
        label="File",
        max_length=255,
        widget=widgets.UnfoldAdminFileFieldWidget(attrs={"accept": ".csv,.tsv,.txt,.xlsx"}),
        help_text=f"CSV or XLSX, up to {MAX_FILE_BYTES // MEBIBYTE} MB and {MAX_ROW_COUNT:,} rows.",
    )


class ExportForm(forms.Form):
    kind = build_choice_field("Records", Kind.choices)
    file_type = build_choice_field("File type", FileType.choices)
    from_date = build_date_field("Ordered from")
    to_date = build_date_field("Ordered until")
