"""What an error report proposes. Attributes other than `field` are attributes of `Place`."""

from enum import StrEnum
from typing import Annotated, Literal, cast

from pydantic import Field

from sallang.core.geography import Coordinate
from sallang.core.schemas import ApiModel
from sallang.place_reports.fields import Address, ClosureRules, FreeText, Phone, PlaceName
from sallang.places.admission import AdmissionPolicy
from sallang.places.enums import Category, LocationPrecision, Parking
from sallang.places.hours import HolidayHours, WeeklyHours
from sallang.places.precedence import PlaceChanges


class ReportedField(StrEnum):
    NAME = "name"
    CATEGORY = "category"
    ADDRESS = "address"
    LOCATION = "location"
    PHONE = "phone"
    HOURS = "hours"
    PET_POLICY = "pet_policy"
    PARKING = "parking"
    CLOSED = "closed"
    NO_DOGS = "no_dogs"


class NameProposal(ApiModel):
    field: Literal[ReportedField.NAME]
    name: PlaceName


class CategoryProposal(ApiModel):
    field: Literal[ReportedField.CATEGORY]
    category: Category


class AddressProposal(ApiModel):
    field: Literal[ReportedField.ADDRESS]
    address: Address


class LocationProposal(Coordinate):
    field: Literal[ReportedField.LOCATION]


class PhoneProposal(ApiModel):
    field: Literal[ReportedField.PHONE]
    phone: Phone | None


class HoursProposal(ApiModel):
    field: Literal[ReportedField.HOURS]
    hours: WeeklyHours | None
    holiday_hours: HolidayHours | None
    closure_rules: ClosureRules


class PetPolicyProposal(ApiModel):
    field: Literal[ReportedField.PET_POLICY]
    admission_policy: AdmissionPolicy
    pet_policy: FreeText | None


class ParkingProposal(ApiModel):
    field: Literal[ReportedField.PARKING]
    parking: Parking


class ClosedProposal(ApiModel):
    field: Literal[ReportedField.CLOSED]


class NoDogsProposal(ApiModel):
    field: Literal[ReportedField.NO_DOGS]


Proposal = Annotated[
    NameProposal
    | CategoryProposal
    | AddressProposal
    | LocationProposal
    | PhoneProposal
    | HoursProposal
    | PetPolicyProposal
    | ParkingProposal
    | ClosedProposal
    | NoDogsProposal,
    Field(discriminator="field"),
]

NO_DOGS_POLICY = AdmissionPolicy(
    allows_small=False, allows_medium=False, allows_large=False, indoor=False
)


def get_place_changes(proposal: Proposal) -> PlaceChanges:
    """Return the described fields that accepting `proposal` sets. A closure sets none."""
    if isinstance(proposal, NoDogsProposal):
        return {"admission_policy": NO_DOGS_POLICY}
    changes = cast(PlaceChanges, {name: value for name, value in proposal if name != "field"})
    if isinstance(proposal, LocationProposal):
        changes["location_precision"] = LocationPrecision.EXACT
    return changes
