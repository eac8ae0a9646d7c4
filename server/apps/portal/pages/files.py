from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect

from apps.common.errors import ApplicationError
from apps.common.models import StoredFile
from apps.downloads.serving import build_file_response
from apps.portal.pages.base import ModelT, RecordPage
from apps.portal.templatetags.portal import get_page_url


class DownloadPage(RecordPage[ModelT]):
    def get_file(self) -> StoredFile:
        raise NotImplementedError

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        try:
            response: HttpResponseBase = build_file_response(self.get_file())
        except ApplicationError as error:
            messages.error(request, error.message)
            return redirect(get_page_url(self.record))
        return response
