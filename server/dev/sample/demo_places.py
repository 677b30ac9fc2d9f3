"""Invented places that are added to the real data too. Other seeds attach their content to them."""

import uuid
from datetime import date
from typing import Any

from dev.sample.hours import ALL_DAY, CAFE_HOURS, HOURS_WITH_BREAK, OFFICE_HOURS, OVERNIGHT_HOURS
from sallang.places.admission import AdmissionPolicy, WeightLimit
from sallang.places.enums import Category, LocationPrecision, Parking, PlaceSource, PlaceStatus
from sallang.places.hours import MonthlyClosure, Weekday
from sallang.places.models import Place


def _create_id(number: int) -> uuid.UUID:
    return uuid.UUID(f"00000000-0000-4000-8000-{number:012}")


MARU_CAFE_ID = _create_id(1)
BUSAN_MARU_CAFE_ID = _create_id(2)
RESTAURANT_ID = _create_id(3)
LODGING_ID = _create_id(4)
PARK_ID = _create_id(5)
PHARMACY_ID = _create_id(6)
SECOND_PHARMACY_ID = _create_id(7)
HOSPITAL_ID = _create_id(8)
PENDING_CAFE_ID = _create_id(9)
OVERNIGHT_RESTAURANT_ID = _create_id(10)
APPROXIMATE_CAFE_ID = _create_id(11)

SOURCE_DATE = date(2026, 11, 14)
ALL_SIZES_INDOORS = AdmissionPolicy(
    allows_small=True, allows_medium=True, allows_large=True, indoor=True
)


def _build_place(
    place_id: uuid.UUID, name: str, category: Category, point: tuple[float, float], **columns: Any
) -> Place:
    # Building number 00 and exchange 000 do not exist.
    defaults = {
        "address": "서울특별시 성동구 서울숲길 00",
        "phone": "02-000-0000",
        "source": PlaceSource.PUBLIC,
        "source_date": SOURCE_DATE,
        "status": PlaceStatus.ACTIVE,
    }
    lat, lon = point
    return Place(id=place_id, name=name, category=category, lat=lat, lon=lon, **defaults | columns)


def build_demo_places() -> list[Place]:
    return [
        _build_place(
            MARU_CAFE_ID,
            "마루 카페",
            Category.CAFE,
            (37.5465, 127.0430),
            source=PlaceSource.OFFICIAL,
            hours=HOURS_WITH_BREAK,
            parking=Parking.FREE,
            admission_policy=AdmissionPolicy(
                weight_limit=WeightLimit(kg=10, is_inclusive=True), indoor=True, leash_required=True
            ),
            pet_policy="실내에서는 매너벨트를 착용해 주세요",
        ),
        _build_place(
            BUSAN_MARU_CAFE_ID,
            "마루 카페",
            Category.CAFE,
            (35.1620, 129.1600),
            address="부산광역시 해운대구 해운대해변로 00",
            phone="051-000-0000",
            hours=CAFE_HOURS,
            parking=Parking.PAID,
            admission_policy=ALL_SIZES_INDOORS,
        ),
        _build_place(
            RESTAURANT_ID,
            "한낮식탁",
            Category.RESTAURANT,
            (37.5478, 127.0468),
            source=PlaceSource.OFFICIAL,
            hours=CAFE_HOURS,
            closure_rules=[
                MonthlyClosure(weekday=Weekday.MONDAY, week=2),
                MonthlyClosure(weekday=Weekday.MONDAY, week=4),
            ],
            parking=Parking.NONE,
        ),
        _build_place(
            LODGING_ID,
            "꼬리별 스테이",
            Category.LODGING,
            (37.5412, 127.0492),
            check_in_time="15:00",
            check_out_time="11:00",
            parking=Parking.AVAILABLE,
            admission_policy=AdmissionPolicy(
                weight_limit=WeightLimit(kg=10, is_inclusive=False), indoor=True
            ),
            pet_policy="객실당 최대 2마리",
        ),
        _build_place(
            PARK_ID,
            "살랑바람 공원",
            Category.PARK,
            (37.5432, 127.0395),
            phone=None,
            hours=ALL_DAY,
            admission_policy=ALL_SIZES_INDOORS.model_copy(
                update={"indoor": False, "leash_required": True}
            ),
            pet_policy="목줄, 배변봉투",
        ),
        _build_place(
            PHARMACY_ID,
            "콩콩 동물약국",
            Category.PHARMACY,
            (37.5446, 127.0478),
            hours=OFFICE_HOURS,
            holiday_hours="closed",
            admission_policy=ALL_SIZES_INDOORS,
        ),
        _build_place(
            SECOND_PHARMACY_ID,
            "말랑발 동물약국",
            Category.PHARMACY,
            (37.5425, 127.0535),
            address="서울특별시 성동구 연무장길 00",
            hours=CAFE_HOURS,
            admission_policy=ALL_SIZES_INDOORS,
        ),
        _build_place(
            HOSPITAL_ID,
            "포근꼬리 동물병원",
            Category.HOSPITAL,
            (37.5492, 127.0445),
            hours=ALL_DAY,
            parking=Parking.FREE,
            admission_policy=ALL_SIZES_INDOORS,
        ),
        _build_place(
            PENDING_CAFE_ID,
            "킁킁 베이크숍",
            Category.CAFE,
            (37.5405, 127.0452),
            source=PlaceSource.REPORT,
            source_date=None,
            status=PlaceStatus.PENDING,
        ),
        _build_place(
            OVERNIGHT_RESTAURANT_ID,
            "밤산책 주방",
            Category.RESTAURANT,
            (37.5455, 127.0518),
            address="서울특별시 성동구 아차산로 00",
            hours=OVERNIGHT_HOURS,
            admission_policy=ALL_SIZES_INDOORS.model_copy(update={"indoor": False}),
            pet_policy="테라스만 동반 가능",
        ),
        _build_place(
            APPROXIMATE_CAFE_ID,
            "낮잠 로스터스",
            Category.CAFE,
            (37.5486, 127.0408),
            source=PlaceSource.OFFICIAL,
            location_precision=LocationPrecision.APPROXIMATE,
            phone=None,
        ),
    ]
