"""Dog profiles."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, delete, func, insert, select, update
from sqlalchemy.orm import Session, aliased

from sallang.care_log.models import LogEntry
from sallang.core.clock import to_seoul_date
from sallang.core.errors import ConflictError, FieldError
from sallang.core.idempotency import insert_once
from sallang.dogs.membership import (
    create_dog_not_found_error,
    lock_care_team,
    require_owner,
)
from sallang.dogs.models import CareMember, CareRole, Dog
from sallang.dogs.schemas import DogCreation, DogFields, DogResponse
from sallang.media.service import attach_media, release_media
from sallang.places.admission import WEIGHT_RANGES_KG, DogSize

MAX_DOGS_PER_USER = 20

Teammate = aliased(CareMember)
SELECT_DOGS = (
    select(
        Dog.__table__,
        CareMember.role,
        select(func.count())
        .where(Teammate.dog_id == Dog.id)
        .scalar_subquery()
        .label("member_count"),
    )
    .join(CareMember)
    .where(CareMember.user_id == bindparam("user_id"))
    .order_by(CareMember.joined_at, Dog.id)
)
SELECT_DOG = SELECT_DOGS.where(Dog.id == bindparam("dog_id"))
COUNT_DOGS = select(func.count()).where(CareMember.user_id == bindparam("user_id"))
INSERT_MEMBER = insert(CareMember)
UPDATE_DOG = update(Dog).where(Dog.id == bindparam("dog_id"))
SELECT_LOG_PHOTO_URLS = select(LogEntry.photo_url).where(
    LogEntry.dog_id == bindparam("dog_id"), LogEntry.photo_url.is_not(None)
)
DELETE_DOG = delete(Dog).where(Dog.id == bindparam("dog_id")).returning(Dog.photo_url)


def list_dogs(session: Session, user_id: uuid.UUID) -> list[DogResponse]:
    rows = session.connection().execute(SELECT_DOGS, {"user_id": user_id})
    return [DogResponse.model_validate(row._asdict()) for row in rows]


def get_dog(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> DogResponse:
    row = session.connection().execute(SELECT_DOG, {"user_id": user_id, "dog_id": dog_id}).first()
    if row is None:
        raise create_dog_not_found_error(dog_id)
    return DogResponse.model_validate(row._asdict())


def get_size_class(weight_kg: float) -> DogSize:
    return next(size for size, (_, upper_kg) in WEIGHT_RANGES_KG.items() if weight_kg < upper_kg)


def to_dog_columns(fields: DogFields, current_time: datetime) -> dict[str, Any]:
    if fields.birthday is not None and fields.birthday > to_seoul_date(current_time):
        raise FieldError("birthday", "birthday_in_future", "birthday must not be after today.")
    return {name: getattr(fields, name) for name in DogFields.model_fields} | {
        "size": fields.size if fields.weight_kg is None else get_size_class(fields.weight_kg),
        "breed": fields.breed or None,
    }


def add_member(
    session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, role: CareRole, current_time: datetime
) -> None:
    connection = session.connection()
    if connection.execute(COUNT_DOGS, {"user_id": user_id}).scalar_one() >= MAX_DOGS_PER_USER:
        raise ConflictError("dog_limit_reached", f"A user has at most {MAX_DOGS_PER_USER} dogs.")
    values = {"dog_id": dog_id, "user_id": user_id, "role": role, "joined_at": current_time}
    connection.execute(INSERT_MEMBER, values)


def create_dog(
    session: Session, user_id: uuid.UUID, creation: DogCreation, current_time: datetime
) -> DogResponse:
    values = to_dog_columns(creation, current_time)
    values |= {"id": creation.id, "created_by": user_id, "created_at": current_time}
    dog, is_created = insert_once(session, Dog, values, owner_column="created_by")
    if not is_created:
        # The user may have edited the form between a lost response and this retry.
        return update_dog(session, dog.id, user_id, creation, current_time)
    add_member(session, dog.id, user_id, CareRole.OWNER, current_time)
    attach_media(session, user_id, [dog.photo_url], field="photoUrl")
    return DogResponse.model_validate(values | {"role": CareRole.OWNER, "member_count": 1})


def update_dog(
    session: Session,
    dog_id: uuid.UUID,
    user_id: uuid.UUID,
    fields: DogFields,
    current_time: datetime,
) -> DogResponse:
    lock_care_team(session, dog_id)
    dog = get_dog(session, dog_id, user_id)
    attach_media(
        session, user_id, [fields.photo_url], previous_urls=[dog.photo_url], field="photoUrl"
    )
    columns = to_dog_columns(fields, current_time)
    session.connection().execute(UPDATE_DOG, columns | {"dog_id": dog_id})
    return dog.model_copy(update=columns)


def delete_dog(session: Session, dog_id: uuid.UUID) -> None:
    """Delete the dog with all its data and photos. The caller checks the user's permission."""
    connection = session.connection()
    log_photo_urls = connection.scalars(SELECT_LOG_PHOTO_URLS, {"dog_id": dog_id}).all()
    photo_url = connection.scalar(DELETE_DOG, {"dog_id": dog_id})
    release_media(session, [photo_url, *log_photo_urls])


def delete_owned_dog(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> None:
    lock_care_team(session, dog_id)
    require_owner(session, dog_id, user_id)
    delete_dog(session, dog_id)
