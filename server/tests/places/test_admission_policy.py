import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.places.admission import (
    SIZE_BITS,
    WEIGHT_RANGES_KG,
    AdmissionPolicy,
    Conditions,
    WeightLimit,
    get_admission_mask,
    resolve_admission,
)

ALL_SIZES = Conditions(allows_small=True, allows_medium=True, allows_large=True)


def get_sizes(admission):
    return admission.allows_small, admission.allows_medium, admission.allows_large


@pytest.mark.parametrize(
    ("limit_kg", "is_inclusive", "expected_sizes"),
    [
        (5, True, (True, False, False)),
        (10, False, (True, False, False)),
        (10, True, (True, True, False)),
        (25, False, (True, True, False)),
        (30, False, (True, True, True)),
    ],
)
def test_weight_limit_decides_the_sizes(limit_kg, is_inclusive, expected_sizes):
    policy = AdmissionPolicy(weight_limit=WeightLimit(kg=limit_kg, is_inclusive=is_inclusive))

    assert get_sizes(resolve_admission(policy, ALL_SIZES)) == expected_sizes


def test_refused_size_stays_refused_under_a_higher_weight_limit():
    policy = AdmissionPolicy(allows_large=False, weight_limit=WeightLimit(kg=40, is_inclusive=True))

    assert resolve_admission(policy, Conditions()).allows_large is False


def test_reviews_fill_and_label_only_unknown_conditions():
    admission = resolve_admission(AdmissionPolicy(allows_small=True, allows_large=False), ALL_SIZES)

    assert get_sizes(admission) == (True, True, False)
    assert admission.conditions_from_reviews == ["allowsMedium"]


@given(limit_kg=st.integers(1, 40), is_inclusive=st.booleans(), weight_kg=st.integers(1, 60))
def test_size_filter_never_keeps_a_place_that_refuses_the_dog(limit_kg, is_inclusive, weight_kg):
    limit = WeightLimit(kg=limit_kg, is_inclusive=is_inclusive)
    size = next(size for size, (_, upper) in WEIGHT_RANGES_KG.items() if weight_kg < upper)

    mask = get_admission_mask(resolve_admission(AdmissionPolicy(weight_limit=limit), ALL_SIZES))

    assert limit.admits_weight(weight_kg) or not mask & SIZE_BITS[size]
