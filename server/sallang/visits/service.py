"""Visits, which count once per place, dog and day."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.core.errors import NotFoundError
from sallang.dogs.membership import create_dog_not_found_error, has_membership
from sallang.dogs.models import CareMember
from sallang.places.models import IS_LISTED, Place
from sallang.ranking.models import Board
from sallang.ranking.scoring import add_point
from sallang.visits.models import Visit
from sallang.visits.schemas import DogVisitSummary, VisitCreation, VisitResponse
from sallang.visits.titles import find_new_title

VISIT_PARAMETERS = {
    column.name: bindparam(column.name, type_=column.type) for column in Visit.__table__.columns
}
IS_MEMBER = has_membership(VISIT_PARAMETERS["dog_id"], VISIT_PARAMETERS["user_id"])
IS_PLACE_LISTED = exists().where(Place.id == VISIT_PARAMETERS["place_id"], IS_LISTED)
INSERTED_VISITS = (
    insert(Visit)
    .from_select(
        list(VISIT_PARAMETERS), select(*VISIT_PARAMETERS.values()).where(IS_MEMBER, IS_PLACE_LISTED)
    )
    .on_conflict_do_nothing()
    .returning(Visit.id)
    .cte("inserted_visits")
)
# Checks the preconditions and inserts in one round trip.
RECORD_VISIT = select(
    IS_MEMBER,
    IS_PLACE_LISTED,
    select(INSERTED_VISITS).exists(),
    select(func.count())
    .where(
        Visit.dog_id == VISIT_PARAMETERS["dog_id"],
        Visit.place_id == VISIT_PARAMETERS["place_id"],
        Visit.visit_date != VISIT_PARAMETERS["visit_date"],
    )
    .scalar_subquery(),
)
SELECT_DOG_SUMMARIES = (
    select(
        Visit.dog_id,
        func.count().label("visit_count"),
        func.bool_or(Visit.visit_date == bindparam("today")).label("has_visited_today"),
    )
    .join(CareMember, CareMember.dog_id == Visit.dog_id)
    .where(CareMember.user_id == bindparam("user_id"), Visit.place_id == bindparam("place_id"))
    .group_by(Visit.dog_id)
)


def record_visit(
    session: Session, user_id: uuid.UUID, creation: VisitCreation, current_time: datetime
) -> VisitResponse:
    values = {
        "id": uuid.uuid4(),
        "place_id": creation.place_id,
        "dog_id": creation.dog_id,
        "user_id": user_id,
        "visited_at": current_time,
        "visit_date": to_seoul_date(current_time),
    }
    row = session.connection().execute(RECORD_VISIT, values).one()
    is_member, is_listed, is_counted, other_day_count = row
    if not is_member:
        raise create_dog_not_found_error(creation.dog_id)
    if not is_listed:
        raise NotFoundError("place_not_found", f"No listed place has id {creation.place_id}.")
    if is_counted:
        add_point(session, Board.FOOTPRINTS, user_id, current_time)
    visit_count = other_day_count + 1
    return VisitResponse(
        place_id=creation.place_id,
        dog_id=creation.dog_id,
        visit_count=visit_count,
        is_counted=is_counted,
        new_title=find_new_title(visit_count) if is_counted else None,
    )


def summarize_visits(
    session: Session, user_id: uuid.UUID, place_id: uuid.UUID, current_time: datetime
) -> list[DogVisitSummary]:
    parameters = {"user_id": user_id, "place_id": place_id, "today": to_seoul_date(current_time)}
    rows = session.connection().execute(SELECT_DOG_SUMMARIES, parameters)
    return [DogVisitSummary.model_validate(row) for row in rows]
