from collections.abc import Sequence
from copy import copy
from functools import cached_property
from typing import Any, Generic, TypeVar, cast

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import IntegrityError, transaction
from django.db.models import Model
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse
from django.views.generic import FormView, TemplateView

from apps.accounts.models import User
from apps.common.errors import ApplicationError
from apps.portal.forms.errors import add_application_error
from apps.portal.templatetags.portal import get_page_url

ModelT = TypeVar("ModelT", bound=Model)


class Page(TemplateView):
    """A page inside the portal's frame. Templates read its attributes through `view`."""

    title = ""
    description = ""

    @property
    def administrator(self) -> User:
        return cast(User, self.request.user)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        site_context = admin.site.each_context(self.request)
        return {**site_context, "title": self.title, **super().get_context_data(**kwargs)}


class RecordPage(Page, Generic[ModelT]):
    """A page about the row of `model` that the URL's `record_id` names."""

    model: type[ModelT]

    @cached_property
    def record(self) -> ModelT:
        return get_object_or_404(self.model, pk=self.kwargs["record_id"])

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        # The breadcrumbs read `opts` and `original`.
        return super().get_context_data(opts=self.model._meta, original=self.record, **kwargs)


class FormPage(FormView[Any], Page):
    """Passes a valid form to `save`, and shows an ApplicationError as an error of the form."""

    template_name = "portal/form.html"
    # A form without fields is a confirmation.
    form_class: type[forms.BaseForm] = forms.Form
    submit_label = "Save"
    success_message = "Your changes are saved."
    is_destructive = False

    def save(self, form: Any) -> None:
        raise NotImplementedError

    def get_return_url(self) -> str:
        return reverse("admin:index")

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            with transaction.atomic():
                self.save(form)
        except ApplicationError as error:
            add_application_error(form, error)
            return self.form_invalid(form)
        except IntegrityError:
            form.add_error(None, "The same record was just saved elsewhere. Check the list.")
            return self.form_invalid(form)
        return self.build_success_response()

    def build_success_response(self) -> HttpResponse:
        messages.success(self.request, self.success_message)
        return redirect(self.get_return_url())


class RecordFormPage(FormPage, RecordPage[ModelT]):
    """Changes a record, logs the change and returns to its page."""

    def get_form_kwargs(self) -> dict[str, Any]:
        kwargs = super().get_form_kwargs()
        if issubclass(self.form_class, forms.ModelForm):
            # A ModelForm writes to its instance, and `record` must keep the stored values.
            kwargs["instance"] = copy(self.record)
        return kwargs

    def get_return_url(self) -> str:
        return get_page_url(self.record)

    def describe_change(self) -> str:
        return self.title

    def build_success_response(self) -> HttpResponse:
        log_change(user=self.administrator, records=[self.record], message=self.describe_change())
        return super().build_success_response()


class AddPage(FormPage, Generic[ModelT]):
    """Creates a record, which `save` assigns to `record`, and opens its page."""

    model: type[ModelT]
    record: ModelT

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(opts=self.model._meta, **kwargs)

    def get_return_url(self) -> str:
        options = self.model._meta
        return reverse(f"admin:{options.app_label}_{options.model_name}_changelist")

    def build_success_response(self) -> HttpResponse:
        log_change(user=self.administrator, records=[self.record], message=self.title)
        messages.success(self.request, self.success_message)
        return redirect(get_page_url(self.record))


def log_change(*, user: User, records: Sequence[Model], message: str) -> None:
    """Add `message` to the History page of each of `records`."""
    LogEntry.objects.log_actions(user.pk, records, CHANGE, message)
