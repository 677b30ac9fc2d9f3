import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.imports.kcisa.admission import describe_policy, excludes_dogs, parse_admission
from sallang.places.admission import WeightLimit


def parse_sizes(size_text, restriction_text="", **options):
    policy = parse_admission(size_text, restriction_text, None, **options)
    return policy.allows_small, policy.allows_medium, policy.allows_large


@pytest.mark.parametrize(
    ("size_text", "expected_sizes"),
    [
        ("모두 가능", (True, True, True)),
        ("모두 가능, 고양이, 토끼", (True, True, True)),
        ("소형", (True, False, False)),
        ("소형, 고양이", (True, False, False)),
        ("소형/중형", (True, True, False)),
        ("소형/대형", (True, None, True)),
        ("", (None, None, None)),
    ],
)
def test_size_classes(size_text, expected_sizes):
    assert parse_sizes(size_text) == expected_sizes


def test_large_at_a_hospital_means_large_too():
    assert parse_sizes("대형", is_hospital=True) == (True, True, True)


@pytest.mark.parametrize(
    ("restriction_text", "expected_allows_large"),
    [
        ("대형견 입장 불가", False),
        ("5차 접종 필수, 대형견 및 진도견 불가", False),
        ("대형견은 수요일만 가능", None),
        ("대형견, 맹견류 입장 불가", None),
        ("초대형견 입실 불가", True),
        ("대형견 입마개, 목줄", True),
    ],
)
def test_restriction_overrides_the_size_column(restriction_text, expected_allows_large):
    assert parse_sizes("모두 가능", restriction_text)[2] is expected_allows_large


@pytest.mark.parametrize("restriction_text", ["평일만 애견동반 가능", "주말, 공휴일은 입장 불가"])
def test_admission_on_some_days_only_is_unknown(restriction_text):
    assert parse_sizes("모두 가능", restriction_text) == (None, None, None)


@given(
    kilograms=st.integers(1, 99),
    unit=st.sampled_from(["kg", "Kg", "KG"]),
    bound=st.sampled_from(["이하", "이내", "미만"]),
)
def test_only_the_word_for_under_is_exclusive(kilograms, unit, bound):
    limit = parse_admission(f"{kilograms}{unit} {bound}", "", None).weight_limit

    assert limit == WeightLimit(kg=kilograms, is_inclusive=bound != "미만")


def test_refused_weight_in_the_restriction_is_a_limit():
    limit = parse_admission("모두 가능", "13kg 이상 대형견 입실 불가", None).weight_limit

    assert limit == WeightLimit(kg=13, is_inclusive=False)


@pytest.mark.parametrize(
    "size_text",
    ["15kg 이상", "6~18kg", "12kg 이하, 금요일은 모두 가능", "주말 및 공휴일은 13kg 이하"],
)
def test_size_rule_with_no_field_is_shown_as_written(size_text):
    assert parse_admission(size_text, "", None).model_dump(exclude_none=True) == {}
    assert describe_policy(size_text, "목줄") == f"{size_text} · 목줄"


@pytest.mark.parametrize(
    ("flag", "restriction_text", "expected_indoor"),
    [
        (True, "", True),
        (False, "", False),
        (True, "실외만 동반 가능", False),
        (True, "테라스와 루프탑만 동반 가능", False),
        (True, "실내, 루프탑 불가", False),
        (True, "목줄, 실내 배변 불가", True),
        (True, "대형견 테라스만 이용 가능", None),
    ],
)
def test_restriction_overrides_the_indoor_flag(flag, restriction_text, expected_indoor):
    assert parse_admission("", restriction_text, flag).indoor is expected_indoor


@pytest.mark.parametrize(
    ("restriction_text", "expected_leash"),
    [("목줄, 배변봉투", True), ("리드줄 착용", True), ("대형견은 목줄", None), ("", None)],
)
def test_leash_is_required_only_where_stated_for_all_dogs(restriction_text, expected_leash):
    assert parse_admission("", restriction_text, None).leash_required is expected_leash


@pytest.mark.parametrize(
    ("name", "description", "size_text", "is_excluded"),
    [
        ("다락방", "고양이 카페, 노키즈존", "모두 가능", True),
        ("나비 고양이병원", "일반동물병원", "모두 가능", True),
        ("바다 수산병원", "", "어류", True),
        ("고양이마당", "애견카페, 상주묘 있음", "모두 가능", True),
        ("3Cats", "애견카페", "모두 가능", True),
        ("그냥 커피", "애견카페", "모두 가능", False),
        ("냥냥댕댕", "애견카페", "모두 가능", False),
        ("마루", "강아지, 고양이 카페", "모두 가능", False),
        ("마루", "애견카페, 고양이 등 다른 동물도 입장 가능", "", False),
        ("도그앤캣동물병원", "일반동물병원", "개, 고양이", False),
    ],
)
def test_venue_for_other_animals_excludes_dogs(name, description, size_text, is_excluded):
    assert excludes_dogs(name, description, size_text, "") is is_excluded
