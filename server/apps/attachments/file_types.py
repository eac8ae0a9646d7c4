"""Detects a document's type from its content."""

from dataclasses import dataclass
from io import BytesIO
from zipfile import ZipFile

from olefile import olefile


@dataclass(frozen=True)
class FileType:
    mime_type: str
    # The first extension is the preferred one.
    extensions: tuple[str, ...]


OOXML = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT = "application/vnd.oasis.opendocument"

JPEG = FileType("image/jpeg", (".jpg", ".jpeg"))
PNG = FileType("image/png", (".png",))
WEBP = FileType("image/webp", (".webp",))
GIF = FileType("image/gif", (".gif",))
PDF = FileType("application/pdf", (".pdf",))

OOXML_TYPES = [
    FileType(f"{OOXML}.wordprocessingml.document", (".docx",)),
    FileType(f"{OOXML}.spreadsheetml.sheet", (".xlsx",)),
    FileType(f"{OOXML}.presentationml.presentation", (".pptx",)),
    FileType(f"{OOXML}.presentationml.slideshow", (".ppsx",)),
]
OPEN_DOCUMENT_TYPES = [
    FileType(f"{OPEN_DOCUMENT}.text", (".odt",)),
    FileType(f"{OPEN_DOCUMENT}.spreadsheet", (".ods",)),
    FileType(f"{OPEN_DOCUMENT}.presentation", (".odp",)),
    FileType(f"{OPEN_DOCUMENT}.graphics", (".odg",)),
]
LEGACY_EXCEL = FileType("application/vnd.ms-excel", (".xls",))
LEGACY_TYPES_BY_STREAM = {
    "WordDocument": FileType("application/msword", (".doc",)),
    "Workbook": LEGACY_EXCEL,
    "Book": LEGACY_EXCEL,
    "PowerPoint Document": FileType("application/vnd.ms-powerpoint", (".ppt", ".pps")),
}

FILE_TYPES = [
    *(JPEG, PNG, WEBP, GIF, PDF),
    *OOXML_TYPES,
    *OPEN_DOCUMENT_TYPES,
    *LEGACY_TYPES_BY_STREAM.values(),
]

# Bounds what is decompressed from an archive.
MAX_MANIFEST_BYTES = 1024 * 1024


def read_manifest(archive: ZipFile, name: str) -> bytes:
    if name not in archive.namelist():
        return b""
    with archive.open(name) as entry:
        return entry.read(MAX_MANIFEST_BYTES)


def detect_archive_type(content: bytes) -> FileType | None:
    with ZipFile(BytesIO(content)) as archive:
        content_types = read_manifest(archive, "[Content_Types].xml")
        declared_mime_type = read_manifest(archive, "mimetype").strip()
    for file_type in OOXML_TYPES:
        if f"{file_type.mime_type}.main+xml".encode() in content_types:
            return file_type
    for file_type in OPEN_DOCUMENT_TYPES:
        if file_type.mime_type.encode() == declared_mime_type:
            return file_type
    return None


def detect_legacy_type(content: bytes) -> FileType | None:
    with olefile.OleFileIO(BytesIO(content)) as container:  # type: ignore[no-untyped-call]
        for stream_name, file_type in LEGACY_TYPES_BY_STREAM.items():
            if container.exists(stream_name):
                return file_type
    return None


def detect_document_type(content: bytes) -> FileType | None:
    """Return None unless `content` is a PDF or an office document. A damaged container raises."""
    if content.lstrip().startswith(b"%PDF-"):
        return PDF
    if content.startswith(b"PK\x03\x04"):
        return detect_archive_type(content)
    if content.startswith(olefile.MAGIC):
        return detect_legacy_type(content)
    return None
