import unicodedata

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from sallang.core.geography import Coordinate
from sallang.places.enums import Category, LocationPrecision, PlaceStatus
from tests.factories.places import (
    BUSAN_JUNG_GU,
    DAEGU_JUNG_GU,
    GANGNAM,
    GANGNEUNG,
    GWANGJU,
    SEONGSU,
    SEOUL_JUNG_GU,
    build_place,
    create_place,
    create_places,
)
from tests.support import get_invalid_fields

GYEONGGI_GWANGJU = Coordinate(lat=37.41, lon=127.25)


def search_places(client, query, origin=None):
    response = client.get("/search", params={"q": query, **dict(origin or {})})
    assert response.status_code == 200, response.text
    return response.json()["items"]


def search_names(client, query, origin=None):
    return [place["name"] for place in search_places(client, query, origin)]


def search_labels(client, query, origin=None):
    return [place["regionLabel"] for place in search_places(client, query, origin)]


@pytest.mark.parametrize(
    "query",
    [
        "카페 마루",
        "마루 카페",
        "카페마루",
        "성수",
        "루",
        "성 수마 루카페",
        unicodedata.normalize("NFD", "마루"),
        "ㅁㄹㅋㅍ",
        "마루ㅋ",
        "마루 ㅋㅍ",
        "café 마루",
    ],
)
def test_query_finds_the_name(client, session, query):
    create_place(session, GANGNEUNG, name="성수마루카페")
    create_place(session, GANGNEUNG, name="한낮식탁")

    assert search_names(client, query) == ["성수마루카페"]


def test_characters_of_a_word_must_be_adjacent(client, session):
    create_place(session, name="마당 나루터")

    assert search_names(client, "마루") == []


@pytest.mark.parametrize("query", ["maru cafe", "MARU CAFÉ", "Ｍａｒｕ", "marucafe"])
def test_case_accents_and_width_are_ignored(client, session, query):
    create_place(session, name="Maru Café")

    assert search_names(client, query) == ["Maru Café"]


def test_word_order_does_not_change_labelled_results(client, session):
    create_place(session, SEONGSU, name="Maru Café")
    create_place(session, BUSAN_JUNG_GU, name="Maru Café")

    assert search_labels(client, "café Maru") == ["서울 성동구 성수동1가", "부산 중구 남포동"]
    assert search_labels(client, "Maru café") == search_labels(client, "café Maru")


@pytest.mark.parametrize(
    "query", ["펜션", "숙소", "hotel", "강릉 펜션", "강릉펜션", "애견 동반 펜션"]
)
def test_category_word_finds_the_category(client, session, query):
    create_place(session, GANGNEUNG, name="꼬리별", category=Category.LODGING)
    create_place(session, GANGNEUNG, name="한낮")

    assert search_names(client, query) == ["꼬리별"]


@pytest.mark.parametrize(
    "query",
    [
        "성수동애견동반카페",
        "성수 카페 추천",
        "성수동근처카페",
        "강아지랑 갈만한 카페",
        "내 주변 카페",
    ],
)
def test_generic_words_need_not_match(client, session, query):
    create_place(session, SEONGSU, name="한낮")

    assert search_names(client, query) == ["한낮"]


def test_category_with_generic_words_lists_the_nearest_first(client, session):
    create_place(session, SEONGSU, name="한낮")
    create_place(session, BUSAN_JUNG_GU, name="애견카페왕")

    assert search_names(client, "애견카페", SEONGSU) == ["한낮", "애견카페왕"]


