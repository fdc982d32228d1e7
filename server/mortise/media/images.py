"""Checks uploaded images. A large one is converted in a child process."""

from pathlib import Path
from subprocess import SubprocessError

import msgspec
from PIL import Image, UnidentifiedImageError

from mortise.core.child_processes import run_script
from mortise.core.errors import InvalidFieldError
from mortise.media import image_conversion
from mortise.media.image_conversion import DECODING_ERRORS, JPEG_FORMATS, convert_image, open_image

MAX_JPEG_MEGAPIXELS = 120
MAX_OTHER_MEGAPIXELS = 25
MAX_IN_PROCESS_MEGAPIXELS = 8
CONVERSION_TIMEOUT_SECONDS = 60
# A progressive JPEG of 120 megapixels holds 720 MB of coefficients at any scale.
CONVERSION_MEMORY_LIMIT_MB = 1536


class CorruptImageError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", "corrupt_file", "file is a truncated or corrupt image.")


def convert_upload(content: bytes) -> tuple[bytes, bytes]:
    """Return the image to store and its thumbnail, or raise 422 with the cause."""
    try:
        if _count_megapixels(open_image(content)) <= MAX_IN_PROCESS_MEGAPIXELS:
            return convert_image(content)
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG, WebP, HEIC or PDF file."
        raise InvalidFieldError("file", "unsupported_file_type", message) from error
    except DECODING_ERRORS as error:
        raise CorruptImageError from error
    return _convert_in_child_process(content)


def _count_megapixels(image: Image.Image) -> float:
    """Raise 422 if the count exceeds the limit of the image's format."""
    megapixel_count = image.width * image.height / 10**6
    limit = MAX_JPEG_MEGAPIXELS if image.format in JPEG_FORMATS else MAX_OTHER_MEGAPIXELS
    if megapixel_count > limit:
        message = f"file has {image.width}x{image.height} pixels; the limit is {limit} megapixels."
        raise InvalidFieldError("file", "too_many_pixels", message, limit)
    return megapixel_count


def _convert_in_child_process(content: bytes) -> tuple[bytes, bytes]:
    try:
        output = run_script(
            Path(image_conversion.__file__),
            content,
            memory_limit_mb=CONVERSION_MEMORY_LIMIT_MB,
            timeout_seconds=CONVERSION_TIMEOUT_SECONDS,
        )
    except SubprocessError as error:
        message = f"Converting file exceeded the memory limit or {CONVERSION_TIMEOUT_SECONDS} s."
        raise InvalidFieldError(
            "file", "too_many_pixels", message, MAX_IN_PROCESS_MEGAPIXELS
        ) from error
    if not output:
        raise CorruptImageError
    return msgspec.msgpack.decode(output, type=tuple[bytes, bytes])
