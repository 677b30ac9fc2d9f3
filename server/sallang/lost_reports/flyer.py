"""Draws the flyer: an A4 page at 200 dpi, in Korean."""

import io
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import qrcode
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from sallang.lost_reports.typesetting import fit_text
from sallang.lost_reports.wording import ReportSummary, join_phrases

Box = tuple[int, int, int, int]

DOTS_PER_INCH = 200
PAGE_SIZE = (1654, 2339)
LEFT, RIGHT = 80, 1574
CORNER_RADIUS = 40
PHOTO_BOX = (LEFT, 350, RIGHT, 1310)
DETAILS_BOTTOM = 1930
DETAIL_TEXT_LEFT = 310
CONTACT_BOX = (LEFT, 1950, 1240, 2270)
QR_CODE_BOX = (1270, 1935, RIGHT, 2239)

RED, RED_TINT, CREAM = "#C4382A", "#FDEAEA", "#FFF8DE"
BLACK, GRAY, WHITE = "#1A1A1A", "#666666", "#FFFFFF"


@dataclass(frozen=True)
class FlyerContent:
    dog_name: str
    photo_file: Path | None
    summary: ReportSummary
    description: str
    contact: str
    page_url: str


def get_box_size(box: Box) -> tuple[int, int]:
    left, top, right, bottom = box
    return right - left, bottom - top


class FlyerCanvas:
    def __init__(self, font_file: Path) -> None:
        self.image = Image.new("RGB", PAGE_SIZE, WHITE)
        self._draw = ImageDraw.Draw(self.image)
        self._font_file = font_file

    def draw_panel(self, box: Box, color: str) -> None:
        self._draw.rounded_rectangle(box, CORNER_RADIUS, fill=color)

    def draw_text(
        self, text: str, box: Box, sizes: tuple[int, int], color: str, *, is_centered: bool = False
    ) -> int:
        """Draw at the largest of `sizes` (maximum, minimum) that fits. Return the text's bottom."""
        left, top, right, bottom = box
        max_size, min_size = sizes
        block = fit_text(
            text, self._font_file, get_box_size(box), max_size=max_size, min_size=min_size
        )
        text_height = block.line_height * len(block.lines)
        x, y = (
            ((left + right) / 2, (top + bottom - text_height) / 2) if is_centered else (left, top)
        )
        for index, line in enumerate(block.lines):
            position = (x, y + block.line_height * (index + 0.5))
            self._draw.text(position, line, color, block.font, anchor="mm" if is_centered else "lm")
        return round(y + text_height)


def draw_photo(canvas: FlyerCanvas, photo_file: Path) -> None:
    """Show the whole photo over a pale, blurred copy, since a crop could cut off the dog."""
    width, height = size = get_box_size(PHOTO_BOX)
    with Image.open(photo_file) as photo:
        thumbnail = ImageOps.fit(photo, (width // 8, height // 8)).convert("RGB")
        foreground = ImageOps.contain(photo, size)
    backdrop = thumbnail.filter(ImageFilter.GaussianBlur(16))
    panel = Image.blend(backdrop, Image.new("RGB", backdrop.size, WHITE), 0.6).resize(size)
    panel.paste(foreground, ((width - foreground.width) // 2, (height - foreground.height) // 2))
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, width, height), CORNER_RADIUS, fill=255)
    canvas.image.paste(panel, PHOTO_BOX[:2], mask)


def draw_dog(canvas: FlyerCanvas, content: FlyerContent) -> int:
    """Draw the photo, name and traits, and return their bottom."""
    name, traits = content.dog_name, content.summary.traits
    if content.photo_file:
        draw_photo(canvas, content.photo_file)
        canvas.draw_text(name, (LEFT, 1320, RIGHT, 1456), (100, 56), BLACK, is_centered=True)
        canvas.draw_text(traits, (LEFT, 1450, RIGHT, 1520), (50, 32), GRAY, is_centered=True)
        return 1545
    # An illustration would suggest the wrong dog, so the name fills the photo's space.
    bottom = 1110 if content.description else 1600
    canvas.draw_panel((LEFT, 350, RIGHT, bottom), CREAM)
    canvas.draw_text(name, (140, 410, 1514, bottom - 250), (420, 100), BLACK, is_centered=True)
    traits_box = (140, bottom - 260, 1514, bottom - 60)
    canvas.draw_text(traits, traits_box, (96, 56), BLACK, is_centered=True)
    return bottom + 50


def draw_details(canvas: FlyerCanvas, content: FlyerContent, top: int) -> None:
    size = 54 if content.photo_file else 68
    line_height = round(size * 1.4)
    # A line for each item of a typed list would cut off all but the first few.
    description = join_phrases(*map(str.strip, content.description.splitlines()))
    rows = [
        ("언제", content.summary.last_seen_time, line_height),
        ("어디서", content.summary.area, line_height * 3 // 2),
        ("특징", description, DETAILS_BOTTOM),
    ]
    for label, text, max_height in rows:
        if not text:
            continue
        label_box = (LEFT, top, DETAIL_TEXT_LEFT, top + line_height)
        label_bottom = canvas.draw_text(label, label_box, (size, size), RED)
        text_box = (DETAIL_TEXT_LEFT, top + 2, RIGHT, min(top + max_height, DETAILS_BOTTOM))
        top = max(label_bottom, canvas.draw_text(text, text_box, (size, 38), BLACK)) + size // 4


def draw_contact(canvas: FlyerCanvas, content: FlyerContent) -> None:
    canvas.draw_panel(CONTACT_BOX, RED_TINT)
    request = "보시면 쫓지 말고 바로 연락해 주세요"
    canvas.draw_text(request, (110, 1966, 1210, 2046), (48, 48), RED, is_centered=True)
    canvas.draw_text(content.contact, (110, 2040, 1210, 2256), (140, 28), BLACK, is_centered=True)
    qr_code = qrcode.make(content.page_url, border=2).get_image()
    canvas.image.paste(
        qr_code.convert("RGB").resize(get_box_size(QR_CODE_BOX), Image.Resampling.BOX),
        QR_CODE_BOX[:2],
    )
    caption_box = (1250, 2232, 1594, 2278)
    canvas.draw_text("자세히 보기 · 살랑", caption_box, (30, 30), GRAY, is_centered=True)


# The neighbours of one alert request the same flyer within seconds.
@lru_cache(maxsize=32)
def draw_flyer(content: FlyerContent, font_file: Path) -> bytes:
    """Return the flyer as a JPEG."""
    canvas = FlyerCanvas(font_file)
    canvas.draw_panel((LEFT, 70, RIGHT, 320), RED)
    canvas.draw_text(
        "강아지를 찾습니다", (LEFT, 66, RIGHT, 310), (168, 168), WHITE, is_centered=True
    )
    draw_details(canvas, content, top=draw_dog(canvas, content))
    draw_contact(canvas, content)
    output = io.BytesIO()
    canvas.image.save(output, "JPEG", quality=88, dpi=(DOTS_PER_INCH, DOTS_PER_INCH))
    return output.getvalue()
