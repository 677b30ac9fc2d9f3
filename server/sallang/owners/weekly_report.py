"""A shop's detail views, visits and reviews per day."""

import uuid
from datetime import date, timedelta

from sqlalchemy import Date, DateTime, Uuid, bindparam, cast, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.clock import SEOUL_TIME_ZONE, get_start_of_day
from sallang.core.sql_parameters import bind_opaque_parameter
from sallang.moderation.visibility import is_published
from sallang.owners.models import PlaceViewCount
from sallang.owners.ownership import IS_OWNER, require_owner
from sallang.owners.schemas import ActivityCounts, DailyActivity, WeeklyReport
from sallang.places.models import Place
from sallang.reviews.models import Review
from sallang.visits.models import Visit

DAYS_PER_WEEK = 7
METRICS = list(ActivityCounts.model_fields)

INCREMENT_VIEW_COUNT = (
    insert(PlaceViewCount)
    .from_select(
        ["place_id", "day", "view_count"],
        select(Place.id, bindparam("today", type_=Date), literal(1)).where(
            Place.id == bindparam("viewed_place_id"),
            Place.verified_owner_id.is_distinct_from(bindparam("user_id")),
        ),
    )
    .on_conflict_do_update(
        index_elements=[PlaceViewCount.place_id, PlaceViewCount.day],
        set_={"view_count": PlaceViewCount.view_count + 1},
    )
)

REVIEW_DAY = cast(func.timezone(SEOUL_TIME_ZONE.key, Review.created_at), Date).label("review_day")
PLACE_ID = bind_opaque_parameter("place_id", Uuid())
FIRST_DAY = bind_opaque_parameter("first_day", Date())
LAST_DAY = bind_opaque_parameter("last_day", Date())
START_TIME = bind_opaque_parameter("start_time", DateTime(timezone=True))
END_TIME = bind_opaque_parameter("end_time", DateTime(timezone=True))
DAILY_COUNTS = union_all(
    select(literal("view_count"), PlaceViewCount.day, PlaceViewCount.view_count).where(
        PlaceViewCount.place_id == PLACE_ID,
        PlaceViewCount.day.between(FIRST_DAY, LAST_DAY),
    ),
    select(literal("visit_count"), Visit.visit_date, func.count())
    .where(Visit.place_id == PLACE_ID, Visit.visit_date.between(FIRST_DAY, LAST_DAY))
    .group_by(Visit.visit_date),
    select(literal("review_count"), REVIEW_DAY, func.count())
    .where(
        Review.place_id == PLACE_ID,
        Review.created_at >= START_TIME,
        Review.created_at < END_TIME,
        is_published(Review),
    )
    .group_by("review_day"),
).subquery()
SELECT_DAILY_COUNTS = select(DAILY_COUNTS).where(IS_OWNER)


def count_view(session: Session, place_id: uuid.UUID, user_id: uuid.UUID, today: date) -> None:
    """Add one view, unless `user_id` owns the place. `user_id` is not stored."""
    parameters = {"viewed_place_id": place_id, "user_id": user_id, "today": today}
    session.connection().execute(INCREMENT_VIEW_COUNT, parameters)


def sum_activity(days: list[DailyActivity]) -> ActivityCounts:
    return ActivityCounts(
        **{metric: sum(getattr(day, metric) for day in days) for metric in METRICS}
    )


def build_weekly_report(
    session: Session, place_id: uuid.UUID, owner_id: uuid.UUID, end_date: date
) -> WeeklyReport:
    days = [end_date - timedelta(days=offset) for offset in reversed(range(2 * DAYS_PER_WEEK))]
    parameters = {
        "place_id": place_id,
        "viewer_id": owner_id,
        "first_day": days[0],
        "last_day": end_date,
        "start_time": get_start_of_day(days[0]),
        "end_time": get_start_of_day(end_date + timedelta(days=1)),
    }
    rows = session.connection().execute(SELECT_DAILY_COUNTS, parameters).all()
    if not rows:
        require_owner(session, place_id, owner_id)
    counts = {(metric, day): count for metric, day, count in rows}
    activity = [
        DailyActivity(day=day, **{metric: counts.get((metric, day), 0) for metric in METRICS})
        for day in days
    ]
    previous_week, week = activity[:DAYS_PER_WEEK], activity[DAYS_PER_WEEK:]
    return WeeklyReport(
        days=week, totals=sum_activity(week), previous_totals=sum_activity(previous_week)
    )
