"""Giving a dose, and the guard against giving it twice."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.authentication import AuthenticatedUser
from sallang.care_log.client_time import reject_future_time
from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.core.errors import ConflictError, FieldError, ForbiddenError
from sallang.core.json_rows import aggregate_rows
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.medications.models import Dose
from sallang.medications.schedule import assign_doses, list_scheduled_times
from sallang.medications.schemas import DoseCreation, DoseResponse, MedicationResponse
from sallang.medications.service import SELECT_DOSES, SELECT_DOSES_IN_RANGE, get_medication

# Returns the doses that the range had before the insert, or no row if the `id` is already stored.
INSERT_DOSE = (
    insert(Dose)
    .on_conflict_do_nothing()
    .returning(
        aggregate_rows(
            SELECT_DOSES_IN_RANGE.where(Dose.medication_id == bindparam("range_medication_id"))
        )
    )
)
SELECT_DOSE = select(Dose.medication_id, Dose.given_by).where(Dose.id == bindparam("dose_id"))
DELETE_DOSE = delete(Dose).where(Dose.id == bindparam("dose_id"))
SELECT_DOSE_HISTORY = SELECT_DOSES.where(Dose.medication_id == bindparam("medication_id"))


def require_empty_slot(
    medication: MedicationResponse, scheduled_at: datetime, doses: list[DoseResponse]
) -> None:
    """Raise unless `scheduled_at` is a slot that none of its day's `doses` fills."""
    day = to_seoul_date(scheduled_at)
    scheduled_times = list_scheduled_times(medication, day, day)
    slot_doses = assign_doses(scheduled_times, doses).get(scheduled_at)
    if slot_doses is None:
        message = f"The medication has no slot at {scheduled_at}."
        raise FieldError("scheduledAt", "slot_not_scheduled", message)
    if slot_doses:
        first_dose = slot_doses[0]
        message = f"{first_dose.giver_nickname} gave this slot's dose at {first_dose.given_at}."
        raise ConflictError("dose_already_given", message)


def get_repeated_dose(session: Session, user_id: uuid.UUID, creation: DoseCreation) -> DoseResponse:
    statement = SELECT_DOSES.where(
        Dose.id == creation.id,
        Dose.medication_id == creation.medication_id,
        Dose.given_by == user_id,
    )
    row = session.execute(statement).first()
    if row is None:
        raise ConflictError("conflict", f"id {creation.id} belongs to another dose.")
    return DoseResponse.model_validate(row)


def give_dose(
    session: Session, user: AuthenticatedUser, creation: DoseCreation, current_time: datetime
) -> DoseResponse:
    reject_future_time(creation.given_at, current_time)
    # The row lock makes the second of two simultaneous requests see the first one's dose.
    medication = get_medication(session, creation.medication_id, user.id, lock=True)
    values = creation.model_dump(by_alias=False, exclude={"allows_duplicate"})
    values |= {"given_by": user.id, "created_at": current_time}
    day_start = get_start_of_day(to_seoul_date(creation.scheduled_at))
    day_range = {
        "range_medication_id": medication.id,
        "range_start": day_start,
        "range_end": day_start + timedelta(days=1),
    }
    earlier_doses = session.connection().scalar(INSERT_DOSE, values | day_range)
    if earlier_doses is None:
        return get_repeated_dose(session, user.id, creation)
    if not creation.allows_duplicate:
        # An error rolls the insert back.
        doses = [DoseResponse.model_validate(dose) for dose in earlier_doses]
        require_empty_slot(medication, creation.scheduled_at, doses)
    return DoseResponse.model_validate(values | {"giver_nickname": user.nickname})


def delete_dose(session: Session, user_id: uuid.UUID, dose_id: uuid.UUID) -> None:
    dose = session.connection().execute(SELECT_DOSE, {"dose_id": dose_id}).first()
    if dose is None:
        return
    get_medication(session, dose.medication_id, user_id)
    if dose.given_by != user_id:
        raise ForbiddenError("author_required", f"The user did not give the dose {dose_id}.")
    session.connection().execute(DELETE_DOSE, {"dose_id": dose_id})


def list_dose_history(
    session: Session, user_id: uuid.UUID, medication_id: uuid.UUID, page_request: PageRequest
) -> Page[DoseResponse]:
    get_medication(session, medication_id, user_id)
    parameters = {"medication_id": medication_id}
    return read_page(
        session,
        SELECT_DOSE_HISTORY,
        parameters,
        page_request,
        DoseResponse,
        timestamp_key="scheduled_at",
    )
