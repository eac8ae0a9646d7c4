"""The rules for every uploaded file: attachments, shipping documents and technical files."""

from dataclasses import dataclass
from typing import Any

from django.core.files import File

from apps.attachments.file_names import build_file_name
from apps.attachments.file_types import FileType, detect_document_type
from apps.attachments.images import ImagePreview, normalize_image
from apps.attachments.storage import store_content
from apps.common.errors import InvalidFieldError
from apps.common.limits import MAX_UPLOAD_BYTES, MEBIBYTE

UNSUPPORTED_TYPE_MESSAGE = (
    "This type of file isn't supported. Choose a photo, a PDF, or an office document "
    "without macros or a password."
)


@dataclass(frozen=True)
class InspectedUpload:
    content: bytes
    file_name: str
    mime_type: str
    preview: ImagePreview | None

    def to_model_fields(self) -> dict[str, Any]:
        """Write the content to storage and return the field values of a `StoredFile`.

        Call it last, after all validation. A storage failure raises `UnavailableError`.
        """
        return {
            "file": store_content(self.content),
            "file_name": self.file_name,
            "mime_type": self.mime_type,
            "size_bytes": len(self.content),
        }


def read_content(file: "File[Any]") -> bytes:
    file.seek(0)
    content: bytes = file.read(MAX_UPLOAD_BYTES + 1)
    if not content:
        raise InvalidFieldError("file", "This file is empty.")
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidFieldError("file", f"A file can be at most {MAX_UPLOAD_BYTES // MEBIBYTE} MB.")
    return content


def decode_content(content: bytes) -> tuple[bytes, FileType, ImagePreview | None]:
    if document_type := detect_document_type(content):
        return content, document_type, None
    if image := normalize_image(content):
        return image.content, image.file_type, image.preview
    raise InvalidFieldError("file", UNSUPPORTED_TYPE_MESSAGE)


def inspect_upload(*, file: "File[Any]", name: str | None = None) -> InspectedUpload:
    """Validate `file` by its content, writing nothing. A blank `name` means the file's own."""
    uploaded_content = read_content(file)
    try:
        content, file_type, preview = decode_content(uploaded_content)
    except InvalidFieldError:
        raise
    # The image, ZIP and OLE parsers have no common exception type for malformed input.
    except Exception as error:
        raise InvalidFieldError("file", "This file is damaged and can't be opened.") from error
    file_name = build_file_name(name or file.name or "", file_type)
    return InspectedUpload(content, file_name, file_type.mime_type, preview)
