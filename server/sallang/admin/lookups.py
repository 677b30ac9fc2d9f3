"""The searches and related rows that admin pages show beside an item."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.geography import Coordinate, to_geography
from sallang.imports.venues import is_similar_name
from sallang.place_reports.error_reports import SUSPECT_FIELDS, is_pending_report
from sallang.place_reports.models import ErrorReport
from sallang.place_reports.proposals import get_place_changes
from sallang.places.models import IS_LISTED, Place
from sallang.places.precedence import Authority, can_change_field

MAX_RESULT_COUNT = 30
NEARBY_RADIUS_METERS = 200


def search_places(session: Session, query: str) -> Sequence[Place]:
    """Match every word in the name or the address. Unlike the app, it finds unlisted places."""
    if not query:
        return []
    document = Place.name + " " + Place.address
    conditions = [document.icontains(word, autoescape=True) for word in query.split()]
    statement = select(Place).where(*conditions).order_by(Place.name_length, Place.id)
    return session.scalars(statement.limit(MAX_RESULT_COUNT)).all()


def search_users(session: Session, query: str) -> Sequence[User]:
    """Match the nickname. Without a query, list the most recently suspended users."""
    if query:
        is_match = User.nickname_key.contains(query.casefold(), autoescape=True)
        statement = select(User).where(is_match).order_by(func.length(User.nickname), User.id)
    else:
        is_suspended = User.suspended_at.is_not(None)
        statement = select(User).where(is_suspended).order_by(User.suspended_at.desc())
    return session.scalars(statement.limit(MAX_RESULT_COUNT)).all()


def list_nearby_places(session: Session, place: Place) -> Sequence[Place]:
    point = to_geography(place.lat, place.lon)
    return session.scalars(
        select(Place)
        .where(Place.id != place.id, IS_LISTED)
        .where(func.ST_DWithin(Place.location, point, NEARBY_RADIUS_METERS))
        .order_by(func.ST_Distance(Place.location, point))
        .limit(MAX_RESULT_COUNT)
    ).all()


def list_similar_places(session: Session, place: Place) -> list[Place]:
    nearby_places = list_nearby_places(session, place)
    return [other for other in nearby_places if is_similar_name(other.name, place.name)]


def measure_distance(session: Session, place: Place, other: Place | Coordinate) -> float:
    """Return the distance in metres."""
    points = to_geography(place.lat, place.lon), to_geography(other.lat, other.lon)
    return float(session.scalars(select(func.ST_Distance(*points))).one())


def list_suspect_reports(session: Session, place_id: uuid.UUID) -> Sequence[Row[ErrorReport, User]]:
    statement = (
        select(ErrorReport, User)
        .outerjoin(User, User.id == ErrorReport.reporter_id)
        .where(is_pending_report(place_id, *SUSPECT_FIELDS))
    )
    return session.execute(statement.order_by(ErrorReport.created_at)).all()


def is_overruled_by_owner(report: ErrorReport, place: Place) -> bool:
    fields = get_place_changes(report.proposal)
    return not all(can_change_field(place, field, Authority.ERROR_REPORT) for field in fields)
