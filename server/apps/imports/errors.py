from apps.common.errors import ApplicationError
from apps.imports.limits import MAX_ROW_COUNT


class UnreadableFileError(ApplicationError):
    """The file as a whole is refused."""

    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message)


class TooManyRowsError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__(f"A file can have at most {MAX_ROW_COUNT:,} rows. Split it into parts.")


class InvalidValueError(ValueError):
    """One cell is refused. The message is shown beside its row and column."""
