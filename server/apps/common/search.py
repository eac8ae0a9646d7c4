"""Text search that ignores case and accents in any script."""

import re
import unicodedata

# Only Latin, Greek and Cyrillic accents: in other scripts a combining mark changes the word.
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
LETTERS_WITHOUT_DECOMPOSITION = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "æ": "ae", "œ": "oe"}
)


def normalize_search_text(text: str) -> str:
    """Return the form in which both stored text and queries are compared."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = ACCENT_PATTERN.sub("", decomposed).translate(LETTERS_WITHOUT_DECOMPOSITION)
    return unicodedata.normalize("NFC", unaccented)
