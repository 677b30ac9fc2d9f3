import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel, RequestDate, RequestTime
from sallang.core.text import limit_text
from sallang.medications.models import IntervalUnit

MAX_TIMES_PER_DAY = 8


def sort_unique_times(times: list[str]) -> list[str]:
    return sorted(set(times))


TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class MedicationFields(ApiModel):
    name: Annotated[str, limit_text(1, 30)]
    dose: Annotated[str, limit_text(0, 30)] = ""
    times: Annotated[
        list[TimeOfDay],
        Field(min_length=1, max_length=MAX_TIMES_PER_DAY),
        AfterValidator(sort_unique_times),
    ]
    interval_unit: IntervalUnit = IntervalUnit.DAY
    interval_count: Annotated[int, Field(ge=1, le=365)] = 1
    start_date: RequestDate | None = Field(default=None, description="The default is today.")
    end_date: RequestDate | None = Field(default=None, description="Inclusive.")
    is_active: bool = Field(default=True, alias="active")


class MedicationCreation(MedicationFields, CreationRequest):
    dog_id: uuid.UUID


class DoseCreation(CreationRequest):
    medication_id: uuid.UUID
    scheduled_at: RequestTime
    given_at: RequestTime = Field(alias="at")
    allows_duplicate: bool = Field(
        default=False,
        description="Stores the dose even if its slot has one or is no longer scheduled. Set it"
        " after the user's confirmation, and for a dose that was given offline.",
    )


class DoseResponse(ApiModel):
    id: uuid.UUID
    medication_id: uuid.UUID
    scheduled_at: datetime
    given_at: datetime = Field(alias="at")
    given_by: uuid.UUID | None
    giver_nickname: str | None


class Slot(ApiModel):
    scheduled_at: datetime
    due_until: datetime = Field(description="Until then, a dose given late belongs to this slot.")
    doses: list[DoseResponse] = Field(description="Oldest first. Two or more are a double dose.")


class MedicationResponse(ApiModel):
    id: uuid.UUID
    dog_id: uuid.UUID
    name: str
    dose: str
    times: list[str]
    interval_unit: IntervalUnit
    interval_count: int
    start_date: date
    end_date: date | None
    is_active: bool = Field(alias="active")


class ScheduledMedication(MedicationResponse):
    slots: list[Slot] = Field(
        description="In order: earlier slots that are still due when the day starts, the slots of"
        " the day and the 7 days after it, and those of the next dosing day if that is later."
    )
