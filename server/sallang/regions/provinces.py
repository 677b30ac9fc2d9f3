"""The short and former names of provinces, which the boundary data lacks."""

from collections import Counter

_MERGED_JEONNAM_GWANGJU = "전남광주통합특별시"
_FORMER_GWANGJU_DISTRICT_CODES = ("12210", "12240", "12270", "12300", "12330")

# The first alias is the short name that labels show.
_GWANGJU_ALIASES = ("광주", "광주시", "광주광역시", "Gwangju")
_ALIASES_BY_PROVINCE = {
    "서울특별시": ("서울", "서울시"),
    "부산광역시": ("부산", "부산시"),
    "대구광역시": ("대구", "대구시"),
    "인천광역시": ("인천", "인천시"),
    "대전광역시": ("대전", "대전시"),
    "울산광역시": ("울산", "울산시"),
    "세종특별자치시": ("세종", "세종시"),
    "경기도": ("경기",),
    "강원특별자치도": ("강원", "강원도", "Gangwon-do"),
    "충청북도": ("충북", "충청도", "Chungbuk"),
    "충청남도": ("충남", "충청도", "Chungnam"),
    "전북특별자치도": ("전북", "전라북도", "전라도", "Jeollabuk-do"),
    _MERGED_JEONNAM_GWANGJU: ("전남", "전라남도", "전라도", "Jeollanam-do"),
    "경상북도": ("경북", "경상도", "Gyeongbuk"),
    "경상남도": ("경남", "경상도", "Gyeongnam"),
    "제주특별자치도": ("제주", "제주도", "Jeju-do"),
}

_NAME_COUNTS = Counter(
    name for province, aliases in _ALIASES_BY_PROVINCE.items() for name in (province, *aliases)
)
# Omits 충청도, which is two provinces, and 광주, which is also a city in 경기도.
UNAMBIGUOUS_PROVINCE_NAMES = [name for name, count in _NAME_COUNTS.items() if count == 1]


def get_province_aliases(province: str, region_code: str) -> tuple[str, ...]:
    is_merged = province == _MERGED_JEONNAM_GWANGJU
    if is_merged and region_code.startswith(_FORMER_GWANGJU_DISTRICT_CODES):
        return _GWANGJU_ALIASES
    return _ALIASES_BY_PROVINCE.get(province, (province,))
