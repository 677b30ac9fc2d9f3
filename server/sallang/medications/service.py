"""Medication schedules, which any member of the care team can change."""

import uuid
from collections import defaultdict
from datetime import date, datetime
from typing import Any

from sqlalchemy import Uuid, bindparam, func, or_, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.clock import to_seoul_date
from sallang.core.errors import ConflictError, FieldError, NotFoundError
from sallang.core.idempotency import upsert_once
from sallang.dogs.membership import has_membership, require_member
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

DOG_ID_FILTER = bindparam("dog_id", type_=Uuid)
SELECT_MEDICATIONS = (
    select(Medication.__table__)
    .join(CareMember, CareMember.dog_id == Medication.dog_id)
    .where(
        CareMember.user_id == bindparam("user_id"),
        or_(Medication.dog_id == DOG_ID_FILTER, DOG_ID_FILTER.is_(None)),
    )
    .order_by(Medication.created_at, Medication.id)
)
SELECT_MEDICATION = select(Medication).where(
    Medication.id == bindparam("medication_id"),
    has_membership(Medication.dog_id, bindparam("user_id")),
)
LOCK_MEDICATION = SELECT_MEDICATION.with_for_update(of=Medication)
SELECT_DOSES = select(
    Dose.__table__, select(User.nickname).where(User.id == Dose.given_by).label("giver_nickname")
)
SELECT_DOSES_IN_RANGE = SELECT_DOSES.where(
    Dose.medication_id == func.any(bindparam("medication_ids")),
    Dose.scheduled_at >= bindparam("range_start"),
    Dose.scheduled_at < bindparam("range_end"),
).order_by(Dose.given_at, Dose.id)


def list_doses_in_range(
    session: Session, medication_ids: list[uuid.UUID], range_start: datetime, range_end: datetime
) -> list[DoseResponse]:
    parameters = {
        "medication_ids": medication_ids,
        "range_start": range_start,
        "range_end": range_end,
    }
    rows = session.connection().execute(SELECT_DOSES_IN_RANGE, parameters)
    return [DoseResponse.model_validate(row._asdict()) for row in rows]


def list_medications(
    session: Session, user_id: uuid.UUID, dog_id: uuid.UUID | None, day: date
) -> list[ScheduledMedication]:
    """Return the medications of `dog_id`, or of all the user's dogs when it is None."""
    rows = session.connection().execute(SELECT_MEDICATIONS, {"user_id": user_id, "dog_id": dog_id})
    medications = [ScheduledMedication(**row._asdict(), slots=[]) for row in rows]
    if not medications:
        if dog_id is not None:
            require_member(session, dog_id, user_id)
        return []

    doses_by_medication = defaultdict(list)
    medication_ids = [medication.id for medication in medications]
    for dose in list_doses_in_range(session, medication_ids, *get_slot_range(day)):
        doses_by_medication[dose.medication_id].append(dose)
    for medication in medications:
        medication.slots = build_slots(medication, doses_by_medication[medication.id], day)
    return medications


def get_medication(
    session: Session, medication_id: uuid.UUID, user_id: uuid.UUID, *, lock: bool = False
) -> Medication:
    parameters = {"medication_id": medication_id, "user_id": user_id}
    medication = session.scalar(LOCK_MEDICATION if lock else SELECT_MEDICATION, parameters)
    if medication is None:
        message = f"None of the user's dogs has a medication with id {medication_id}."
        raise NotFoundError("medication_not_found", message)
    return medication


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
    medication_count = session.scalar(
        select(func.count()).where(Medication.dog_id == creation.dog_id)
    )
    if (medication_count or 0) > MAX_MEDICATIONS_PER_DOG:
        message = f"A dog has at most {MAX_MEDICATIONS_PER_DOG} medications."
        raise ConflictError("medication_limit_reached", message)
    return MedicationResponse.model_validate(medication)


def update_medication(
    session: Session, user_id: uuid.UUID, medication_id: uuid.UUID, fields: MedicationFields
) -> MedicationResponse:
    medication = get_medication(session, medication_id, user_id, lock=True)
    for column, value in to_medication_columns(fields, medication.start_date).items():
        setattr(medication, column, value)
    return MedicationResponse.model_validate(medication)


def delete_medication(session: Session, user_id: uuid.UUID, medication_id: uuid.UUID) -> None:
    session.delete(get_medication(session, medication_id, user_id, lock=True))
