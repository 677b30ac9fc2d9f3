import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime, to_seoul_date
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.core.schemas import RequestDate
from sallang.dogs.schemas import DogIdFilter
from sallang.medications import doses, service
from sallang.medications.schemas import (
    DoseCreation,
    DoseResponse,
    MedicationCreation,
    MedicationFields,
    MedicationResponse,
    ScheduledMedication,
)

router = APIRouter(tags=["medications"], route_class=BlockingRoute)


@router.get("/medications")
def list_medications(
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    dog_id: DogIdFilter = None,
    day: Annotated[RequestDate | None, Query(alias="date")] = None,
) -> Page[ScheduledMedication]:
    """List medications with their slots, on one page. The defaults are today and all dogs."""
    day = day or to_seoul_date(current_time)
    return Page(items=service.list_medications(session, user.id, dog_id, day), next_cursor=None)


@router.post("/medications", status_code=HTTPStatus.CREATED)
def create_medication(
    body: MedicationCreation, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> MedicationResponse:
    return service.create_medication(session, user.id, body, current_time)


@router.put("/medications/{medication_id}")
def update_medication(
    medication_id: uuid.UUID, body: MedicationFields, user: CurrentUser, session: DatabaseSession
) -> MedicationResponse:
    return service.update_medication(session, user.id, medication_id, body)


@router.delete("/medications/{medication_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_medication(
    medication_id: uuid.UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    """Delete the medication and its history. To keep the history, set `active` to false."""
    service.delete_medication(session, user.id, medication_id)


@router.get("/medications/{medication_id}/doses")
def list_dose_history(
    medication_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[DoseResponse]:
    return doses.list_dose_history(session, user.id, medication_id, page_request)


@router.post("/doses", status_code=HTTPStatus.CREATED)
def give_dose(
    body: DoseCreation, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> DoseResponse:
    """Record a dose. A slot that already has one gives 409, unless `allowsDuplicate` is set."""
    return doses.give_dose(session, user, body, current_time)


@router.delete("/doses/{dose_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_dose(dose_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete a dose that the user gave. An unknown id also succeeds."""
    doses.delete_dose(session, user.id, dose_id)
