"""Checks uploaded images, and converts them to upright JPEG without metadata."""

from io import BytesIO

import pillow_heif
from PIL import Image, ImageOps, UnidentifiedImageError

from mortise.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_JPEG_MEGAPIXELS = 120
MAX_OTHER_MEGAPIXELS = 25
MAX_STORED_SIDE_PIXELS = 4096
THUMBNAIL_SIDE_PIXELS = 480

pillow_heif.register_heif_opener()
# `_check_pixel_count` applies a limit per format before any pixel is decoded.
Image.MAX_IMAGE_PIXELS = None


def decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most MAX_STORED_SIDE_PIXELS a side."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        _check_pixel_count(image)
        # A JPEG is decoded at the smallest scale that still covers this size.
        scale = min(1, MAX_STORED_SIDE_PIXELS / max(image.size))
        image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        ImageOps.exif_transpose(image, in_place=True)
        rgb_image = _convert_to_rgb(image)
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG, WebP, HEIC or PDF file."
        raise InvalidFieldError("file", "unsupported_file_type", message) from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        message = "file is a truncated or corrupt image."
        raise InvalidFieldError("file", "corrupt_file", message) from error
    rgb_image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    return rgb_image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return encode_jpeg(thumbnail)


def _check_pixel_count(image: Image.Image) -> None:
    # MPO is a JPEG with further frames, which many phone cameras write.
    limit = MAX_JPEG_MEGAPIXELS if image.format in ("JPEG", "MPO") else MAX_OTHER_MEGAPIXELS
    if image.width * image.height > limit * 10**6:
        message = f"file has {image.width}x{image.height} pixels; the limit is {limit} megapixels."
        raise InvalidFieldError("file", "too_many_pixels", message, limit)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Flatten transparency onto white, and drop all metadata except an RGB colour profile."""
    profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    rgb_image = image.convert("RGB")
    rgb_image.info = {"icc_profile": profile}
    return rgb_image
