from datetime import UTC, datetime

from sqlalchemy import select

from dev.sample.regions import SAMPLE_REGIONS, SAMPLE_STATIONS
from sallang.core.geography import Coordinate
from sallang.places.enums import Category, PlaceSource, PlaceStatus
from sallang.places.hours import DayHours, Weekday
from sallang.places.models import Place
from sallang.places.writing import save_places
from sallang.regions.models import Region
from sallang.regions.writing import replace_regions, replace_stations

CREATION_TIME = datetime(2027, 1, 1, tzinfo=UTC)

SEONGSU = Coordinate(lat=37.5444, lon=127.0374)
SEOUL_JUNG_GU = Coordinate(lat=37.5665, lon=126.9780)
GANGNAM = Coordinate(lat=37.4990, lon=127.0290)
BUSAN_JUNG_GU = Coordinate(lat=35.1000, lon=129.0300)
DAEGU_JUNG_GU = Coordinate(lat=35.8660, lon=128.6000)
GWANGJU = Coordinate(lat=35.1601, lon=126.8514)
GANGNEUNG = Coordinate(lat=37.7900, lon=128.9100)
OUTSIDE_KOREA = Coordinate(lat=36.0, lon=125.0)


def create_regions(session):
    """Load the sample regions and stations, which cover the coordinates above, if none exist."""
    if session.scalar(select(Region.code).limit(1)) is None:
        replace_regions(session, SAMPLE_REGIONS)
        replace_stations(session, SAMPLE_STATIONS)
        session.commit()


def build_daily_hours(open_time, close_time, **break_times):
    return dict.fromkeys(Weekday, DayHours(open=open_time, close=close_time, **break_times))


def build_place(coordinate=SEONGSU, **columns):
    defaults = {
        "name": "마루 카페",
        "category": Category.CAFE,
        "lat": coordinate.lat,
        "lon": coordinate.lon,
        "source": PlaceSource.PUBLIC,
        "status": PlaceStatus.ACTIVE,
    }
    return Place(**defaults | columns)


def create_places(session, places):
    create_regions(session)
    save_places(session, places, CREATION_TIME)
    session.commit()
    return places


def create_place(session, coordinate=SEONGSU, **columns):
    """Create and commit an active café in 성수동1가. `columns` are attributes of `Place`."""
    return create_places(session, [build_place(coordinate, **columns)])[0]
