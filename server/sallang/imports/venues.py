"""Identity of a venue, in sources that give it no id."""

import re
import unicodedata
from difflib import SequenceMatcher

from sallang.imports.addresses import Address

_MIN_NAME_SIMILARITY = 0.75
_COMPANY_PATTERN = re.compile(r"\((?:주|유|사)\)|주식회사|유한회사")
_GENERIC_WORD_PATTERN = re.compile(
    r"애견|반려견|동반|카페|까페|커피|cafe|coffee|베이커리|레스토랑|식당|동물병원|약국|펜션"
)
_BRANCH_PATTERN = re.compile(r" \S+점$")


def normalize_name(name: str) -> str:
    """Drop letter case, spacing, punctuation and the legal form of the company."""
    folded_name = _COMPANY_PATTERN.sub("", unicodedata.normalize("NFKC", name)).casefold()
    return "".join(filter(str.isalnum, folded_name)) or name


def build_external_id(name: str, address: Address) -> str:
    """Build an id that survives renamed regions and edits to the floor or unit."""
    location_key = address.building_key or f"{address.area} {address.locality}"
    return f"{normalize_name(name)}|{location_key}"


def is_similar_name(first_name: str, second_name: str) -> bool:
    """Tell whether two names found in one building belong to the same venue."""
    if normalize_name(first_name) == normalize_name(second_name):
        return True
    shorter, longer = sorted(map(_extract_brand, (first_name, second_name)), key=len)
    if len(shorter) < 2:
        return False
    similarity = SequenceMatcher(None, shorter, longer).ratio()
    return shorter in longer or similarity >= _MIN_NAME_SIMILARITY


def _extract_brand(name: str) -> str:
    """Drop what neighbours have in common: the branch name and words for the trade."""
    return _GENERIC_WORD_PATTERN.sub("", normalize_name(_BRANCH_PATTERN.sub("", name)))
