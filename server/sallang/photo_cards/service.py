"""The places that a user's dogs have visited."""

import uuid

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from sallang.core.errors import NotFoundError
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.core.rows import AnyRow
from sallang.core.sql_parameters import bind_opaque_parameter
from sallang.dogs.models import CareMember, Dog
from sallang.photo_cards.schemas import NextTitle, PhotoCard
from sallang.places.models import Place
from sallang.visits.models import Visit
from sallang.visits.titles import REQUIRED_VISIT_COUNTS, find_next_title, get_title

VISITS_OF_CARD = (Visit.dog_id, Visit.place_id)
LATEST_VISITS = (
    select(
        Visit.id,
        Visit.place_id,
        Visit.dog_id,
        Visit.visited_at.label("last_visited_at"),
        func.count().over(partition_by=VISITS_OF_CARD).label("visit_count"),
        Dog.name.label("dog_name"),
        Dog.photo_url.label("dog_photo_url"),
    )
    .join_from(Visit, Dog)
    .join(CareMember, CareMember.dog_id == Dog.id)
    .where(CareMember.user_id == bind_opaque_parameter("user_id", Uuid()))
    .ext(distinct_on(*VISITS_OF_CARD))
    .order_by(*VISITS_OF_CARD, Visit.visit_date.desc())
    .subquery()
    .columns
)
SELECT_CARDS = select(
    *LATEST_VISITS, Place.name.label("place_name"), Place.category, Place.region_label
).join(Place, Place.id == LATEST_VISITS.place_id)
SELECT_CARD = SELECT_CARDS.where(
    LATEST_VISITS.dog_id == bindparam("dog_id"), LATEST_VISITS.place_id == bindparam("place_id")
)


def build_card(row: AnyRow) -> PhotoCard:
    next_title = None
    if title := find_next_title(row.visit_count):
        next_title = NextTitle(title=title, required_visit_count=REQUIRED_VISIT_COUNTS[title])
    return PhotoCard(**row._asdict(), title=get_title(row.visit_count), next_title=next_title)


def list_cards(session: Session, user_id: uuid.UUID, page_request: PageRequest) -> Page[PhotoCard]:
    statement = paginate_statement(
        SELECT_CARDS, page_request, LATEST_VISITS.last_visited_at, LATEST_VISITS.id
    )
    rows = session.connection().execute(statement, {"user_id": user_id})
    cards = [build_card(row) for row in rows]
    return create_page(cards, page_request, lambda card: (card.last_visited_at, card.id))


def get_card(
    session: Session, user_id: uuid.UUID, dog_id: uuid.UUID, place_id: uuid.UUID
) -> PhotoCard:
    parameters = {"user_id": user_id, "dog_id": dog_id, "place_id": place_id}
    row = session.connection().execute(SELECT_CARD, parameters).first()
    if row is None:
        message = f"The user has no dog {dog_id} with a visit to place {place_id}."
        raise NotFoundError("not_found", message)
    return build_card(row)
