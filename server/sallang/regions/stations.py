"""Look-ups of railway stations."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.regions.models import Station


def find_stations_by_name(session: Session, names: list[str]) -> Sequence[Station]:
    return session.scalars(select(Station).where(Station.name.in_(names))).all()
