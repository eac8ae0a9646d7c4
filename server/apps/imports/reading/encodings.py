import codecs
import re
from contextlib import suppress

from apps.imports.errors import UnreadableFileError
from apps.imports.reading.formats import Encoding
from apps.imports.report import Report

# Almost any bytes decode in a Windows encoding, so each candidate has a pattern that only a
# misreading produces: in Western text, a run of non-ASCII characters or a symbol in a word; in
# Korean text, Chinese characters or kana.
WESTERN_MISREADING_PATTERN = re.compile(
    r"[^\x00-\x7f]{4}|[À-ÿ]{3}|[ÂÃ][\x80-\xbf]|[¤¦¨¬¯¶\xb8÷ƒ†‡\u02c6\u02dc]|[£¥³¹¼¾¿][a-zß-ÿ]"
    r"|(?<![^\s,;\"])[À-ÿ][°-ÿ](?![^\s,;\"])"
)
KOREAN_MISREADING_PATTERN = re.compile(r"[\u3040-\u30ff\u4e00-\u9fff\uf900-\ufaff]")
CANDIDATES = [
    (Encoding.WESTERN, "cp1252", WESTERN_MISREADING_PATTERN),
    # EUC-KR is the everyday subset of CP949, whose rare syllables match most Shift JIS bytes.
    (Encoding.KOREAN, "euc_kr", KOREAN_MISREADING_PATTERN),
]
NON_ASCII_WORD_PATTERN = re.compile(r"\w{0,20}[^\x00-\x7f]\w{0,20}")


def decode_text(content: bytes, *, stated_encoding: str, report: Report) -> str:
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return decode_strictly(content, Encoding.UTF_16)
    if content.startswith(codecs.BOM_UTF8):
        return decode_strictly(content.removeprefix(codecs.BOM_UTF8), Encoding.UTF_8)
    if stated_encoding:
        return decode_strictly(content, Encoding(stated_encoding))
    try:
        return content.decode()
    except UnicodeDecodeError:
        return decode_windows_text(content, report)


def decode_strictly(content: bytes, encoding: Encoding) -> str:
    try:
        return content.decode(encoding)
    except UnicodeDecodeError as error:
        raise UnreadableFileError(
            f"The file is not {encoding.label} text (byte {error.start:,}). "
            "State another encoding, or save it as CSV UTF-8."
        ) from error


def decode_windows_text(content: bytes, report: Report) -> str:
    """Decode `content` if exactly one Windows encoding gives plausible text."""
    readings = []
    for encoding, codec, misreading_pattern in CANDIDATES:
        with suppress(UnicodeDecodeError):
            text = content.decode(codec)
            if not misreading_pattern.search(text):
                readings.append((encoding, text))
    if len(readings) != 1:
        raise UnreadableFileError(
            "The file's text encoding is unclear. State the encoding, or save it as CSV UTF-8."
        )
    encoding, text = readings[0]
    first_line = next(line for line in text.split("\n") if not line.isascii())
    example = NON_ASCII_WORD_PATTERN.findall(first_line)[0]
    report.add_file_warning(
        f"The text was read as {encoding.label}, as in “{example}”. "
        "If that looks wrong, state the encoding."
    )
    return text
