"""Converts an image to upright JPEG without metadata.

As a script, it converts stdin and writes `reduced_image, thumbnail` to stdout as MessagePack.
"""

import sys
from contextlib import suppress
from io import BytesIO

import msgspec
import pillow_heif
from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# MPO is a JPEG with further frames, which many phone cameras write.
JPEG_FORMATS = ("JPEG", "MPO")
MAX_STORED_SIDE_PIXELS = 4096
# A JPEG is decoded at 1/2, 1/4 or 1/8 scale if its longer side keeps this many pixels.
MIN_DECODED_SIDE_PIXELS = 3000
THUMBNAIL_SIDE_PIXELS = 480
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError)

pillow_heif.register_heif_opener()
# `images` applies a limit per format before any pixel is decoded.
Image.MAX_IMAGE_PIXELS = None


def open_image(content: bytes) -> Image.Image:
    """Read the header only."""
    return Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)


def convert_image(content: bytes) -> tuple[bytes, bytes]:
    """Return the image at no more than MAX_STORED_SIDE_PIXELS a side, and its thumbnail."""
    image = _decode_image(content)
    image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    reduced_image = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return reduced_image, _encode_jpeg(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    image = open_image(content)
    scale = min(1, MIN_DECODED_SIDE_PIXELS / max(image.size))
    image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_rgb(image)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Flatten transparency onto white, and drop all metadata except an RGB colour profile."""
    profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        rgb_image = Image.new("RGB", image.size, "white")
        rgb_image.paste(foreground, mask=foreground)
    elif image.format in JPEG_FORMATS and image.mode == "RGB":
        # `convert` would copy every pixel.
        rgb_image = image
    else:
        rgb_image = image.convert("RGB")
    rgb_image.info = {"icc_profile": profile}
    return rgb_image


def main() -> None:
    """Write nothing for a corrupt image."""
    with suppress(*DECODING_ERRORS):
        sys.stdout.buffer.write(msgspec.msgpack.encode(convert_image(sys.stdin.buffer.read())))


if __name__ == "__main__":
    main()
