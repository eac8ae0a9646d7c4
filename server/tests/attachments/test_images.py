from io import BytesIO

import pytest
from PIL import ExifTags, Image
from PIL.PngImagePlugin import PngInfo

from apps.attachments.images import normalize_image
from tests.support.files import build_image_content

PHOTO_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
LOCATION = "Busan plant"
ROTATE_90_CLOCKWISE = 6


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif.tobytes()


def build_png_text(key, text):
    info = PngInfo()
    info.add_text(key, text)
    return info


def decode_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_rotated_photo_is_stored_upright(image_format):
    exif = build_exif({ExifTags.Base.Orientation: ROTATE_90_CLOCKWISE})

    image = normalize_image(build_image_content(image_format, size=(128, 64), exif=exif))

    assert decode_image(image.content).size == (64, 128)


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_gps_tags_are_removed(image_format):
    exif = build_exif({ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitude: (35.0, 6.0, 0.0)}})

    image = normalize_image(build_image_content(image_format, exif=exif))

    assert dict(decode_image(image.content).getexif()) == {}


@pytest.mark.parametrize(
    ("image_format", "save_options"),
    [
        ("JPEG", {"xmp": LOCATION.encode()}),
        ("JPEG", {"comment": LOCATION}),
        ("WEBP", {"xmp": LOCATION.encode()}),
        ("GIF", {"comment": LOCATION}),
        ("PNG", {"pnginfo": build_png_text("Location", LOCATION)}),
    ],
)
def test_text_metadata_is_removed(image_format, save_options):
    image = normalize_image(build_image_content(image_format, **save_options))

    assert LOCATION.encode() not in image.content + image.preview.thumbnail


def test_heic_is_converted_to_jpeg():
    image = normalize_image(build_image_content("HEIF"))

    assert (decode_image(image.content).format, image.file_type.mime_type) == ("JPEG", "image/jpeg")


def test_thumbnail_keeps_aspect_ratio():
    image = normalize_image(build_image_content(size=(2000, 1000)))

    assert decode_image(image.preview.thumbnail).size == (640, 320)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "RGBA"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "I;16"), ("JPEG", "CMYK")],
)
def test_thumbnail_is_built_for_color_mode(image_format, mode):
    image = normalize_image(build_image_content(image_format, size=(3000, 30), mode=mode))

    assert decode_image(image.preview.thumbnail).format == "JPEG"
