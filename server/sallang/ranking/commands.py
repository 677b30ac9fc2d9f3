"""The `sallang event` commands."""

import uuid
from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy import select

from sallang.core.clock import SEOUL_TIME_ZONE, SystemClock
from sallang.core.command_line import open_database
from sallang.ranking import events
from sallang.ranking.models import RankingEvent

TIME_FORMATS = ["%Y-%m-%d", "%Y-%m-%d %H:%M", "%Y-%m-%dT%H:%M", "%Y-%m-%dT%H:%M:%S"]
OFFSET_TIME_FORMATS = ["%Y-%m-%dT%H:%M%z", "%Y-%m-%dT%H:%M:%S%z"]

event_cli = typer.Typer(no_args_is_help=True, help="Manage ranking events.")

EventTime = Annotated[
    datetime,
    typer.Option(formats=TIME_FORMATS + OFFSET_TIME_FORMATS, metavar="YYYY-MM-DD[THH:MM]"),
]


def apply_default_zone(value: datetime) -> datetime:
    return value if value.tzinfo else value.replace(tzinfo=SEOUL_TIME_ZONE)


def describe_event(event: RankingEvent) -> str:
    times = (event.starts_at, event.ends_at)
    start, end = (value.astimezone(SEOUL_TIME_ZONE).isoformat() for value in times)
    return f"{event.id}  {start}  {end}"


@event_cli.command("create")
def create_event(starts_at: EventTime, ends_at: EventTime) -> None:
    """Create an event. The end is exclusive, and a time without an offset is in Asia/Seoul."""
    period = apply_default_zone(starts_at), apply_default_zone(ends_at)
    with open_database() as database, database.begin_transaction() as session:
        try:
            event = events.create_event(session, *period, SystemClock().get_current_time())
        except events.InvalidPeriodError as error:
            raise SystemExit(str(error)) from None
    typer.echo(describe_event(event))


@event_cli.command("list")
def list_events() -> None:
    """Print the id, start and end of every event."""
    with open_database() as database, database.begin_transaction() as session:
        for event in session.scalars(select(RankingEvent).order_by(RankingEvent.starts_at)):
            typer.echo(describe_event(event))


@event_cli.command("delete")
def delete_event(event_id: uuid.UUID) -> None:
    """Delete an event and its scores. Visits and referrals stay."""
    with open_database() as database, database.begin_transaction() as session:
        event = session.get(RankingEvent, event_id)
        if event is None:
            raise SystemExit(f"No event has the id {event_id}.")
        typer.confirm(f"Delete {describe_event(event)} and its scores?", abort=True)
        session.delete(event)
