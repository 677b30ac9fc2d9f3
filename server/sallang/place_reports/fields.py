"""The request types of a place's fields, for every form that describes a place."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sallang.core.text import limit_text
from sallang.places.hours import ClosureRule

# 7 to 15 digits, with an optional plus sign and any of the usual separators.
PHONE_PATTERN = re.compile(r"\(?\+?(?:[ ().‐‑–−-]*[0-9]){7,15}")
# Every nth weekday of a month, and every named holiday.
MAX_CLOSURE_RULE_COUNT = 47


def validate_phone(raw_phone: str) -> str | None:
    phone = unicodedata.normalize("NFKC", raw_phone)
    if phone and not PHONE_PATTERN.fullmatch(phone):
        raise PydanticCustomError("invalid_phone", "A phone number must have 7 to 15 digits")
    return phone or None


def replace_empty_text(text: str) -> str | None:
    return text or None


PlaceName = Annotated[str, limit_text(1, 60)]
Address = Annotated[str, limit_text(0, 200)]
Phone = Annotated[str, limit_text(0, 24), AfterValidator(validate_phone)]
FreeText = Annotated[str, limit_text(0, 500, is_multiline=True), AfterValidator(replace_empty_text)]
ClosureRules = Annotated[list[ClosureRule], Field(max_length=MAX_CLOSURE_RULE_COUNT)]
