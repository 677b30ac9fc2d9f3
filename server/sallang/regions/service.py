"""Reverse geocoding and neighbourhood search."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from sallang.core.errors import FieldError
from sallang.core.geography import Coordinate
from sallang.regions.models import Region
from sallang.regions.points import POINTS, get_point_parameters
from sallang.search.document import Field, build_match_condition, quote_lexeme
from sallang.search.text import split_tokens

# About 3 km. Piers and reclaimed land lie outside the simplified boundaries.
COASTAL_TOLERANCE_DEGREES = 0.03
MAX_REGION_RESULTS = 20

_point = func.ST_Point(POINTS.c.lon, POINTS.c.lat, 4326)
_candidate = aliased(Region, name="candidate")
_containing_code = (
    select(func.min(_candidate.code))
    .where(func.ST_Intersects(_candidate.boundary, _point))
    .correlate(POINTS)
)
_nearest_code = (
    select(_candidate.code)
    .where(func.ST_DWithin(_candidate.boundary, _point, COASTAL_TOLERANCE_DEGREES))
    .order_by(func.ST_Distance(_candidate.boundary, _point), _candidate.code)
    .limit(1)
    .correlate(POINTS)
)
_codes = (
    select(
        POINTS.c.position,
        func.coalesce(_containing_code.scalar_subquery(), _nearest_code.scalar_subquery()).label(
            "code"
        ),
    )
    .cte("codes")
    .prefix_with("MATERIALIZED")
)
_SELECT_REGIONS_OF_POINTS = (
    select(Region)
    .select_from(_codes)
    .outerjoin(Region, Region.code == _codes.c.code)
    .order_by(_codes.c.position)
)

_SEARCH_REGIONS = (
    select(Region)
    .where(build_match_condition(Region.search_vector, "query"))
    .order_by(
        build_match_condition(Region.search_vector, "neighborhood_query").desc(),
        Region.code,
    )
    .limit(MAX_REGION_RESULTS)
)


def find_regions(session: Session, coordinates: Sequence[Coordinate]) -> list[Region | None]:
    """Return the region of each coordinate, or None for one outside Korea, in one statement."""
    return list(session.scalars(_SELECT_REGIONS_OF_POINTS, get_point_parameters(coordinates)))


def find_region(session: Session, coordinate: Coordinate) -> Region | None:
    return find_regions(session, [coordinate])[0]


def create_outside_korea_error(subject: str, field: str = "lat") -> FieldError:
    return FieldError(field, "outside_korea", f"{subject} lies outside every region of Korea.")


def require_region(session: Session, coordinate: Coordinate, field: str = "lat") -> Region:
    """Return the region of `coordinate`, or raise a 422 on the body's `field`."""
    region = find_region(session, coordinate)
    if region is None:
        raise create_outside_korea_error("The coordinate", field)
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
