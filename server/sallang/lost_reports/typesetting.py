"""Fits users' text into a box of the flyer."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from PIL import ImageFont

from sallang.core.text import GRAPHEME_PATTERN

LINE_HEIGHT_RATIO = 1.35
FONT_SIZE_STEP = 4
ELLIPSIS = "…"
# A noncharacter, for which every font draws its missing-glyph box.
UNMAPPED_CHARACTER = "\uffff"
GLYPH_PROBE_SIZE = 24


@dataclass(frozen=True)
class TextBlock:
    lines: list[str]
    font: ImageFont.FreeTypeFont

    @property
    def line_height(self) -> float:
        return self.font.size * LINE_HEIGHT_RATIO


@lru_cache(maxsize=128)
def load_font(font_file: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_file, size, layout_engine=ImageFont.Layout.BASIC)


@lru_cache(maxsize=4096)
def rasterize_glyph(font_file: Path, character: str) -> bytes:
    return bytes(load_font(font_file, GLYPH_PROBE_SIZE).getmask(character))


def remove_missing_glyphs(text: str, font_file: Path) -> str:
    """Drop the characters that the font would draw as boxes, such as emoji."""
    missing_glyph = rasterize_glyph(font_file, UNMAPPED_CHARACTER)
    return "".join(
        character
        for character in text
        if character.isspace() or rasterize_glyph(font_file, character) != missing_glyph
    )


def wrap_text(text: str, measure_width: Callable[[str], float], max_width: float) -> list[str]:
    """Break at spaces and line breaks, and inside a word only if it is wider than a line."""
    lines: list[str] = []
    for paragraph in text.splitlines():
        line = ""
        for word in paragraph.split():
            extended_line = f"{line} {word}".lstrip()
            if measure_width(extended_line) <= max_width:
                line = extended_line
                continue
            lines.append(line)
            line = ""
            for grapheme in GRAPHEME_PATTERN.findall(word):
                if measure_width(line + grapheme) > max_width:
                    lines.append(line)
                    line = ""
                line += grapheme
        lines.append(line)
    return [line for line in lines if line]


def fit_text(
    text: str, font_file: Path, box_size: tuple[int, int], *, max_size: int, min_size: int
) -> TextBlock:
    """Use the largest font size at which `text` fits. At `min_size`, cut it with an ellipsis."""
    width, height = box_size
    text = remove_missing_glyphs(text, font_file)
    for size in [*range(max_size, min_size, -FONT_SIZE_STEP), min_size]:
        font = load_font(font_file, size)
        max_line_count = int(height / (size * LINE_HEIGHT_RATIO))
        lines = wrap_text(text, font.getlength, width)
        if len(lines) <= max_line_count:
            return TextBlock(lines, font)
    last_line = wrap_text(lines[max_line_count - 1], font.getlength, width - size)[0]
    return TextBlock([*lines[: max_line_count - 1], last_line + ELLIPSIS], font)
