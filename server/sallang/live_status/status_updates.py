"""The job that pushes to each live status whose values are no longer the ones that it shows.

Comparing values covers new, edited and deleted entries, the weather and midnight alike, and adds
nothing to the log's write path.
"""

import json
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ScalarSelect, delete, func, or_, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import Credential
from sallang.care_log.models import EntryType, LogEntry
from sallang.context import AppContext
from sallang.core.clock import SEOUL_TIME_ZONE, get_start_of_day, to_seoul_date
from sallang.dogs.models import CareMember
from sallang.live_status.delivery import send_concurrently
from sallang.live_status.models import LiveStatus
from sallang.live_status.schemas import LiveValues, LiveWeather
from sallang.live_status.sender import LiveStatusSender
from sallang.notifications.models import PushRegistration
from sallang.push.sender import (
    InvalidPushTokenError,
    PushError,
    PushPlatform,
    PushToken,
    RejectedPushError,
)
from sallang.weather.grid import GridCell
from sallang.weather.service import get_stored_forecast

MIN_RETRY_DELAY = timedelta(minutes=2)


@dataclass(frozen=True)
class StatusUpdate:
    status: LiveStatus
    registration: PushRegistration | None
    values: LiveValues


def _count_entries(entry_type: EntryType, day_start: datetime) -> ScalarSelect[int]:
    return (
        select(func.count())
        .select_from(CareMember)
        .join(LogEntry, LogEntry.dog_id == CareMember.dog_id)
        .where(
            CareMember.user_id == Credential.user_id,
            or_(LiveStatus.dog_id.is_(None), LiveStatus.dog_id == CareMember.dog_id),
            LogEntry.type == entry_type,
            LogEntry.occurred_at >= day_start,
            LogEntry.occurred_at < day_start + timedelta(days=1),
        )
        .scalar_subquery()
    )


def _get_live_weather(context: AppContext, cell: GridCell) -> LiveWeather | None:
    forecast = get_stored_forecast(context, cell)
    advice, observation = forecast.walk_advice, forecast.observation
    if advice is None:
        return None
    time = observation.observed_at if observation else advice.time
    return LiveWeather(
        condition=advice.condition,
        # Halves round up, as in the app.
        temperature=math.floor((observation or advice).temperature + 0.5),
        time=f"{time.astimezone(SEOUL_TIME_ZONE):%H:%M}",
        is_observed=observation is not None,
    )


def _list_updates(context: AppContext, current_time: datetime) -> list[StatusUpdate]:
    day_start = get_start_of_day(to_seoul_date(current_time))
    statement = (
        select(
            LiveStatus,
            PushRegistration,
            _count_entries(EntryType.POOP, day_start),
            _count_entries(EntryType.PEE, day_start),
            _count_entries(EntryType.MEAL, day_start),
        )
        .join(Credential, Credential.id == LiveStatus.credential_id)
        .outerjoin(PushRegistration, PushRegistration.credential_id == Credential.id)
        .where(LiveStatus.next_attempt_at <= current_time)
    )
    with context.database.begin_transaction() as session:
        session.execute(delete(LiveStatus).where(LiveStatus.expires_at <= current_time))
        rows = session.execute(statement).all()
    cells = {GridCell(status.cell_x, status.cell_y) for status, *_ in rows}
    weather_by_cell = {cell: _get_live_weather(context, cell) for cell in cells}
    updates = []
    for status, registration, poop_count, pee_count, meal_count in rows:
        values = LiveValues(
            poop_count=poop_count,
            pee_count=pee_count,
            meal_count=meal_count,
            weather=weather_by_cell[GridCell(status.cell_x, status.cell_y)],
        )
        if values.model_dump_json() != status.shown_values:
            updates.append(StatusUpdate(status, registration, values))
    return updates


def _send_update(sender: LiveStatusSender, item: StatusUpdate, current_time: datetime) -> None:
    status, registration = item.status, item.registration
    if status.activity_token:
        token = PushToken(status.activity_token, PushPlatform.IOS, status.activity_environment)
        props = {"appearance": json.loads(status.appearance), "values": item.values.model_dump()}
        sender.send_activity_update(token, props, current_time)
    elif registration:
        token = PushToken(registration.token, registration.platform, registration.environment)
        sender.send_refresh_request(token)
    else:
        raise PushError("The phone has registered no push token.")


def _record_outcome(
    session: Session, item: StatusUpdate, error: PushError | None, current_time: datetime
) -> None:
    # The phone may have registered again during the send.
    is_same_registration = (LiveStatus.credential_id == item.status.credential_id) & (
        LiveStatus.expires_at == item.status.expires_at
    )
    statement = update(LiveStatus).where(is_same_registration)
    match error:
        case None | RejectedPushError():
            session.execute(statement.values(shown_values=item.values.model_dump_json()))
        case InvalidPushTokenError():
            session.execute(delete(LiveStatus).where(is_same_registration))
        case PushError():
            retry_delay = max(MIN_RETRY_DELAY, error.min_retry_delay)
            session.execute(statement.values(next_attempt_at=current_time + retry_delay))


def push_live_statuses(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    sender = context.services.live_status_sender
    updates = _list_updates(context, current_time)
    errors = send_concurrently(
        [partial(_send_update, sender, item, current_time) for item in updates]
    )
    with context.database.begin_transaction() as session:
        for item, error in zip(updates, errors, strict=True):
            _record_outcome(session, item, error, current_time)
