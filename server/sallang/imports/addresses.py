"""Parsing of Korean road and lot addresses into parts that compare across sources."""

import re
from dataclasses import dataclass

# Current and former names of each province, under one key.
_PROVINCE_NAMES = {
    "서울": "서울특별시 서울시",
    "부산": "부산광역시",
    "대구": "대구광역시",
    "인천": "인천광역시",
    "대전": "대전광역시",
    "울산": "울산광역시",
    "세종": "세종특별자치시 세종시",
    "경기": "경기도",
    "강원": "강원특별자치도 강원도",
    "충북": "충청북도",
    "충남": "충청남도",
    "전북": "전북특별자치도 전라북도",
    "전남": "전남광주통합특별시 전라남도 광주광역시 광주",
    "경북": "경상북도",
    "경남": "경상남도",
    "제주": "제주특별자치도 제주도",
}
_PROVINCE_KEYS = {
    name: key for key, names in _PROVINCE_NAMES.items() for name in (key, *names.split())
}
# Districts that were renamed, split or merged share the key of their common area.
_AREA_ALIASES = {
    "인천 동구": "인천 중구",
    "인천 제물포구": "인천 중구",
    "인천 영종구": "인천 중구",
    "인천 서해구": "인천 서구",
    "인천 검단구": "인천 서구",
    "인천 남구": "인천 미추홀구",
    "경북 군위군": "대구 군위군",
}
_ADDRESS_PATTERN = re.compile(
    r"(?P<province>\S+)(?P<district>(?: \S+[시군구](?= |$)){0,2})"
    r"(?: (?P<town>\S+[읍면])(?= |$))?(?P<remainder>.*)"
)
_NUMBER = r"(?P<main_number>\d{1,5})(?:-(?P<sub_number>\d{1,5}))?(?![\d-])"
_LOT_PATTERN = re.compile(rf" (?P<street>[^\s(,]+(?:[동리]|\d가)) (?P<prefix>산 ?)?{_NUMBER}")
_ROAD_PATTERN = re.compile(rf" (?P<street>[^\s(,]+(?: \d+\S*길)?) (?P<prefix>지하 ?)?{_NUMBER}")
_NEIGHBORHOOD_PATTERN = re.compile(r"(?<![^\s(,])[가-힣][가-힣\d]*(?:동|\d가)(?=[,)])")
_EXPANDED_ROAD_PATTERN = re.compile(
    r"(?<= )\S*(?:광역시|특별시|특별자치[시도]|경기도|강원도|(?:충청|전라|경상)[남북]도)"
    r"\S*[로길](?= )"
)


@dataclass(frozen=True, slots=True)
class Address:
    """`area` identifies the city, county or metropolitan district under any of its names.

    `street` is the road of a road address, or the 동 or 리 of a lot address.
    """

    area: str
    district: str
    town: str = ""
    neighborhood: str = ""
    street: str = ""
    main_number: int = 0
    sub_number: int = 0
    is_road_address: bool = False

    @property
    def locality(self) -> str:
        """The 읍 or 면 in the country, and the 동 in a city."""
        return self.town or self.neighborhood

    @property
    def street_address(self) -> str:
        suffix = f"-{self.sub_number}" if self.sub_number else ""
        return f"{self.street} {self.main_number}{suffix}"

    @property
    def building_key(self) -> str | None:
        if not self.street:
            return None
        # Road names are unique within an area, but two towns can each have a 리 of one name.
        town = "" if self.is_road_address else self.town
        return " ".join(filter(None, (self.area, town, self.street_address)))


def parse_address(text: str) -> Address | None:
    """Return the parts of `text`, or None unless it starts with a known province."""
    match = _ADDRESS_PATTERN.fullmatch(" ".join(text.split()))
    if match is None or match["province"] not in _PROVINCE_KEYS:
        return None
    district, town, remainder = match["district"].strip(), match["town"] or "", match["remainder"]
    area = " ".join([_PROVINCE_KEYS[match["province"]], *district.split()[:1]])
    area = _AREA_ALIASES.get(area, area)

    if lot := _LOT_PATTERN.match(remainder):
        street = lot["street"] + (" 산" if lot["prefix"] else "")
        neighborhood = "" if town else lot["street"]
        return Address(area, district, town, neighborhood, street, *_parse_numbers(lot))
    if road := _ROAD_PATTERN.match(remainder):
        # Building wings are also called 동 (상가동, 비동), and precede the neighbourhood.
        names = [] if town else _NEIGHBORHOOD_PATTERN.findall(remainder[road.end() :])
        street = road["street"].replace(" ", "")
        neighborhood = names[-1] if names else ""
        return Address(
            area, district, town, neighborhood, street, *_parse_numbers(road), is_road_address=True
        )
    return Address(area, district, town, "" if town else remainder.strip().partition(" ")[0])


def repair_road_name(address_text: str, road_name: str) -> str:
    """Undo KCISA's expansion of province names inside roads (동대구광역시로 for 동대구로)."""
    match = _EXPANDED_ROAD_PATTERN.search(address_text)
    return address_text.replace(match[0], road_name) if match and road_name else address_text


def _parse_numbers(match: re.Match[str]) -> tuple[int, int]:
    return int(match["main_number"]), int(match["sub_number"] or 0)
