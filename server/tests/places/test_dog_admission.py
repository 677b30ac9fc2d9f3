import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.dogs.service import get_size_class
from sallang.places.admission import (
    AdmissionPolicy,
    Conditions,
    DogSize,
    WeightLimit,
    resolve_admission,
)
from sallang.places.dog_admission import get_size_admission
from sallang.places.enums import PlaceStatus
from tests.factories.places import create_place


def get_admission(size, status=PlaceStatus.ACTIVE, reviews=None, **policy):
    admission = resolve_admission(AdmissionPolicy(**policy), reviews or Conditions())
    return get_size_admission(admission, status, size)


def get_outcome(size, **arguments):
    admission = get_admission(size, **arguments)
    return admission.status, admission.reason


def is_weight_admitted(weight_kg, limit):
    """Read the table as the app does."""
    admission = get_admission(get_size_class(weight_kg), weight_limit=limit)
    if admission.max_weight_kg is not None:
        return weight_kg <= admission.max_weight_kg
    return admission.status == "allowed"


def test_10_kg_dog_is_refused_by_under_10_kg():
    assert not is_weight_admitted(10.0, WeightLimit(kg=10, is_inclusive=False))


def test_10_kg_dog_is_admitted_by_up_to_10_kg():
    assert is_weight_admitted(10.0, WeightLimit(kg=10, is_inclusive=True))


@given(st.integers(10, 4000), st.integers(-3, 3), st.booleans())
def test_table_agrees_with_the_limit(limit_step_count, offset, is_inclusive):
    limit = WeightLimit(kg=limit_step_count / 100, is_inclusive=is_inclusive)
    weight_kg = (limit_step_count + offset) / 100

    assert is_weight_admitted(weight_kg, limit) == limit.admits_weight(weight_kg)


def test_limit_inside_the_size_class_is_unknown_without_a_weight():
    limit = WeightLimit(kg=15, is_inclusive=True)

    assert get_outcome(DogSize.MEDIUM, weight_limit=limit) == ("unknown", "weight_limit")


@pytest.mark.parametrize("size", DogSize)
def test_no_size_policy_is_unknown(size):
    assert get_outcome(size) == ("unknown", "no_size_policy")


def test_refused_size_overrides_a_higher_limit():
    limit = WeightLimit(kg=40, is_inclusive=True)

    outcome = get_outcome(DogSize.LARGE, allows_large=False, weight_limit=limit)

    assert outcome == ("not_allowed", "size_policy")


def test_reviews_are_named_as_the_reason():
    outcome = get_outcome(DogSize.LARGE, reviews=Conditions(allows_large=True))

    assert outcome == ("allowed", "reviews")


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [(PlaceStatus.PENDING, "pending_report"), (PlaceStatus.CLOSED, "not_listed")],
)
def test_only_an_active_place_gives_an_answer(status, expected_reason):
    outcome = get_outcome(DogSize.SMALL, status=status, allows_small=True)

    assert outcome == ("unknown", expected_reason)


def test_place_detail_carries_the_table(client, session):
    place = create_place(session, admission_policy=AdmissionPolicy(allows_small=True))

    admission = client.get(f"/places/{place.id}").json()["admission"]

    assert (admission["small"]["status"], admission["large"]["status"]) == ("allowed", "unknown")
