"""Checks uploaded images. A large one is converted in a child process.

Decoding takes several times the image's raw size in memory, and blocks a gevent worker.
"""

import subprocess
import sys

import msgspec
from gevent.lock import Semaphore
from PIL import Image, UnidentifiedImageError

from mortise.core.errors import InvalidFieldError
from mortise.media import image_conversion
from mortise.media.image_conversion import DECODING_ERRORS, convert_image, open_image

MAX_JPEG_MEGAPIXELS = 120
MAX_OTHER_MEGAPIXELS = 25
MAX_IN_PROCESS_MEGAPIXELS = 8
CONVERSION_TIMEOUT_SECONDS = 60

# One child at a time bounds the memory of each server process.
_child_process_lock = Semaphore()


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
    # MPO is a JPEG with further frames, which many phone cameras write.
    limit = MAX_JPEG_MEGAPIXELS if image.format in ("JPEG", "MPO") else MAX_OTHER_MEGAPIXELS
    if megapixel_count > limit:
        message = f"file has {image.width}x{image.height} pixels; the limit is {limit} megapixels."
        raise InvalidFieldError("file", "too_many_pixels", message, limit)
    return megapixel_count


def _convert_in_child_process(content: bytes) -> tuple[bytes, bytes]:
    try:
        with _child_process_lock:
            # -P keeps the script's directory out of `sys.path`.
            process = subprocess.run(
                [sys.executable, "-P", image_conversion.__file__],
                input=content,
                capture_output=True,
                timeout=CONVERSION_TIMEOUT_SECONDS,
                check=True,
            )
    except subprocess.SubprocessError as error:
        message = f"Converting file exceeded the memory limit or {CONVERSION_TIMEOUT_SECONDS} s."
        raise InvalidFieldError(
            "file", "too_many_pixels", message, MAX_IN_PROCESS_MEGAPIXELS
        ) from error
    if not process.stdout:
        raise CorruptImageError
    return msgspec.msgpack.decode(process.stdout, type=tuple[bytes, bytes])