def test_both_spellings_of_24_hours_match(client, session):
    create_place(session, name="24시 한낮동물병원", category=Category.HOSPITAL)
    create_place(session, name="24시간 별빛동물병원", category=Category.HOSPITAL)

    assert len(search_names(client, "24시간 동물병원")) == 2


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("서울", "가"),
        ("성수동", "가"),
        ("성동구", "가"),
        ("Seoul", "가"),
        ("Seongsu-dong", "가"),
        ("seongsu cafe", "가"),
        ("서울성동구", "가"),
        ("강원도", "나"),
        ("광주광역시", "다"),
        ("Gwangju", "다"),
    ],
)
def test_region_alias_finds_its_places(client, session, query, expected_name):
    for name, coordinate in [("가", SEONGSU), ("나", GANGNEUNG), ("다", GWANGJU)]:
        create_place(session, coordinate, name=name)

    assert search_names(client, query) == [expected_name]


def test_gwangju_means_both_cities(client, session):
    create_places(session, [build_place(GWANGJU), build_place(GYEONGGI_GWANGJU)])

    assert search_labels(client, "광주") == ["경기 광주시 경안동", "광주 서구 치평동"]


@pytest.fixture
def jung_gu_cafes(session):
    coordinates = [SEOUL_JUNG_GU] * 12 + [BUSAN_JUNG_GU, DAEGU_JUNG_GU, SEONGSU]
    create_places(session, [build_place(coordinate) for coordinate in coordinates])


@pytest.mark.usefixtures("jung_gu_cafes")
def test_same_named_regions_all_appear(client):
    labels = search_labels(client, "중구 카페")

    assert labels == ["서울 중구 태평로1가"] * 8 + ["대구 중구 삼덕동", "부산 중구 남포동"]


@pytest.mark.usefixtures("jung_gu_cafes")
def test_province_narrows_a_same_named_region(client):
    assert search_labels(client, "부산 중구 카페") == ["부산 중구 남포동"]


@pytest.mark.usefixtures("jung_gu_cafes")
@pytest.mark.parametrize("query", ["서울", "서울특별시", "서울 카페"])
def test_province_lists_its_nearest_places(client, query):
    labels = search_labels(client, query, SEONGSU)

    assert labels == ["서울 성동구 성수동1가"] + ["서울 중구 태평로1가"] * 9


@pytest.mark.usefixtures("jung_gu_cafes")
def test_name_with_the_province_outranks_places_in_the_province(client, session):
    create_place(session, BUSAN_JUNG_GU, name="서울깍두기")

    assert search_names(client, "서울", SEONGSU)[0] == "서울깍두기"


@pytest.mark.usefixtures("jung_gu_cafes")
def test_province_with_a_category_skips_nearer_places_of_other_categories(client, session):
    create_place(session, GANGNAM, name="한낮", category=Category.PARK)

    assert search_names(client, "서울 공원", SEOUL_JUNG_GU) == ["한낮"]


@pytest.mark.usefixtures("jung_gu_cafes")
@pytest.mark.parametrize("query", ["마루", "카페", "ㅁ", "서울"])
def test_ten_equal_matches_are_ordered_by_id(client, query):
    ids = [place["id"] for place in search_places(client, query)]

    assert len(ids) == 10
    assert ids == sorted(ids)


@pytest.mark.parametrize(
    "query", ["강남역 카페", "강남역카페", "강남 역 카페", "Gangnam station cafe"]
)
def test_station_finds_places_within_walking_distance(client, session, query):
    create_place(session, GANGNAM, name="가까운 곳")
    create_place(session, Coordinate(lat=37.48, lon=127.1), name="먼 곳")

    assert search_names(client, query) == ["가까운 곳"]


def test_station_results_start_at_the_station(client, session):
    create_place(session, GANGNAM, name="앞")
    create_place(session, Coordinate(lat=37.503, lon=127.028), name="북쪽")

    assert search_names(client, "강남역 카페", SEONGSU) == ["앞", "북쪽"]


@pytest.mark.parametrize(
    "query",
    ["솔방울정원", "솔빵울정원", "솔방정원", "솔방울울정원", "솔울방정원", "솔벙울", "정완"],
)
def test_one_typing_error_is_forgiven(client, session, query):
    create_place(session, name="솔방울정원")

    assert search_names(client, query) == ["솔방울정원"]


