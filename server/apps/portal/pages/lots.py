from typing import Any

from django import forms

from apps.portal.pages.base import Page
from apps.portal.selectors.lots import count_shipped_orders_without_lot, find_lot_recipients


class LotSearchForm(forms.Form):
    lot = forms.CharField(max_length=60, required=False)


class LotSearchPage(Page):
    template_name = "portal/lot_search.html"
    title = "Lot search"
    description = "Find every company that received a lot, for a recall or a quality notice."

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        form = LotSearchForm(self.request.GET)
        context = super().get_context_data(form=form, **kwargs)
        if form.is_valid() and (lot_number := form.cleaned_data["lot"]):
            context["lot_number"] = lot_number
            context["recipients"] = find_lot_recipients(lot_number=lot_number)
            context["unrecorded_order_count"] = count_shipped_orders_without_lot()
        return context
