"""The SQL of place search."""

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    and_,
    any_,
    bindparam,
    case,
    column,
    false,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from sallang.core.geography import to_geography
from sallang.core.rows import AnySelect
from sallang.core.sql_parameters import bind_opaque_parameter, inline_integer
from sallang.places.distance import SQUARED_DISTANCE
from sallang.places.models import IS_LISTED, IS_LISTED_BY_CATEGORY, Place
from sallang.places.summaries import SUMMARY_COLUMNS
from sallang.regions.models import DISTRICT_CODE_LENGTH, Region
from sallang.search.document import build_match_condition

MAX_RESULTS = 10
SURROUNDING_PLACE_COUNT = 400
_limit = inline_integer(MAX_RESULTS)


def _match_parameter(name: str) -> ColumnElement[bool]:
    return build_match_condition(Place.search_vector, name)


_words = (
    func.unnest(
        bind_opaque_parameter("word_name_queries", ARRAY(TSQUERY)),
        bind_opaque_parameter("word_lengths", ARRAY(Integer)),
    )
    .table_valued(column("name_query"), column("length"))
    .render_derived("words")
)
# The number of characters in the name that the query's words account for.
_covered_length = (
    select(func.sum(_words.c.length))
    .where(Place.search_vector.bool_op("@@")(_words.c.name_query))
    .correlate(Place)
    .scalar_subquery()
)
_query_length = bind_opaque_parameter("query_length", Integer())
_is_query_in_name = _match_parameter("name_query")

# Lower is better. The tiers are coarse, so that distance orders the branches of a chain.
_quality_tier = case(
    (
        and_(Place.name_length <= _query_length, _covered_length >= Place.name_length),
        inline_integer(0),
    ),
    (
        and_(Place.name_length == _query_length + inline_integer(1), _is_query_in_name),
        inline_integer(1),
    ),
    (_is_query_in_name, inline_integer(2)),
    else_=inline_integer(3),
)
# Tells apart regions of one name: neighbourhoods by district, and districts by province.
_matched_region = case(
    (
        _match_parameter("neighborhood_query"),
        func.left(Place.region_code, inline_integer(DISTRICT_CODE_LENGTH)),
    ),
    (_match_parameter("district_query"), Place.region1),
)


def _select_ranked_places(*conditions: ColumnElement[bool]) -> AnySelect:
    """The best match of each same-named region gets a row. The rows are then put in rank order."""
    matches = (
        select(
            Place.id,
            _quality_tier.label("tier"),
            SQUARED_DISTANCE.label("distance"),
            _matched_region.collate("C").label("region"),
        )
        .where(IS_LISTED, *conditions)
        .cte("matches")
        # Computes the ranking columns once, and keeps the wide vectors out of the sorts.
        .prefix_with("MATERIALIZED")
    )
    rank_in_region = func.row_number().over(
        partition_by=matches.c.region, order_by=matches.c["tier", "distance", "id"]
    )
    is_first_of_region = and_(matches.c.region.is_not(None), rank_in_region == inline_integer(1))
    results = (
        select(matches)
        .order_by(
            (matches.c.tier == inline_integer(0)).desc(),
            is_first_of_region.desc(),
            *matches.c["tier", "distance", "id"],
        )
        .limit(_limit)
        .subquery("results")
    )
    return (
        select(*SUMMARY_COLUMNS)
        .join_from(results, Place, Place.id == results.c.id)
        .order_by(*results.c["tier", "distance", "id"])
    )


SELECT_RANKED_PLACES = _select_ranked_places(_match_parameter("query"))

# Walks the spatial index outwards, where ranking would sort a whole category.
_origin = select(
    to_geography(bindparam("origin_lat", type_=Double), bindparam("origin_lon", type_=Double))
).scalar_subquery()
_distance = Place.location.op("<->", return_type=Double)(_origin).label("distance")


def _limit_to_nearest(statement: AnySelect) -> AnySelect:
    # The index cannot order by distance and id together, so the outer query breaks ties.
    nearest = statement.order_by("distance").fetch(_limit, with_ties=True).subquery("nearest")
    return select(nearest).order_by(*nearest.c["distance", "id"]).limit(_limit)


_select_with_distance = select(*SUMMARY_COLUMNS, _distance)
SELECT_NEAREST_BY_CATEGORY = {
    category: _limit_to_nearest(_select_with_distance.where(condition))
    for category, condition in IS_LISTED_BY_CATEGORY.items()
}

_surroundings = (
    _select_with_distance.add_columns(_match_parameter("query").label("is_match"))
    .where(IS_LISTED)
    .order_by(_distance)
    .fetch(inline_integer(SURROUNDING_PLACE_COUNT), with_ties=True)
    .subquery("surroundings")
)
SELECT_SURROUNDING_MATCHES = _limit_to_nearest(
    select(_surroundings).where(_surroundings.c.is_match)
)

_province = (
    select(Region.region1)
    .where(build_match_condition(Region.search_vector, "province_query"))
    .limit(inline_integer(1))
    .scalar_subquery()
)
_nearest_in_province = (
    select(Place.id)
    # COALESCE keeps the planner off the text index, which would return the whole province.
    .where(IS_LISTED, Place.region1 == _province, func.coalesce(_match_parameter("query"), false()))
    .order_by(_distance)
    .fetch(_limit, with_ties=True)
)
_candidate_ids = union_all(
    _nearest_in_province.correlate(None),
    select(Place.id).where(_match_parameter("specific_query")).correlate(None),
)
# The places that match only by lying in the province share a tier, so the nearest ones suffice.
SELECT_RANKED_PLACES_OF_PROVINCE = _select_ranked_places(
    Place.id == any_(func.array(_candidate_ids.scalar_subquery()))
)
