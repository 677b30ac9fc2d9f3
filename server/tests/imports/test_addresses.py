import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.imports.addresses import parse_address
from sallang.imports.venues import build_external_id, is_similar_name


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("서울특별시 동작구 사당로 304(1층,2층 사당동)", "서울 동작구 사당로 304"),
        ("서울특별시 광진구 아차산로 411-1, 1층 (구의동)", "서울 광진구 아차산로 411-1"),
        ("강원도 양양군 강현면 복골길269번길 16-6(1층)", "강원 양양군 복골길269번길 16-6"),
        ("경기도 성남시 분당구 정자로 12번길 3", "경기 성남시 정자로12번길 3"),
        ("세종특별자치시 도움1로 106", "세종 도움1로 106"),
        ("울산광역시 중구 계변고개 11(1층 복산동)", "울산 중구 계변고개 11"),
        ("인천광역시 강화군 삼산면 석모리 산 40-1 1층", "인천 강화군 삼산면 석모리 산 40-1"),
        ("서울특별시 성동구 성수동1가 662", "서울 성동구 성수동1가 662"),
        ("경기도 여주시 현암동", None),
    ],
)
def test_building_key(text, expected_key):
    assert parse_address(text).building_key == expected_key


@pytest.mark.parametrize(
    ("detail", "expected_neighborhood"),
    [
        ("(1층,2층 사당동)", "사당동"),
        ("(비동 1층 B101호 청라동)", "청라동"),
        ("(상가동,101동 1층 불로동, 경영빌딩)", "불로동"),
        (", 1층 (성수동1가)", "성수동1가"),
        ("(101동)", ""),
    ],
)
def test_neighborhood_comes_from_the_parentheses(detail, expected_neighborhood):
    assert parse_address(f"서울특별시 중구 마루로 1{detail}").neighborhood == expected_neighborhood


@pytest.mark.parametrize(
    ("former_region", "current_region"),
    [
        ("광주광역시 서구", "전남광주통합특별시 서구"),
        ("전라북도 김제시", "전북특별자치도 김제시"),
        ("인천광역시 중구", "인천광역시 영종구"),
        ("경기도 화성시", "경기도 화성시 동탄구"),
    ],
)
def test_external_id_survives_a_renamed_region(former_region, current_region):
    former_id = build_external_id("(주) 마루 Cafe", parse_address(f"{former_region} 마루로 1(1층)"))

    assert former_id == build_external_id("마루cafe", parse_address(f"{current_region} 마루로 1"))


@pytest.mark.parametrize("text", ["", "마루로 1", "Seoul Jung-gu 1"])
def test_address_without_a_province_is_not_parsed(text):
    assert parse_address(text) is None


@given(
    main_number=st.integers(1, 9999),
    sub_number=st.integers(0, 99),
    detail=st.text("가동층호 ,12B", max_size=12),
)
def test_detail_never_changes_the_building(main_number, sub_number, detail):
    number = f"{main_number}-{sub_number}" if sub_number else main_number

    address = parse_address(f"부산광역시 중구 마루로3길 {number}({detail})")

    assert address.building_key == f"부산 중구 마루로3길 {number}"


@given(st.text("가구시읍동리로길산 12-(),", max_size=30))
def test_any_text_after_a_province_parses(text):
    assert parse_address(f"경기도 {text}").area.startswith("경기")


@pytest.mark.parametrize(
    ("first_name", "second_name", "is_similar"),
    [
        ("마루 애견카페", "카페마루", True),
        ("멍멍살롱", "(주)멍멍살롱 성수점", True),
        ("마루(MARU)", "마루", True),
        ("마루 성수역점", "루비 성수역점", False),
        ("마루 애견카페", "루비 애견카페", False),
        ("카페", "카페마루", False),
    ],
)
def test_name_similarity_ignores_trade_and_branch(first_name, second_name, is_similar):
    assert is_similar_name(first_name, second_name) is is_similar
