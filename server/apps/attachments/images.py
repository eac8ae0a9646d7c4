"""Turns an uploaded image into one that is upright, opens anywhere and holds no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from apps.attachments.file_types import GIF, JPEG, PNG, WEBP, FileType
from apps.common.errors import InvalidFieldError

register_heif_opener()

MAX_MEGAPIXELS = 50
MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1024 * 1024
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_TYPE = JPEG

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
PORTABLE_TYPES_BY_FORMAT = {"JPEG": JPEG, "PNG": PNG, "WEBP": WEBP, "GIF": GIF}

# Keys of `Image.info` that describe the pixels. Any other key may hold a location.
RENDERING_KEYS = {
    *("adobe", "adobe_transform", "aspect", "background", "chromaticity", "dpi", "duration"),
    *("extension", "gamma", "icc_profile", "interlace", "jfif", "jfif_density", "jfif_unit"),
    *("jfif_version", "loop", "progression", "progressive", "srgb", "timestamp", "transparency"),
    "version",
}


@dataclass(frozen=True)
class ImagePreview:
    width: int
    height: int
    thumbnail: bytes


@dataclass(frozen=True)
class NormalizedImage:
    content: bytes
    file_type: FileType
    preview: ImagePreview


class TooManyPixelsError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", f"A photo can have at most {MAX_MEGAPIXELS} megapixels.")


def open_image(content: bytes) -> Image.Image | None:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
    image.load()
    return image


def encode_image(image: Image.Image, image_format: str, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that JPEG supports, with white in place of transparency."""
    if image.mode in ("RGB", "L") and not image.has_transparency_data:
        return image
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def build_preview(image: Image.Image) -> ImagePreview:
    """Shrinks `image` in place, which avoids a full-size copy."""
    width, height = image.size
    image.thumbnail(THUMBNAIL_SIZE)
    return ImagePreview(width, height, encode_image(flatten_image(image), "JPEG", quality=75))


def normalize_image(content: bytes) -> NormalizedImage | None:
    """Return None unless `content` is an image. Damaged image data raises."""
    image = open_image(content)
    if image is None:
        return None
    image_format = str(image.format)
    has_metadata = not RENDERING_KEYS.issuperset(image.info)
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {key: value for key, value in image.info.items() if key in RENDERING_KEYS}

    if image_format not in PORTABLE_TYPES_BY_FORMAT:
        image_format = "JPEG"
        content = encode_image(flatten_image(image), image_format, quality=90)
    elif has_metadata:
        content = encode_image(image, image_format, quality=90)
    return NormalizedImage(content, PORTABLE_TYPES_BY_FORMAT[image_format], build_preview(image))
