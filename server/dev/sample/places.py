"""Invented places in each sample region, for a checkout without the real files."""

from random import Random

from dev.sample.demo_places import ALL_SIZES_INDOORS, SOURCE_DATE
from dev.sample.hours import ALL_DAY, CAFE_HOURS, HOURS_WITH_BREAK, OFFICE_HOURS, OVERNIGHT_HOURS
from dev.sample.regions import SAMPLE_REGIONS
from sallang.places.admission import AdmissionPolicy, WeightLimit
from sallang.places.enums import Category, Parking, PlaceSource, PlaceStatus
from sallang.places.hours import WeeklyHours
from sallang.places.models import Place
from sallang.regions.writing import RegionRecord

PLACES_PER_REGION = 18

NAME_PREFIXES = ["구름", "노을", "단풍", "모래", "보리", "새벽", "소나기", "솔방울", "여울", "햇살"]
NAME_SUFFIXES = ["꼬리", "발자국", "산책", "마당", "언덕", "콧등"]
NOUNS = {
    Category.CAFE: "카페",
    Category.RESTAURANT: "식당",
    Category.LODGING: "펜션",
    Category.PARK: "공원",
    Category.PHARMACY: "약국",
    Category.HOSPITAL: "동물병원",
}
HOURS_CHOICES: dict[Category, list[WeeklyHours | None]] = {
    Category.CAFE: [CAFE_HOURS, HOURS_WITH_BREAK, None],
    Category.RESTAURANT: [HOURS_WITH_BREAK, OVERNIGHT_HOURS, None],
    Category.LODGING: [None],
    Category.PARK: [ALL_DAY],
    Category.PHARMACY: [OFFICE_HOURS],
    Category.HOSPITAL: [OFFICE_HOURS, ALL_DAY],
}
POLICIES = [
    ALL_SIZES_INDOORS,
    AdmissionPolicy(),
    AdmissionPolicy(allows_small=True, allows_medium=True, allows_large=False, leash_required=True),
    AdmissionPolicy(weight_limit=WeightLimit(kg=15, is_inclusive=True), indoor=True),
]


def _build_place(random: Random, region: RegionRecord, category: Category) -> Place:
    (west, south), _, (east, north), *_ = region.geometry["coordinates"][0]
    is_official = category is Category.RESTAURANT
    return Place(
        name=f"{random.choice(NAME_PREFIXES)}{random.choice(NAME_SUFFIXES)} {NOUNS[category]}",
        category=category,
        lat=round(random.uniform(south, north), 6),
        lon=round(random.uniform(west, east), 6),
        address=" ".join(filter(None, [region.region1, region.region2, region.region3, "00"])),
        parking=random.choice(list(Parking)),
        hours=random.choice(HOURS_CHOICES[category]),
        admission_policy=random.choice(POLICIES),
        source=PlaceSource.OFFICIAL if is_official else PlaceSource.PUBLIC,
        source_date=SOURCE_DATE,
        status=PlaceStatus.ACTIVE,
    )


def build_sample_places() -> list[Place]:
    random = Random(0)
    categories = list(Category)
    return [
        _build_place(random, region, categories[index % len(categories)])
        for region in SAMPLE_REGIONS
        for index in range(PLACES_PER_REGION)
    ]
