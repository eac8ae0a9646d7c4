import pytest
from django.core.files.base import ContentFile

from apps.attachments.file_types import OOXML
from apps.attachments.uploads import inspect_upload
from apps.common.errors import InvalidFieldError
from apps.common.limits import MAX_UPLOAD_BYTES
from tests.attachments.factories import PDF_CONTENT
from tests.attachments.legacy_office import build_compound_file_content
from tests.support.files import build_image_content, build_workbook_content, build_zip_content


def build_ooxml_content(main_type):
    manifest = f'<Types><Override ContentType="{main_type}.main+xml"/></Types>'
    return build_zip_content({"[Content_Types].xml": manifest})


CONTENT_BY_EXTENSION = {
    "jpg": build_image_content("JPEG"),
    "png": build_image_content("PNG"),
    "webp": build_image_content("WEBP"),
    "gif": build_image_content("GIF"),
    "pdf": PDF_CONTENT,
    "docx": build_ooxml_content(f"{OOXML}.wordprocessingml.document"),
    "xlsx": build_workbook_content(),
    "pptx": build_ooxml_content(f"{OOXML}.presentationml.presentation"),
    "odt": build_zip_content({"mimetype": "application/vnd.oasis.opendocument.text"}),
    "doc": build_compound_file_content("WordDocument"),
    "xls": build_compound_file_content("Workbook"),
    "ppt": build_compound_file_content("PowerPoint Document"),
}

REFUSALS = {
    "empty": (b"", "empty"),
    "svg": (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "isn't supported"),
    "html": (b"<html><!-- %PDF-1.7 --></html>", "isn't supported"),
    "zip": (build_zip_content({"notes.txt": "text"}), "isn't supported"),
    "tiff": (build_image_content("TIFF"), "isn't supported"),
    "macros": (build_ooxml_content("application/vnd.ms-excel.sheet.macroEnabled"), "macros"),
    "encrypted": (build_compound_file_content("EncryptedPackage"), "password"),
    "truncated zip": (build_workbook_content()[:200], "damaged"),
    "truncated image": (build_image_content("PNG", size=(400, 400))[:200], "damaged"),
    "too large": (PDF_CONTENT.ljust(MAX_UPLOAD_BYTES + 1), "at most 10 MB"),
    "too many pixels": (build_image_content("PNG", (8000, 7000), mode="1"), "50 megapixels"),
}


@pytest.mark.parametrize("extension", CONTENT_BY_EXTENSION)
def test_extension_follows_content(extension):
    upload = inspect_upload(file=ContentFile(CONTENT_BY_EXTENSION[extension]), name="report")

    assert upload.file_name == f"report.{extension}"


@pytest.mark.parametrize("extension", CONTENT_BY_EXTENSION)
def test_content_without_metadata_is_unchanged(extension):
    content = CONTENT_BY_EXTENSION[extension]

    assert inspect_upload(file=ContentFile(content), name="report").content == content


@pytest.mark.parametrize(("content", "expected_message"), REFUSALS.values(), ids=REFUSALS)
def test_invalid_content_is_refused_despite_accepted_name(content, expected_message):
    with pytest.raises(InvalidFieldError, match=expected_message):
        inspect_upload(file=ContentFile(content), name="report.docx")


def test_file_at_size_limit_is_accepted():
    upload = inspect_upload(file=ContentFile(PDF_CONTENT.ljust(MAX_UPLOAD_BYTES)), name="a.pdf")

    assert len(upload.content) == MAX_UPLOAD_BYTES


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("시험성적서 (최종).pdf", "시험성적서 (최종).pdf"),
        ("Cre\u0300me.PDF", "Crème.PDF"),
        ("scan.jpg", "scan.pdf"),
        ("COA v1.2", "COA v1.2.pdf"),
        ("setup.exe", "setup.exe.pdf"),
        ("../lot 4/5.pdf", "_lot 4_5.pdf"),
        ('a"\r\nb\u202e.pdf', "a_b.pdf"),
        (" . ", "file.pdf"),
        pytest.param("가" * 200 + ".pdf", "가" * 80 + ".pdf", id="long"),
    ],
)
def test_file_name_is_safe_to_store(name, expected):
    assert inspect_upload(file=ContentFile(PDF_CONTENT), name=name).file_name == expected
