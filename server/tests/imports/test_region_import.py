import json

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from sallang.cli import cli
from sallang.imports.region_import import import_regions, import_stations
from sallang.regions.models import Region, Station
from sallang.regions.service import find_region
from tests.factories.imports import get_counts, get_place, get_row_versions
from tests.factories.places import SEONGSU, create_place

RING = [[127.0, 37.5], [127.1, 37.5], [127.1, 37.6], [127.0, 37.6], [127.0, 37.5]]
PROPERTIES = {
    "code": "1120011400",
    "region1": "서울특별시",
    "region2": "성동구",
    "region3": "마루동",
}
STATIONS_CSV = "name,latitude,longitude,aliases\n마루역,37.5444,127.0374,마루숲|마루공원\n"


def build_feature(properties=PROPERTIES, ring=RING):
    geometry = {"type": "Polygon", "coordinates": [ring]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


@pytest.fixture
def import_features(runner, tmp_path):
    def import_file(*features):
        path = tmp_path / "regions.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
        return import_regions(runner, path)

    return import_file


@pytest.fixture
def stations_path(tmp_path):
    path = tmp_path / "stations.csv"
    path.write_text(STATIONS_CSV, encoding="utf-8")
    return path


def test_imported_region_is_found_by_coordinate(import_features, session):
    import_features(build_feature())

    assert find_region(session, SEONGSU).address == "서울특별시 성동구 마루동"


@pytest.mark.parametrize(
    ("name", "expected_fields"),
    [
        ("서울특별시 성동구 성수1가1동", ("성동구", "성수1가1동", ["성수동"])),
        ("경기도 수원시장안구 파장동", ("수원시 장안구", "파장동", [])),
        ("경기도 수원시 장안구 정자2동", ("수원시 장안구", "정자2동", ["정자동"])),
        ("서울특별시 양천구 목1동", ("양천구", "목1동", ["목동"])),
        ("서울특별시 서대문구 홍제2동", ("서대문구", "홍제2동", ["홍제동"])),
        ("서울특별시 강동구 상일제2동", ("강동구", "상일제2동", ["상일동"])),
        ("서울특별시 성동구 금호2·3가동", ("성동구", "금호2·3가동", ["금호동"])),
        ("대구광역시 동구 불로·봉무동", ("동구", "불로·봉무동", ["불로동", "봉무동"])),
        ("세종특별자치시 세종시 조치원읍", ("", "조치원읍", [])),
        ("세종특별자치시  조치원읍", ("", "조치원읍", [])),
    ],
)
def test_admdongkor_name_is_split_into_levels(import_features, session, name, expected_fields):
    import_features(build_feature({"adm_nm": name, "adm_cd2": "4111156000"}))

    region = session.scalars(select(Region)).one()
    assert (region.region2, region.region3, region.region3_aliases) == expected_fields


def test_renamed_region_reaches_its_places(import_features, session):
    import_features(build_feature())
    create_place(session, name="마루")

    run = import_features(build_feature(PROPERTIES | {"region3": "루비동"}))

    assert (get_counts(run), get_place(session).region3) == ((0, 1, 0), "루비동")


def test_second_run_changes_no_row(import_features, runner, stations_path, session):
    import_features(build_feature())
    import_stations(runner, stations_path)
    row_versions = get_row_versions(session)

    runs = [import_features(build_feature()), import_stations(runner, stations_path)]

    assert [get_counts(run) for run in runs] == [(0, 0, 0)] * 2
    assert get_row_versions(session) == row_versions


def test_file_with_half_the_regions_is_refused(import_features):
    import_features(build_feature(), build_feature(PROPERTIES | {"code": "1120011500"}))

    assert "would remove 1 of 2" in import_features(build_feature()).error_message


@pytest.mark.parametrize(
    ("features", "message"),
    [
        ([], "no usable record"),
        ([build_feature({"name": "마루동"})], "feature 1: code: Field required"),
        ([build_feature(ring=[[955000, 1924000]] * 4)], "WGS 84 degrees in Korea"),
        ([build_feature(), build_feature()], "feature 2: code 1120011400 appears twice"),
    ],
)
def test_invalid_features_name_their_cause(import_features, features, message):
    assert message in import_features(*features).error_message


@pytest.mark.parametrize(
    ("content", "message"), [("{", "not valid JSON"), ("[]", "not a GeoJSON FeatureCollection")]
)
def test_other_content_names_its_cause(runner, tmp_path, content, message):
    path = tmp_path / "regions.geojson"
    path.write_text(content)

    assert message in import_regions(runner, path).error_message


def test_station_aliases_are_split(runner, stations_path, session):
    import_stations(runner, stations_path)

    assert session.scalars(select(Station.aliases)).one() == ["마루숲", "마루공원"]


@pytest.mark.commits
@pytest.mark.usefixtures("database")
@pytest.mark.parametrize(
    ("options", "exit_code", "message"),
    [([], 1, "failed and changed nothing"), (["--encoding", "cp949"], 0, "1 records, 1 created")],
)
def test_command_reports_the_run(database_url, stations_path, options, exit_code, message):
    stations_path.write_text(STATIONS_CSV, encoding="cp949")

    result = CliRunner(env={"DATABASE_URL": database_url}).invoke(
        cli, ["import", "stations", str(stations_path), *options]
    )

    assert result.exit_code == exit_code
    assert message in result.output
