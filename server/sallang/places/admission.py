"""Which dogs a place admits. None always means unknown, never yes or no."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from sallang.core.schemas import ApiModel


class DogSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


# The lower bound is inclusive and the upper bound exclusive.
WEIGHT_RANGES_KG = {
    DogSize.SMALL: (0.0, 10.0),
    DogSize.MEDIUM: (10.0, 25.0),
    DogSize.LARGE: (25.0, float("inf")),
}


class WeightLimit(ApiModel):
    """An upper limit: inclusive is 이하 and exclusive is 미만."""

    kg: Annotated[float, Field(gt=0, le=150)]
    is_inclusive: bool

    def admits_weight(self, weight_kg: float) -> bool:
        return weight_kg <= self.kg if self.is_inclusive else weight_kg < self.kg

    def admits_some_of_size(self, size: DogSize) -> bool:
        return self.admits_weight(WEIGHT_RANGES_KG[size][0])

    def admits_all_of_size(self, size: DogSize) -> bool:
        return self.kg >= WEIGHT_RANGES_KG[size][1]


class Condition(StrEnum):
    """The values are the API's field names."""

    ALLOWS_SMALL = "allowsSmall"
    ALLOWS_MEDIUM = "allowsMedium"
    ALLOWS_LARGE = "allowsLarge"
    INDOOR = "indoor"
    LEASH_REQUIRED = "leashRequired"


SIZE_CONDITIONS = {
    DogSize.SMALL: Condition.ALLOWS_SMALL,
    DogSize.MEDIUM: Condition.ALLOWS_MEDIUM,
    DogSize.LARGE: Condition.ALLOWS_LARGE,
}


class Conditions(ApiModel):
    allows_small: bool | None = None
    allows_medium: bool | None = None
    allows_large: bool | None = None
    indoor: bool | None = None
    leash_required: bool | None = None


class AdmissionPolicy(Conditions):
    """What a source, an owner or a reporter states. The weight limit narrows the sizes."""

    weight_limit: WeightLimit | None = None


class EffectiveAdmission(AdmissionPolicy):
    """The policy, with its unknown conditions filled from reviews."""

    conditions_from_reviews: list[Condition]


def resolve_admission(policy: AdmissionPolicy, from_reviews: Conditions) -> EffectiveAdmission:
    """Combine by precedence: the weight limit, the policy's conditions, then reviews."""
    values = policy.model_dump(by_alias=True)
    if policy.weight_limit is not None:
        for size, condition in SIZE_CONDITIONS.items():
            is_not_refused = values[condition] is not False
            values[condition] = is_not_refused and policy.weight_limit.admits_some_of_size(size)

    review_values = {
        condition: value
        for condition, value in from_reviews.model_dump(by_alias=True).items()
        if value is not None and values[condition] is None
    }
    return EffectiveAdmission.model_validate(
        values | review_values | {"conditionsFromReviews": list(review_values)}
    )


SIZE_BITS = {DogSize.SMALL: 1, DogSize.MEDIUM: 2, DogSize.LARGE: 4}
INDOOR_BIT = 8


def get_admission_mask(admission: AdmissionPolicy) -> int:
    """Return the bits of the map filters that the place is known to satisfy.

    A weight limit inside a size class refuses some dogs of that size, so its bit is unset.
    """
    values = admission.model_dump(by_alias=True)
    limit = admission.weight_limit
    size_mask = sum(
        bit
        for size, bit in SIZE_BITS.items()
        if values[SIZE_CONDITIONS[size]] and (limit is None or limit.admits_all_of_size(size))
    )
    return size_mask | (INDOOR_BIT if admission.indoor else 0)
