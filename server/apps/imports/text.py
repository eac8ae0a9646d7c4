import re
import unicodedata

LINE_BREAK_PATTERN = re.compile(r"\r\n?")


def normalize_text(text: str) -> str:
    composed = unicodedata.normalize("NFC", LINE_BREAK_PATTERN.sub("\n", text))
    composed = composed.replace("\xa0", " ")
    return composed.strip().strip("\u200b\ufeff")


def normalize_name(name: str) -> str:
    """Return the form in which names are compared: `Order Number` equals `order_number`."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", name)).casefold()
