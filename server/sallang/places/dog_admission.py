"""Whether a place admits a dog, as a table by size that a phone can also read offline."""

from enum import StrEnum

from pydantic import Field

from sallang.core.schemas import ApiModel, ListItemModel
from sallang.places.admission import SIZE_CONDITIONS, DogSize, EffectiveAdmission, WeightLimit
from sallang.places.enums import PlaceStatus

# The precision of a dog's stored weight.
WEIGHT_DECIMAL_PLACES = 2


class AdmissionStatus(StrEnum):
    ALLOWED = "allowed"
    NOT_ALLOWED = "not_allowed"
    UNKNOWN = "unknown"


class AdmissionReason(StrEnum):
    SIZE_POLICY = "size_policy"
    WEIGHT_LIMIT = "weight_limit"
    REVIEWS = "reviews"
    NO_SIZE_POLICY = "no_size_policy"
    PENDING_REPORT = "pending_report"
    NOT_LISTED = "not_listed"


class SizeAdmission(ListItemModel):
    status: AdmissionStatus
    reason: AdmissionReason
    max_weight_kg: float | None = Field(
        default=None,
        description="Set when the weight limit lies inside this size class: the heaviest admitted"
        " weight. `status` then applies only to a dog without a weight.",
    )


class AdmissionTable(ApiModel):
    small: SizeAdmission
    medium: SizeAdmission
    large: SizeAdmission


def get_max_admitted_weight(limit: WeightLimit) -> float:
    scale: int = 10**WEIGHT_DECIMAL_PLACES
    nearest_step_count = round(limit.kg * scale)
    is_admitted = limit.admits_weight(nearest_step_count / scale)
    return (nearest_step_count if is_admitted else nearest_step_count - 1) / scale


def get_size_admission(
    admission: EffectiveAdmission, place_status: PlaceStatus, size: DogSize
) -> SizeAdmission:
    unknown = AdmissionStatus.UNKNOWN
    if place_status is PlaceStatus.PENDING:
        return SizeAdmission(status=unknown, reason=AdmissionReason.PENDING_REPORT)
    if place_status is not PlaceStatus.ACTIVE:
        return SizeAdmission(status=unknown, reason=AdmissionReason.NOT_LISTED)

    is_allowed = getattr(admission, f"allows_{size}")
    if is_allowed is None:
        return SizeAdmission(status=unknown, reason=AdmissionReason.NO_SIZE_POLICY)

    status = AdmissionStatus.ALLOWED if is_allowed else AdmissionStatus.NOT_ALLOWED
    if SIZE_CONDITIONS[size] in admission.conditions_from_reviews:
        return SizeAdmission(status=status, reason=AdmissionReason.REVIEWS)

    limit = admission.weight_limit
    if limit is None or (not is_allowed and limit.admits_some_of_size(size)):
        return SizeAdmission(status=status, reason=AdmissionReason.SIZE_POLICY)
    if is_allowed and not limit.admits_all_of_size(size):
        return SizeAdmission(
            status=unknown,
            reason=AdmissionReason.WEIGHT_LIMIT,
            max_weight_kg=get_max_admitted_weight(limit),
        )
    return SizeAdmission(status=status, reason=AdmissionReason.WEIGHT_LIMIT)


def build_admission_table(
    admission: EffectiveAdmission, place_status: PlaceStatus
) -> AdmissionTable:
    return AdmissionTable.model_validate(
        {size.value: get_size_admission(admission, place_status, size) for size in DogSize}
    )
