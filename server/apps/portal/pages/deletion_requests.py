from typing import Any

from apps.portal.forms.accounts import SuccessorForm
from apps.portal.pages.base import RecordFormPage
from apps.portal.services.accounts import require_other_administrator
from apps.privacy.models import DeletionRequest
from apps.privacy.services import complete_deletion


class DeletionRequestPage(RecordFormPage[DeletionRequest]):
    model = DeletionRequest
    template_name = "portal/deletion_request.html"
    title = "Deletion request"
    form_class = SuccessorForm
    submit_label = "Delete personal data"
    success_message = "The person's data is deleted."
    is_destructive = True

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.record.user}

    def save(self, form: SuccessorForm) -> None:
        require_other_administrator(user=self.record.user)
        complete_deletion(deletion_request=self.record, **form.cleaned_data)
