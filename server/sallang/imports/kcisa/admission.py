"""Parsers of the columns that say which dogs may enter, and where."""

import re
from functools import lru_cache

from sallang.places.admission import AdmissionPolicy, WeightLimit

_ALL_SIZES = "모두 가능"
_SIZE_NAMES = ("소형", "중형", "대형")
_SIZE_LIST_PATTERN = re.compile(r"[소중대]형(?:/[소중대]형)*")
_KILOGRAMS = r"(?<![\d.])(?P<kg>[1-9][0-9]?(?:\.[0-9])?) ?(?i:kg)"
_WEIGHT_LIMIT_PATTERN = re.compile(rf"{_KILOGRAMS} ?(?P<bound>이하|이내|미만)(?: 소형| 가능)?")
_REFUSAL = r"(?:입장 ?|입실 ?)?(?:불가|제한)"
_REFUSED_WEIGHT_PATTERN = re.compile(rf"{_KILOGRAMS} (?P<bound>이상|초과) 대형견 {_REFUSAL}")
# 초대형견 is a giant breed, which says nothing of large dogs in general.
_LARGE_REFUSED_PATTERN = re.compile(rf"(?<!초)대형견(?: 및 \S+)? {_REFUSAL}")
_LARGE_CONDITIONAL_PATTERN = re.compile(
    rf"(?<!초)대형견(?:,.*{_REFUSAL}|[^,]*(?:만 (?:\S+ )?가능|문의|거부))"
)
_SOME_DAYS_ONLY_PATTERN = re.compile(rf"^평일만 |^주말(?:, 공휴일)?은 {_REFUSAL}")

_OUTDOOR_ONLY_PATTERN = re.compile(
    r"(?:실외|야외|테라스|루프탑|외부 공간|산책로)만|루프탑 외 입장 불가|문 밖에"
    rf"|실내(?:, \S+)? {_REFUSAL}"
)
_PARTIAL_RULE_PATTERN = re.compile(r"[소중대]형견[^,]*(?:실외|야외|테라스|공간)만|지참 시")
_LEASH_PATTERN = re.compile("목줄|리드|하네스")
_CONDITIONAL_LEASH_PATTERN = re.compile("대형견|맹견|거나|없이|불필요")

_DOG_WORD_PATTERN = re.compile(r"강아지|도그|독스|퍼피|댕댕|멍|개냥|(?i:dog)")
# The file describes nearly every café as 애견카페, so only its name reveals a cat café.
_CAT_NAME_PATTERN = re.compile(r"고양이|캣|(?<!그)냥|(?i:(?<![a-z])cats?\b)")
_CAT_VENUE_PATTERN = re.compile(r"(?:고양이|캣) ?(?:카페|까페|병원|동물병원|메디컬)")
_DOG_SIZE_PATTERN = re.compile(rf"{_ALL_SIZES}|[소중대]형|개|견|강아지|(?i:kg)")


def excludes_dogs(name: str, description: str, size_text: str, restriction_text: str) -> bool:
    """Tell whether a venue that admits pets serves only cats or other animals."""
    is_cat_venue = any(
        _CAT_VENUE_PATTERN.search(text) and not _DOG_WORD_PATTERN.search(text)
        for text in (name, description)
    )
    is_cat_cafe = (
        description.startswith("애견카페")
        and bool(_CAT_NAME_PATTERN.search(name))
        and not _DOG_WORD_PATTERN.search(name)
    )
    names_only_other_animals = bool(size_text) and not _DOG_SIZE_PATTERN.search(size_text)
    return (
        is_cat_venue
        or is_cat_cafe
        or names_only_other_animals
        or "고양이 전용" in restriction_text
        or "반려동물 미진료" in description
    )


@lru_cache(maxsize=1024)
def parse_admission(
    size_text: str, restriction_text: str, indoor_flag: bool | None, *, is_hospital: bool = False
) -> AdmissionPolicy:
    """The restriction text overrides the size column and the indoor flag."""
    # For a hospital, 대형 means that it treats large dogs too.
    is_any_size = size_text.startswith(_ALL_SIZES) or (is_hospital and size_text == "대형")
    small, medium, large = (True, True, True) if is_any_size else _parse_size_list(size_text)
    if _SOME_DAYS_ONLY_PATTERN.search(restriction_text):
        small, medium, large = None, None, None
    if _LARGE_REFUSED_PATTERN.search(restriction_text):
        large = False
    elif large and _LARGE_CONDITIONAL_PATTERN.search(restriction_text):
        large = None
    return AdmissionPolicy(
        allows_small=small,
        allows_medium=medium,
        allows_large=large,
        weight_limit=_parse_weight_limit(size_text, restriction_text),
        indoor=_parse_indoor(indoor_flag, restriction_text),
        leash_required=_parse_leash(restriction_text),
    )


def describe_policy(size_text: str, restriction_text: str) -> str | None:
    """Return the source's words for all that the parsed conditions may not express."""
    is_size_parsed = (
        size_text == _ALL_SIZES
        or _SIZE_LIST_PATTERN.fullmatch(size_text)
        or _WEIGHT_LIMIT_PATTERN.fullmatch(size_text)
    )
    parts = ["" if is_size_parsed else size_text, restriction_text]
    return " · ".join(filter(None, parts)) or None


def _parse_size_list(size_text: str) -> tuple[bool | None, ...]:
    """A size above the largest one named is refused. A smaller one left out is unknown."""
    first_clause = re.split(r"[,(]", size_text)[0]
    if not _SIZE_LIST_PATTERN.fullmatch(first_clause):
        return None, None, None
    largest_index = max(map(_SIZE_NAMES.index, first_clause.split("/")))
    return tuple(
        False if index > largest_index else (name in first_clause or None)
        for index, name in enumerate(_SIZE_NAMES)
    )


def _parse_weight_limit(size_text: str, restriction_text: str) -> WeightLimit | None:
    if match := _WEIGHT_LIMIT_PATTERN.fullmatch(size_text):
        return WeightLimit(kg=float(match["kg"]), is_inclusive=match["bound"] != "미만")
    if match := _REFUSED_WEIGHT_PATTERN.search(restriction_text):
        return WeightLimit(kg=float(match["kg"]), is_inclusive=match["bound"] == "초과")
    return None


def _parse_indoor(indoor_flag: bool | None, restriction_text: str) -> bool | None:
    if indoor_flag is False:
        return False
    if _PARTIAL_RULE_PATTERN.search(restriction_text):
        return None
    return False if _OUTDOOR_ONLY_PATTERN.search(restriction_text) else indoor_flag


def _parse_leash(restriction_text: str) -> bool | None:
    is_required = any(
        _LEASH_PATTERN.search(clause) and not _CONDITIONAL_LEASH_PATTERN.search(clause)
        for clause in restriction_text.split(",")
    )
    return True if is_required else None
