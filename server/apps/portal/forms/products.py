from typing import Any

from django import forms

from apps.catalog.models import Product
from apps.common.limits import MAX_UPLOAD_BYTES, MEBIBYTE
from apps.portal.forms.widgets import Column, RowsWidget, TagsWidget

# Tag suggestions come from this many products, so that their cost is bounded.
SUGGESTION_SAMPLE_SIZE = 500
UPLOAD_HELP_TEXT = f"A PDF, photo or office document of up to {MAX_UPLOAD_BYTES // MEBIBYTE} MB."


class TagsField(forms.Field):
    widget = TagsWidget


class CharacteristicsField(forms.Field):
    widget = RowsWidget(
        [Column("name", "Name"), Column("value", "Value")], add_label="Add characteristic"
    )

    def clean(self, value: list[dict[str, str]]) -> dict[str, str]:
        characteristics: dict[str, str] = {}
        for row in value:
            if not row["name"] or not row["value"]:
                raise forms.ValidationError("Each characteristic needs a name and a value.")
            if row["name"] in characteristics:
                raise forms.ValidationError(f"“{row['name']}” is listed twice.")
            characteristics[row["name"]] = row["value"]
        return characteristics


class ProductForm(forms.ModelForm[Product]):
    industries = TagsField(required=False, help_text="Choose one, or type it and press Enter.")
    applications = TagsField(required=False)
    search_terms = TagsField(required=False, help_text="Other names that customers search for.")
    characteristics = CharacteristicsField(required=False)

    class Meta:
        model = Product
        fields = [
            "name",
            "code",
            "form",
            "description",
            "industries",
            "applications",
            "search_terms",
            "characteristics",
        ]
        widgets = {
            "form": forms.TextInput({"placeholder": "Powder, syrup, granules…"}),
            "description": forms.Textarea({"rows": 3}),
        }
        error_messages = {"code": {"unique": "Another product has this code."}}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["characteristics"] = [
            {"name": name, "value": value}
            for name, value in self.instance.sorted_characteristics.items()
        ]
        sample = Product.objects.values("industries", "applications")[:SUGGESTION_SAMPLE_SIZE]
        for name in ("industries", "applications"):
            tags = sorted({tag for product in sample for tag in product[name]})
            self.fields[name].widget.choices = [(tag, tag) for tag in tags]

    def clean_description(self) -> str:
        # Browsers submit line breaks as CRLF, which an import would report as a change.
        return str(self.cleaned_data["description"]).replace("\r\n", "\n")


class FileForm(forms.Form):
    file = forms.FileField(help_text=UPLOAD_HELP_TEXT)


class TechFileForm(FileForm):
    title = forms.CharField(
        max_length=200, required=False, help_text="Leave it empty to use the file's name."
    )
