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
# Averages blocks of pixels down to this multiple of the target size, before the slower resampling.
REDUCING_GAP = 2.0

register_heif_opener()


def create_pixel_limit_error() -> FieldError:
    return FieldError(
        "file", "image_too_large", f"file must have at most {MAX_PIXEL_COUNT} pixels."
    )


def downscale_image(
    image: Image.Image, max_edge: int, reducing_gap: float | None = None
) -> Image.Image:
    scale = max_edge / max(image.size)
    if scale >= 1:
        return image
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # A JPEG that is not loaded yet is decoded directly at a reduced size.
    image.draft(None, size)
    return image.resize(size, reducing_gap=reducing_gap)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy in which transparency is white."""
    if image.mode == "I;16":
        # The conversion would clip a scanner's 16-bit grey levels to white.
        image = image.point(lambda level: level / 256)
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the pixels at the full stored size. Format and size are checked on the header."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise create_pixel_limit_error()
        image = downscale_image(source, MAX_EDGE_PIXELS[MediaSize.FULL])
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_rgb(image)
    # The JPEG encoder would copy metadata from here.
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    buffer = BytesIO()
    downscale_image(image, max_edge, REDUCING_GAP).save(buffer, "JPEG", quality=JPEG_QUALITY)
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
