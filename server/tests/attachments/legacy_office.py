import struct

from olefile import olefile

SECTOR_BYTES = 512


def build_directory_entry(name, *, entry_type, child_id):
    encoded_name = f"{name}\0".encode("utf-16-le")
    siblings = (olefile.NOSTREAM, olefile.NOSTREAM)
    fields = (encoded_name, len(encoded_name), entry_type, 1, *siblings, child_id)
    return struct.pack("<64sHBB3I36xIQ", *fields, olefile.ENDOFCHAIN, 0)


def build_compound_file_content(stream_name):
    """Return the container of a legacy Office document (MS-CFB), with one empty stream."""
    header = struct.pack(
        "<8s16x5H6x10I",
        olefile.MAGIC,
        *(0x3E, 3, 0xFFFE, 9, 6),  # Version, byte order and sector sizes.
        *(0, 1, 1, 0, 4096),  # One allocation sector, then the directory in sector 1.
        *(olefile.ENDOFCHAIN, 0, olefile.ENDOFCHAIN, 0, 0),
    )
    allocation_table = struct.pack("<2I", olefile.FATSECT, olefile.ENDOFCHAIN)
    root = build_directory_entry("Root Entry", entry_type=olefile.STGTY_ROOT, child_id=1)
    stream = build_directory_entry(
        stream_name, entry_type=olefile.STGTY_STREAM, child_id=olefile.NOSTREAM
    )
    return (
        header.ljust(SECTOR_BYTES, b"\xff")
        + allocation_table.ljust(SECTOR_BYTES, b"\xff")
        + (root + stream).ljust(SECTOR_BYTES, b"\0")
    )
