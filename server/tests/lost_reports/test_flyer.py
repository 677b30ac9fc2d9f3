import io

import pytest
import qrcode
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, ImageDraw

from dev.settings import FLYER_FONT_FILE
from sallang.lost_reports.flyer import PHOTO_BOX, QR_CODE_BOX
from sallang.lost_reports.typesetting import fit_text, remove_missing_glyphs, wrap_text
from tests.factories.lost_reports import end_report, file_report
from tests.factories.media import create_image_bytes, post_file
from tests.support import get_error


def fetch_flyer(client, report):
    return Image.open(io.BytesIO(client.get(report["flyerUrl"]).raise_for_status().content))


@pytest.fixture
def drawn_lines(monkeypatch):
    """The strings that Pillow is asked to draw."""
    lines = []
    monkeypatch.setattr(
        ImageDraw.ImageDraw, "text", lambda self, position, text, *_, **__: lines.append(text)
    )
    return lines


def test_flyer_is_an_a4_page(anonymous_client, report):
    flyer = fetch_flyer(anonymous_client, report)

    size_mm = [round(pixels / flyer.info["dpi"][0] * 25.4) for pixels in flyer.size]
    assert size_mm == [210, 297]


def test_flyer_shows_the_dogs_photo(client, dog):
    photo_url = post_file(client, create_image_bytes(color="blue")).json()["url"]

    flyer = fetch_flyer(client, file_report(client, dog, photoUrl=photo_url))

    assert flyer.crop(PHOTO_BOX).getpixel((700, 480)) == pytest.approx((0, 0, 255), abs=8)


def test_qr_code_holds_the_pages_address(anonymous_client, report):
    expected_code = qrcode.make(report["pageUrl"], border=2, box_size=1).get_image()

    printed_code = fetch_flyer(anonymous_client, report).crop(QR_CODE_BOX)

    modules = printed_code.resize(expected_code.size, Image.Resampling.NEAREST)
    assert modules.convert("1", dither=Image.Dither.NONE).tobytes() == expected_code.tobytes()


def test_markup_is_drawn_as_text(client, dog, drawn_lines):
    fetch_flyer(client, file_report(client, dog, description="<b>파란</b> &amp; <img src=x>"))

    assert "<b>파란</b> &amp; <img src=x>" in drawn_lines


def test_description_typed_as_a_list_is_drawn_in_full(client, dog, drawn_lines):
    description = "\n".join(f"특징{index}" for index in range(12))

    fetch_flyer(client, file_report(client, dog, description=description))

    assert "특징11" in " ".join(drawn_lines)


def test_long_description_ends_with_an_ellipsis(client, dog, drawn_lines):
    fetch_flyer(client, file_report(client, dog, description="겁이 많아요 " * 140))

    assert sum(line.endswith("…") for line in drawn_lines) == 1


@pytest.mark.parametrize("contact", ["가" * 80, " ".join(["가" * 19] * 4), "가 " + "W" * 78])
def test_longest_contact_is_drawn_in_full(client, dog, drawn_lines, contact):
    fetch_flyer(client, file_report(client, dog, contact=contact))

    assert contact.replace(" ", "") in "".join(drawn_lines).replace(" ", "")


def test_flyer_is_withdrawn_when_the_report_ends(client, report):
    fetch_flyer(client, report)
    end_report(client, report)

    assert client.get(report["flyerUrl"]).status_code == 404


def test_missing_font_setting_is_named(client, report, settings):
    settings.flyer_font_file = None

    response = client.get(report["flyerUrl"])

    assert get_error(response) == (503, "service_unavailable")
    assert "FLYER_FONT_FILE" in response.text


def test_characters_without_a_glyph_are_dropped():
    assert remove_missing_glyphs("코코🐕‍🦺 Café ♥", FLYER_FONT_FILE) == "코코 Café ♥"


@given(st.text("가나ab \n", max_size=80), st.integers(1, 20))
def test_wrapping_keeps_every_character_within_the_width(text, max_width):
    lines = wrap_text(text, len, max_width)

    assert "".join("".join(lines).split()) == "".join(text.split())
    assert all(len(line) <= max_width for line in lines)


@given(st.text(max_size=120))
def test_fitted_text_stays_inside_its_box(text):
    block = fit_text(text, FLYER_FONT_FILE, (400, 100), max_size=48, min_size=32)

    assert len(block.lines) * block.line_height <= 100
    assert all(block.font.getlength(line) <= 400 for line in block.lines)
