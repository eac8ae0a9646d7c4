import re
import unicodedata
from pathlib import PureWindowsPath

from apps.attachments.file_types import FILE_TYPES, FileType

KNOWN_EXTENSIONS = {".heic", ".heif"}.union(*(file_type.extensions for file_type in FILE_TYPES))

# Control characters, lone surrogates, and the direction marks that can disguise an extension.
INVISIBLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
RESERVED_PATTERN = re.compile(r'[<>:"/\\|?*]')

# File systems allow 255 bytes for a name with its extension.
MAX_STEM_BYTES = 240


def build_file_name(name: str, file_type: FileType) -> str:
    """Return `name` in a form that any device can store, with an extension of `file_type`."""
    visible_name = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", name))
    stem = RESERVED_PATTERN.sub("_", visible_name).strip()
    extension = PureWindowsPath(stem).suffix
    if extension.lower() in KNOWN_EXTENSIONS:
        stem = stem.removesuffix(extension)
    if extension.lower() not in file_type.extensions:
        extension = file_type.extensions[0]
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(". ")
    return f"{stem or 'file'}{extension}"
