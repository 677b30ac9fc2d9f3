"""Reverse geocoding and neighbourhood search."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Double, func, select
from sqlalchemy.orm import Session, aliased

from sallang.core.errors import FieldError
from sallang.core.geography import Coordinate
from sallang.core.sql_parameters import bind_opaque_parameter
from sallang.regions.models import Region
from sallang.search.document import Field, build_match_condition, quote_lexeme
from sallang.search.text import split_tokens

# About 3 km. Piers and reclaimed land lie outside the simplified boundaries.
COASTAL_TOLERANCE_DEGREES = 0.03
MAX_REGION_RESULTS = 20


def build_region_code(lat: ColumnElement[float], lon: ColumnElement[float]) -> ColumnElement[str]:
    """Return the SQL for the code of a point's region, which is null outside Korea."""
    point = func.ST_Point(lon, lat, 4326)
    candidate = aliased(Region, name="candidate")
    containing_code = (
        select(func.min(candidate.code))
        .where(func.ST_Intersects(candidate.boundary, point))
        .correlate_except(candidate)
    )
    nearest_code = (
        select(candidate.code)
        .where(func.ST_DWithin(candidate.boundary, point, COASTAL_TOLERANCE_DEGREES))
        .order_by(func.ST_Distance(candidate.boundary, point), candidate.code)
        .limit(1)
        .correlate_except(candidate)
    )
    return func.coalesce(containing_code.scalar_subquery(), nearest_code.scalar_subquery())


# Matches the region of the `lat` and `lon` parameters.
IS_REGION_OF_POINT = Region.code == build_region_code(
    bind_opaque_parameter("lat", Double()), bind_opaque_parameter("lon", Double())
)
_SELECT_REGION_OF_POINT = select(Region).where(IS_REGION_OF_POINT)

_SEARCH_REGIONS = (
    select(Region)
    .where(build_match_condition(Region.search_vector, "query"))
    .order_by(
        build_match_condition(Region.search_vector, "neighborhood_query").desc(),
        Region.code,
    )
    .limit(MAX_REGION_RESULTS)
)


def find_region(session: Session, coordinate: Coordinate) -> Region | None:
    return session.scalar(_SELECT_REGION_OF_POINT, {"lat": coordinate.lat, "lon": coordinate.lon})


def create_outside_korea_error(subject: str, field: str = "lat") -> FieldError:
    return FieldError(field, "outside_korea", f"{subject} lies outside every region of Korea.")


def require_region(session: Session, coordinate: Coordinate) -> Region:
    """Return the region of `coordinate`, or raise a 422 on `lat`."""
    region = find_region(session, coordinate)
    if region is None:
        raise create_outside_korea_error("The coordinate")
    return region


def search_regions(session: Session, query: str) -> Sequence[Region]:
    """Return the neighbourhoods with a name, at any level, that starts with each word."""
    tokens = split_tokens(query)
    if not tokens:
        return []
    district_terms = [f"{quote_lexeme(token, Field.DISTRICT)}:*" for token in tokens]
    neighborhood_terms = [f"{quote_lexeme(token, Field.NEIGHBORHOOD)}:*" for token in tokens]
    term_pairs = zip(district_terms, neighborhood_terms, strict=True)
    parameters = {
        "query": " & ".join(f"({' | '.join(pair)})" for pair in term_pairs),
        "neighborhood_query": " | ".join(neighborhood_terms),
    }
    return session.scalars(_SEARCH_REGIONS, parameters).all()
