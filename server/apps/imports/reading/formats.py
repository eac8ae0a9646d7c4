"""What a user can state about a file whose content alone is ambiguous."""

from dataclasses import dataclass

from django.db import models


class DateOrder(models.TextChoices):
    DAY_FIRST = "dmy", "Day first (31/01/2027)"
    MONTH_FIRST = "mdy", "Month first (01/31/2027)"
    YEAR_FIRST = "ymd", "Year first (27/01/31)"


class DecimalMark(models.TextChoices):
    POINT = "point", "Point (1,250.75)"
    COMMA = "comma", "Comma (1.250,75)"


class Encoding(models.TextChoices):
    UTF_8 = "utf-8", "UTF-8"
    UTF_16 = "utf-16", "UTF-16"
    WESTERN = "cp1252", "Western European (Windows-1252)"
    CENTRAL_EUROPEAN = "cp1250", "Central European (Windows-1250)"
    CYRILLIC = "cp1251", "Cyrillic (Windows-1251)"
    TURKISH = "cp1254", "Turkish (Windows-1254)"
    KOREAN = "cp949", "Korean (CP949)"
    JAPANESE = "cp932", "Japanese (Shift JIS)"
    SIMPLIFIED_CHINESE = "gb18030", "Simplified Chinese (GB 18030)"
    TRADITIONAL_CHINESE = "cp950", "Traditional Chinese (Big5)"


@dataclass(frozen=True, kw_only=True)
class FileFormat:
    """The user's statements. An empty value is not stated."""

    date_order: str = ""
    decimal_mark: str = ""
    encoding: str = ""


@dataclass(frozen=True, kw_only=True)
class Notation:
    """The stated format, and what the file's unambiguous values show."""

    stated: FileFormat = FileFormat()
    inferred_date_order: str = ""
    inferred_decimal_mark: str = ""
