"""The normalised names under which people search for a region or a station."""

from functools import lru_cache

import regex

from sallang.regions.models import Region, Station
from sallang.regions.provinces import get_province_aliases
from sallang.search.text import normalize_search_text, split_tokens

_NUMBER_SUFFIX_PATTERN = regex.compile(r"\s*\d.*")


def _list_forms(name: str) -> frozenset[str]:
    """Return the name and its words. Seongsu-dong 1-ga also gives seongsudong and seongsu."""
    forms = {normalize_search_text(name), *split_tokens(name)}
    if name.isascii():
        name_without_number = _NUMBER_SUFFIX_PATTERN.sub("", name)
        forms.update(split_tokens(name_without_number))
        forms.update(split_tokens(name_without_number.replace("-", " ")))
    return frozenset(forms - {""})


@lru_cache(maxsize=8192)
def _merge_forms(*names: str) -> tuple[str, ...]:
    return tuple(sorted({form for name in names for form in _list_forms(name)}))


def list_district_names(region: Region) -> tuple[str, ...]:
    """Return the names of the first two levels."""
    # The English name of the merged province would make all of 전남 match "Gwangju".
    province_en = region.region1_en.partition("-Gwangju")[0]
    province_aliases = get_province_aliases(region.region1, region.code)
    return _merge_forms(
        region.region1, province_en, *province_aliases, region.region2, region.region2_en
    )


def list_neighborhood_names(region: Region) -> tuple[str, ...]:
    return _merge_forms(region.region3, region.region3_en, *region.region3_aliases)


def list_station_names(station: Station) -> tuple[str, ...]:
    names = [station.name, *station.aliases]
    names_with_suffix = [f"{name.removesuffix('역')}역" for name in names]
    return _merge_forms(*names_with_suffix, station.name_en)
