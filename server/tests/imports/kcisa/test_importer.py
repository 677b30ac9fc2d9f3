from datetime import date

import pytest

from sallang.imports.kcisa.importer import import_public_facilities
from sallang.places.admission import AdmissionPolicy, WeightLimit
from sallang.places.enums import PlaceStatus
from sallang.places.precedence import Authority
from sallang.places.writing import update_place
from tests.factories.imports import (
    build_facility_row,
    build_facility_rows,
    get_counts,
    get_place,
    get_row_versions,
    list_places,
    write_rows,
)
from tests.factories.places import OUTSIDE_KOREA, build_daily_hours

OTHER_ROWS = build_facility_rows(4)


def test_row_becomes_an_active_public_place(import_facilities, session):
    import_facilities([build_facility_row()])

    place = get_place(session)
    assert (place.source, place.status, place.category) == ("public", "active", "cafe")
    assert (place.region3, place.source_date) == ("성수동1가", date(2022, 11, 30))
    assert (place.parking, place.phone, place.pet_policy) == ("available", "02-000-0000", "목줄")
    assert place.hours == build_daily_hours("11:00", "21:00")
    assert place.admission_policy == AdmissionPolicy(
        weight_limit=WeightLimit(kg=10, is_inclusive=False), indoor=True, leash_required=True
    )


def test_lodging_has_stay_times_and_no_hours(import_facilities, session):
    columns = {"카테고리3": "펜션", "운영시간": "매일 15:00~11:00"}
    import_facilities([build_facility_row(columns=columns)])

    place = get_place(session)
    assert (place.check_in_time, place.check_out_time, place.hours) == ("15:00", "11:00", None)


def test_missing_values_are_not_shown_as_text(import_facilities, session):
    columns = {"운영시간": "정보없음", "휴무일": "정보없음", "반려동물 제한사항": "해당없음"}
    import_facilities([build_facility_row(columns=columns)])

    place = get_place(session)
    assert (place.hours, place.hours_text, place.pet_policy) == (None, None, None)


def test_corrupted_road_name_is_repaired(import_facilities, session):
    columns = {"도로명 이름": "동대구로"}
    import_facilities([build_facility_row(building="동대구광역시로 95", columns=columns)])

    assert get_place(session).address == "서울특별시 성동구 동대구로 95"


def test_newest_duplicate_wins(import_facilities, session):
    newer_row = build_facility_row(columns={"최종작성일": "2025-03-24", "전화번호": "02-111-1111"})

    import_facilities([build_facility_row(), newer_row, build_facility_row()])

    assert get_place(session).phone == "02-111-1111"


@pytest.mark.parametrize(
    "columns",
    [{"반려동물 동반 가능정보": "N"}, {"기본 정보_장소설명": "고양이 카페"}, {"카테고리3": "미용"}],
)
def test_row_that_is_not_for_dogs_is_left_out(import_facilities, session, columns):
    import_facilities([build_facility_row(), build_facility_row("루비", columns=columns)])

    assert [place.name for place in list_places(session)] == ["마루"]


def test_row_outside_every_region_is_skipped_with_a_warning(import_facilities):
    run = import_facilities([*OTHER_ROWS, build_facility_row(coordinate=OUTSIDE_KOREA)])

    assert (run.created_count, run.skipped_count) == (4, 1)
    assert run.warnings == ["마루 lies outside every loaded region"]


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("위도", "127.03"),
        ("경도", "nan"),
        ("반려동물 동반 가능정보", "가능"),
        ("최종작성일", "01/02/2024"),
        ("도로명주소", "마루로 10"),
    ],
)
def test_invalid_value_names_its_row_and_column(import_facilities, column, value):
    run = import_facilities([*OTHER_ROWS, build_facility_row(columns={column: value})])

    assert run.error_message.startswith(f"row 6: {column} is '{value}', expected")


def test_import_needs_regions(runner, tmp_path):
    path = write_rows(tmp_path / "kcisa.csv", OTHER_ROWS, list(OTHER_ROWS[0]))

    assert "sallang import regions" in import_public_facilities(runner, path).error_message


def test_second_run_changes_no_row(import_facilities, session):
    import_facilities(OTHER_ROWS)
    row_versions = get_row_versions(session)

    run = import_facilities(OTHER_ROWS)

    assert get_counts(run) == (0, 0, 0)
    assert get_row_versions(session) == row_versions


@pytest.mark.parametrize("authority", [Authority.OWNER, Authority.ERROR_REPORT])
def test_edit_survives_while_other_fields_update(import_facilities, session, clock, authority):
    import_facilities([build_facility_row()])
    edit = {"name": "새 마루", "hours": build_daily_hours("08:00", "16:00")}
    update_place(session, get_place(session), edit, authority, clock.get_current_time())
    session.commit()

    import_facilities([build_facility_row(columns={"운영시간": "변동", "전화번호": "02-111-1111"})])

    place = get_place(session, "새 마루")
    assert (place.hours, place.hours_text, place.phone) == (edit["hours"], None, "02-111-1111")


def test_place_that_leaves_the_file_is_closed(import_facilities, session):
    import_facilities([*OTHER_ROWS, build_facility_row()])

    run = import_facilities(OTHER_ROWS)

    assert (get_counts(run), get_place(session).status) == ((0, 0, 1), "closed")


def test_place_that_returns_is_reopened(import_facilities, session):
    import_facilities([*OTHER_ROWS, build_facility_row()])
    import_facilities(OTHER_ROWS)

    import_facilities([*OTHER_ROWS, build_facility_row()])

    assert get_place(session).status == "active"


def test_place_with_a_verified_owner_stays_when_it_leaves(import_facilities, session, client):
    import_facilities([*OTHER_ROWS, build_facility_row()])
    get_place(session).verified_owner_id = client.user.id
    session.commit()

    import_facilities(OTHER_ROWS)

    assert get_place(session).status == "active"


def test_place_that_a_moderator_closed_stays_closed(import_facilities, session):
    import_facilities([*OTHER_ROWS, build_facility_row()])
    get_place(session).status = PlaceStatus.CLOSED
    session.commit()
    import_facilities(OTHER_ROWS)

    import_facilities([*OTHER_ROWS, build_facility_row()])

    assert get_place(session).status == "closed"
