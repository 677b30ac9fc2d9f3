"""Giving a dose, and the guard against giving it twice."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from sallang.accounts.authentication import AuthenticatedUser
from sallang.care_log.client_time import reject_future_time
from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.core.errors import ConflictError, FieldError, ForbiddenError
from sallang.core.idempotency import insert_once
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.medications.models import Dose, Medication
from sallang.medications.schedule import assign_doses, list_scheduled_times
from sallang.medications.schemas import DoseCreation, DoseResponse, MedicationResponse
from sallang.medications.service import SELECT_DOSES, get_medication, list_doses_in_range


def require_empty_slot(session: Session, medication: Medication, creation: DoseCreation) -> None:
    """Raise unless `scheduled_at` is a slot with no dose, or `creation` is already stored."""
    day = to_seoul_date(creation.scheduled_at)
    day_start = get_start_of_day(day)
    doses = list_doses_in_range(session, [medication.id], day_start, day_start + timedelta(days=1))
    if any(dose.id == creation.id for dose in doses):
        return
    scheduled_times = list_scheduled_times(MedicationResponse.model_validate(medication), day, day)
    slot_doses = assign_doses(scheduled_times, doses).get(creation.scheduled_at)
    if slot_doses is None:
        message = f"The medication has no slot at {creation.scheduled_at}."
        raise FieldError("scheduledAt", "slot_not_scheduled", message)
    if slot_doses:
        first_dose = slot_doses[0]
        message = f"{first_dose.giver_nickname} gave this slot's dose at {first_dose.given_at}."
        raise ConflictError("dose_already_given", message)


def give_dose(
    session: Session, user: AuthenticatedUser, creation: DoseCreation, current_time: datetime
) -> DoseResponse:
    reject_future_time(creation.given_at, current_time)
    # The row lock makes the second of two simultaneous requests see the first one's dose.
    medication = get_medication(session, creation.medication_id, user.id, lock=True)
    if not creation.allows_duplicate:
        require_empty_slot(session, medication, creation)
    values = creation.model_dump(by_alias=False, exclude={"allows_duplicate"})
    values |= {"given_by": user.id, "created_at": current_time}
    dose, _ = insert_once(session, Dose, values, owner_column="given_by")
    return DoseResponse.model_validate(vars(dose) | {"giver_nickname": user.nickname})


def delete_dose(session: Session, user_id: uuid.UUID, dose_id: uuid.UUID) -> None:
    dose = session.get(Dose, dose_id)
    if dose is None:
        return
    get_medication(session, dose.medication_id, user_id)
    if dose.given_by != user_id:
        raise ForbiddenError("author_required", f"The user did not give the dose {dose_id}.")
    session.delete(dose)


def list_dose_history(
    session: Session, user_id: uuid.UUID, medication_id: uuid.UUID, page_request: PageRequest
) -> Page[DoseResponse]:
    get_medication(session, medication_id, user_id)
    statement = SELECT_DOSES.where(Dose.medication_id == medication_id)
    rows = session.execute(paginate_statement(statement, page_request, Dose.scheduled_at, Dose.id))
    doses = [DoseResponse.model_validate(row._asdict()) for row in rows]
    return create_page(doses, page_request, lambda dose: (dose.scheduled_at, dose.id))
