"""Invented rows of the two place sources, and files of them."""

import csv

from sqlalchemy import select, text

from sallang.places.models import Place
from tests.factories.places import SEONGSU

SEONGDONG = "서울특별시 성동구"


def build_facility_row(name="마루", building="마루로 10", coordinate=SEONGSU, columns=None):
    return {
        "시설명": name,
        "카테고리3": "카페",
        "법정읍면동명칭": "성수동1가",
        "도로명 이름": building.split()[0],
        "위도": coordinate.lat,
        "경도": coordinate.lon,
        "도로명주소": f"{SEONGDONG} {building}",
        "지번주소": f"{SEONGDONG} 성수동1가 1",
        "전화번호": "02-000-0000",
        "휴무일": "연중무휴",
        "운영시간": "매일 11:00~21:00",
        "주차 가능여부": "Y",
        "반려동물 동반 가능정보": "Y",
        "입장 가능 동물 크기": "10kg 미만",
        "반려동물 제한사항": "목줄",
        "장소(실내) 여부": "Y",
        "기본 정보_장소설명": "애견카페",
        "최종작성일": "2022-11-30",
    } | (columns or {})


def build_facility_rows(row_count):
    return [build_facility_row(f"시설 {index}", f"시설로 {index}") for index in range(row_count)]


def build_listing_row(name="마루", building="마루로 10", business_type="휴게음식점"):
    address = f"{SEONGDONG} {building}(1층 성수동1가)"
    return {"업소명": name, "업종": business_type, "업소주소": address}


def build_listing_rows(row_count):
    return [build_listing_row(f"업소 {index}", f"업소로 {index}") for index in range(row_count)]


def write_rows(path, rows, column_names):
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, column_names)
        writer.writeheader()
        writer.writerows(rows)
    return path


def list_places(session):
    session.expire_all()
    return session.scalars(select(Place).order_by(Place.sequence_number)).all()


def get_place(session, name="마루"):
    [place] = [place for place in list_places(session) if place.name == name]
    return place


def get_row_versions(session):
    """Return each imported row's physical address, which any UPDATE changes."""
    return {
        table: set(session.scalars(text(f"SELECT ctid FROM {table}")))
        for table in ("places", "regions", "stations", "address_points")
    }


def get_counts(run):
    return run.created_count, run.updated_count, run.removed_count
