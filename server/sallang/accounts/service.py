"""The user's profile."""

import unicodedata
import uuid

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, joinedload

from sallang.accounts.models import User
from sallang.accounts.schemas import ProfileUpdate
from sallang.core.errors import ConflictError
from sallang.core.geography import Coordinate, round_coordinate
from sallang.regions.service import find_region

# About 550 m of latitude, and 440 m of longitude in Korea.
HOME_AREA_STEP_DEGREES = 0.005

_SELECT_USER = (
    select(User).options(joinedload(User.home_region)).where(User.id == bindparam("user_id"))
)


def load_user(session: Session, user_id: uuid.UUID) -> User:
    return session.scalars(_SELECT_USER, {"user_id": user_id}).one()


def set_nickname(session: Session, user_id: uuid.UUID, nickname: str) -> User:
    user = load_user(session, user_id)
    user.nickname = nickname
    user.nickname_key = unicodedata.normalize("NFKC", nickname).casefold()
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("nickname_taken", "Another user has this nickname.") from error
    return user


def set_home_area(session: Session, user: User, home_area: Coordinate | None) -> None:
    user.home_region = find_region(session, home_area) if home_area else None
    if home_area is None:
        user.home_lat = user.home_lon = None
        return
    rounded_area = round_coordinate(home_area, HOME_AREA_STEP_DEGREES)
    user.home_lat, user.home_lon = rounded_area.lat, rounded_area.lon


def update_profile(session: Session, user_id: uuid.UUID, changes: ProfileUpdate) -> User:
    user = load_user(session, user_id)
    if "home_area" in changes.model_fields_set:
        set_home_area(session, user, changes.home_area)
    if changes.language is not None:
        user.language = changes.language
    return user
