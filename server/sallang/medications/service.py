"""Medication schedules, which any member of the care team can change."""

import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.clock import to_seoul_date
from sallang.core.errors import ConflictError, FieldError, NotFoundError
from sallang.core.idempotency import upsert_once
from sallang.core.json_rows import aggregate_rows
from sallang.dogs.membership import IS_REQUESTED_DOG, has_membership, require_member
from sallang.dogs.models import CareMember
from sallang.medications.models import Dose, Medication
from sallang.medications.schedule import build_slots, get_slot_range
from sallang.medications.schemas import (
    DoseResponse,
    MedicationCreation,
    MedicationFields,
    MedicationResponse,
    ScheduledMedication,
)

MAX_MEDICATIONS_PER_DOG = 30

SELECT_DOSES = select(
    Dose.id,
    Dose.medication_id,
    Dose.scheduled_at,
    Dose.given_at,
    Dose.given_by,
    select(User.nickname).where(User.id == Dose.given_by).label("giver_nickname"),
)
SELECT_DOSES_IN_RANGE = SELECT_DOSES.where(
    Dose.scheduled_at >= bindparam("range_start"), Dose.scheduled_at < bindparam("range_end")
).order_by(Dose.given_at, Dose.id)
SELECT_MEDICATIONS = (
    select(
        Medication.__table__,
        aggregate_rows(
            SELECT_DOSES_IN_RANGE.where(Dose.medication_id == Medication.id).correlate(Medication)
        ).label("doses"),
    )
    .join(CareMember, CareMember.dog_id == Medication.dog_id)
    .where(IS_REQUESTED_DOG)
    .order_by(Medication.created_at, Medication.id)
)
SELECT_MEDICATION = select(Medication.__table__).where(
    Medication.id == bindparam("medication_id"),
    has_membership(Medication.dog_id, bindparam("user_id")),
)
LOCK_MEDICATION = SELECT_MEDICATION.with_for_update(of=Medication)
COUNT_MEDICATIONS = select(func.count()).where(Medication.dog_id == bindparam("dog_id"))
UPDATE_MEDICATION = update(Medication).where(Medication.id == bindparam("medication_id"))
DELETE_MEDICATION = delete(Medication).where(Medication.id == bindparam("medication_id"))


def list_medications(
    session: Session, user_id: uuid.UUID, dog_id: uuid.UUID | None, day: date
) -> list[ScheduledMedication]:
    """Return the medications of `dog_id`, or of all the user's dogs when it is None."""
    range_start, range_end = get_slot_range(day)
    parameters = {
        "user_id": user_id,
        "dog_id": dog_id,
        "range_start": range_start,
        "range_end": range_end,
    }
    medications = []
    for row in session.connection().execute(SELECT_MEDICATIONS, parameters).mappings():
        medication = ScheduledMedication(**row, slots=[])
        doses = [DoseResponse.model_validate(dose) for dose in row["doses"]]
        medication.slots = build_slots(medication, doses, day)
        medications.append(medication)
    if not medications and dog_id is not None:
        require_member(session, dog_id, user_id)
    return medications


def get_medication(
    session: Session, medication_id: uuid.UUID, user_id: uuid.UUID, *, lock: bool = False
) -> MedicationResponse:
    parameters = {"medication_id": medication_id, "user_id": user_id}
    statement = LOCK_MEDICATION if lock else SELECT_MEDICATION
    row = session.connection().execute(statement, parameters).first()
    if row is None:
        message = f"None of the user's dogs has a medication with id {medication_id}."
        raise NotFoundError("medication_not_found", message)
    return MedicationResponse.model_validate(row._asdict())


def to_medication_columns(fields: MedicationFields, default_start_date: date) -> dict[str, Any]:
    start_date = fields.start_date or default_start_date
    if fields.end_date is not None and fields.end_date < start_date:
        raise FieldError("endDate", "end_before_start", f"endDate must not precede {start_date}.")
    return dict(fields) | {"start_date": start_date}


def create_medication(
    session: Session, user_id: uuid.UUID, creation: MedicationCreation, current_time: datetime
) -> MedicationResponse:
    require_member(session, creation.dog_id, user_id)
    values = to_medication_columns(creation, to_seoul_date(current_time))
    medication, _ = upsert_once(
        session, Medication, values | {"created_at": current_time}, owner_column="dog_id"
    )
    count_result = session.connection().execute(COUNT_MEDICATIONS, {"dog_id": creation.dog_id})
    if count_result.scalar_one() > MAX_MEDICATIONS_PER_DOG:
        message = f"A dog has at most {MAX_MEDICATIONS_PER_DOG} medications."
        raise ConflictError("medication_limit_reached", message)
    return MedicationResponse.model_validate(medication)


def update_medication(
    session: Session, user_id: uuid.UUID, medication_id: uuid.UUID, fields: MedicationFields
) -> MedicationResponse:
    medication = get_medication(session, medication_id, user_id, lock=True)
    columns = to_medication_columns(fields, medication.start_date)
    session.connection().execute(UPDATE_MEDICATION, columns | {"medication_id": medication_id})
    return medication.model_copy(update=columns)


def delete_medication(session: Session, user_id: uuid.UUID, medication_id: uuid.UUID) -> None:
    get_medication(session, medication_id, user_id, lock=True)
    session.connection().execute(DELETE_MEDICATION, {"medication_id": medication_id})
