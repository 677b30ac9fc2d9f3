"""Turns an upload into upright JPEG files without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from sallang.core.errors import FieldError
from sallang.media.models import MediaSize

MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = {MediaSize.FULL: 2048, MediaSize.THUMBNAIL: 480}
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
JPEG_QUALITY = 82

register_heif_opener()


def create_pixel_limit_error() -> FieldError:
    return FieldError(
        "file", "image_too_large", f"file must have at most {MAX_PIXEL_COUNT} pixels."
    )


def downscale_image(image: Image.Image, max_edge: int) -> Image.Image:
    scale = min(1, max_edge / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # A JPEG that is not loaded yet is decoded directly at a reduced size.
    image.draft(None, size)
    return image.resize(size)


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the pixels at the full stored size. Format and size are checked on the header."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise create_pixel_limit_error()
        resized_image = downscale_image(image, MAX_EDGE_PIXELS[MediaSize.FULL])
    if resized_image.mode == "I;16":
        # The conversion would clip a scanner's 16-bit grey levels to white.
        resized_image = resized_image.point(lambda level: level / 256)
    upright_image = ImageOps.exif_transpose(resized_image).convert("RGBA")
    # A new image carries none of the source's metadata, and fills transparency with white.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    buffer = BytesIO()
    downscale_image(image, max_edge).save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def convert_upload(file: BinaryIO) -> dict[MediaSize, bytes]:
    """Return the JPEG of each size, or raise a 422 on `file`."""
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise create_pixel_limit_error() from error
    # Pillow and its plugins report damaged data with any of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        message = f"file must be an undamaged image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise FieldError("file", "invalid_image", message) from error
    return {size: encode_jpeg(image, max_edge) for size, max_edge in MAX_EDGE_PIXELS.items()}
