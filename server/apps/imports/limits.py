from apps.common.limits import MEBIBYTE

MAX_FILE_BYTES = 30 * MEBIBYTE
MAX_EXPANDED_WORKBOOK_BYTES = 150 * MEBIBYTE
MAX_ROW_COUNT = 200_000
# Empty rows count toward this limit only. It is the height of a worksheet.
MAX_LAST_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 200
MAX_CELL_COUNT = 4_000_000
# The header is searched for in this many rows, so that a title may precede it.
MAX_HEADER_ROW_NUMBER = 20
