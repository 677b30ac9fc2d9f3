import asyncio
from io import BytesIO

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageFile

from sallang.core.errors import FieldError
from sallang.media.images import convert_upload
from sallang.media.router import MAX_FILE_BYTES
from tests.factories.media import create_image_bytes, post_file
from tests.support import get_error

MEGABYTE = 1024 * 1024


def download_image(client, response, size="full"):
    return Image.open(BytesIO(client.get(response.json()["url"], params={"size": size}).content))


def get_problem(response):
    assert response.status_code == 422, response.text
    problem = response.json()["detail"][0]
    return problem["loc"][-1], problem["type"]


def create_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 32.0, 40.0)}
    return create_image_bytes((400, 300), exif=exif, comment="home", xmp=b"<x:xmpmeta/>")


@pytest.fixture
def decoding_spy(monkeypatch):
    decoded_images = []
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda image: decoded_images.append(image))
    return decoded_images


def test_photo_is_turned_upright(client):
    assert download_image(client, post_file(client, create_rotated_photo())).size == (300, 400)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_served_photo_has_no_metadata(client, size):
    image = download_image(client, post_file(client, create_rotated_photo()), size)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("full", (2048, 1024)), ("thumbnail", (480, 240))]
)
def test_large_photo_is_downscaled(client, size, expected_dimensions):
    response = post_file(client, create_image_bytes((3000, 1500)))

    assert download_image(client, response, size).size == expected_dimensions


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP", "GIF", "AVIF"])
def test_other_format_named_jpg_is_converted(client, image_format):
    response = post_file(client, create_image_bytes((64, 48), image_format))

    image = download_image(client, response)
    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_very_thin_image_keeps_one_row(client):
    response = post_file(client, create_image_bytes((9000, 1), "PNG"))

    assert download_image(client, response, "thumbnail").size == (480, 1)


def test_16_bit_grey_keeps_its_level(client):
    content = create_image_bytes(image_format="PNG", mode="I;16", color=128 * 256)

    assert download_image(client, post_file(client, content)).getpixel((0, 0)) == (128, 128, 128)


def test_transparency_becomes_white(client):
    content = create_image_bytes(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert download_image(client, post_file(client, content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>"],
    ids=["empty", "pdf", "svg"],
)
def test_non_image_is_refused_without_decoding(client, decoding_spy, content):
    assert get_problem(post_file(client, content)) == ("file", "invalid_image")
    assert decoding_spy == []


def test_truncated_image_is_refused(client):
    content = create_image_bytes((400, 300))

    assert get_problem(post_file(client, content[:-900])) == ("file", "invalid_image")


def test_image_over_the_pixel_limit_is_refused_without_decoding(client, decoding_spy):
    content = create_image_bytes((7072, 7072), "PNG", mode="1", color=0)

    assert get_problem(post_file(client, content)) == ("file", "image_too_large")
    assert decoding_spy == []


def test_file_one_byte_over_the_limit_is_refused(client):
    content = create_image_bytes().ljust(MAX_FILE_BYTES + 1, b"\0")

    assert get_error(post_file(client, content)) == (413, "payload_too_large")


def test_file_at_the_limit_is_accepted(client):
    assert post_file(client, create_image_bytes().ljust(MAX_FILE_BYTES, b"\0")).status_code == 201


@pytest.mark.parametrize(
    ("length_header", "max_chunk_count"),
    [({"Content-Length": str(100 * MEGABYTE)}, 0), ({}, 16)],
    ids=["declared length", "chunked"],
)
def test_oversized_body_is_not_read_to_its_end(app, client, length_header, max_chunk_count):
    chunk_count = 0

    async def stream_body():
        nonlocal chunk_count
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="dog.jpg"\r\n\r\n'
        for _ in range(100):
            chunk_count += 1
            yield bytes(MEGABYTE)

    async def post_body():
        headers = {**client.headers, "Content-Type": "multipart/form-data; boundary=x"}
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as async_client:
            return await async_client.post(
                "http://testserver/media", content=stream_body(), headers=headers | length_header
            )

    assert get_error(asyncio.run(post_body())) == (413, "payload_too_large")
    assert chunk_count <= max_chunk_count


def test_upload_requires_a_token(anonymous_client):
    assert post_file(anonymous_client, create_image_bytes()).status_code == 401


@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP", "GIF", "HEIF"]),
    offset=st.integers(0, 300),
    damage=st.binary(min_size=1, max_size=8),
)
def test_damaged_image_is_converted_or_refused(image_format, offset, damage):
    content = bytearray(create_image_bytes(image_format=image_format))
    content[offset : offset + len(damage)] = damage

    try:
        contents = convert_upload(BytesIO(content))
    except FieldError:
        return
    assert {Image.open(BytesIO(jpeg)).format for jpeg in contents.values()} == {"JPEG"}
