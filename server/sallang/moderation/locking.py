"""The lock order of a place's content: the place first, as in a merge and a claim's approval."""

import uuid
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.one_liners.models import OneLiner
from sallang.places.models import Place
from sallang.reviews.models import Review

PlaceContentT = TypeVar("PlaceContentT", Review, OneLiner)


def lock_place_content(
    session: Session, model: type[PlaceContentT], content_id: uuid.UUID
) -> PlaceContentT | None:
    place_id = select(model.place_id).where(model.id == content_id).scalar_subquery()
    session.execute(select(Place.id).where(Place.id == place_id).with_for_update(key_share=True))
    return session.get(model, content_id, with_for_update=True)