@pytest.mark.parametrize("query", ["술빵울정원", "솔벙울 정완"])
def test_two_typing_errors_are_not_forgiven(client, session, query):
    create_place(session, name="솔방울정원")

    assert search_names(client, query) == []


@pytest.mark.parametrize("query", ["온두리약국", "온리약국", "누온리약국"])
def test_any_edit_is_forgiven_before_a_category_word(client, session, query):
    create_place(session, name="온누리약국", category=Category.PHARMACY)
    create_place(session, name="한낮약국", category=Category.PHARMACY)

    assert search_names(client, query) == ["온누리약국"]


def test_whole_name_with_a_typo_outranks_a_nearer_longer_name(client, session):
    create_place(session, SEONGSU, name="꽃피는온누리약국", category=Category.PHARMACY)
    create_place(session, BUSAN_JUNG_GU, name="온누리약국", category=Category.PHARMACY)

    assert search_names(client, "온두리약국", SEONGSU) == ["온누리약국", "꽃피는온누리약국"]


def test_exact_match_suppresses_typo_matches(client, session):
    create_place(session, name="솔방울정원")
    create_place(session, name="솔방울장원")

    assert search_names(client, "솔방울정원") == ["솔방울정원"]


def test_quality_outranks_distance(client, session):
    create_place(session, SEONGSU, name="마루앤 브런치")
    create_place(session, BUSAN_JUNG_GU, name="마루")

    assert search_names(client, "마루", SEONGSU) == ["마루", "마루앤 브런치"]


@pytest.mark.parametrize("query", ["꼬리별", "카페"])
def test_distance_orders_equal_matches(client, session, query):
    create_place(session, SEONGSU, name="꼬리별 본점")
    create_place(session, BUSAN_JUNG_GU, name="꼬리별 남포역점")

    assert search_names(client, query, BUSAN_JUNG_GU) == ["꼬리별 남포역점", "꼬리별 본점"]


@pytest.mark.usefixtures("jung_gu_cafes")
def test_first_keystroke_lists_the_nearest_matches(client, session):
    create_place(session, BUSAN_JUNG_GU, name="한낮")

    labels = search_labels(client, "ㅁ", BUSAN_JUNG_GU)

    assert labels[:3] == ["부산 중구 남포동", "대구 중구 삼덕동", "서울 성동구 성수동1가"]


def test_district_level_place_is_searchable(client, session):
    create_place(session, location_precision=LocationPrecision.DISTRICT)

    assert search_labels(client, "마루") == ["서울 성동구"]


@pytest.mark.parametrize("query", ["마루", "카페"])
@pytest.mark.parametrize("status", [PlaceStatus.CLOSED, PlaceStatus.REJECTED])
def test_unlisted_place_is_not_found(client, session, status, query):
    create_place(session, status=status)

    assert search_names(client, query) == []


@pytest.mark.parametrize("query", ["", "  ", "%", "'&|!:*\\"])
def test_query_without_words_finds_nothing(client, session, query):
    create_place(session)

    assert search_names(client, query) == []


@pytest.mark.parametrize("query", ["가" * 101, "마루\0"])
def test_invalid_query_is_refused(client, query):
    assert get_invalid_fields(client.get("/search", params={"q": query})) == ["q"]


PRINTABLE_CHARACTERS = st.characters(exclude_categories=["C"])
NAME_CHARACTERS = st.sampled_from("마루카페성수애견역cafeÉ24ㅋ")


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(query=st.text(PRINTABLE_CHARACTERS | NAME_CHARACTERS, max_size=30))
def test_any_text_is_a_valid_query(client, query):
    assert search_names(client, query) == []


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(words=st.lists(st.text(NAME_CHARACTERS, min_size=1, max_size=5), min_size=1, max_size=3))
def test_words_of_a_name_find_it_in_reverse_order(client, session, words):
    place = create_place(session, name=" ".join(words))

    names = search_names(client, " ".join(reversed(words)))
    session.delete(place)
    session.commit()

    assert names == [place.name]
