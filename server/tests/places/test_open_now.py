"""The open-now filter in SQL agrees with the business status that Python displays."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from sallang.places.filters import MapQuery
from sallang.places.models import Place
from sallang.places.viewport import get_viewport
from tests.factories.accounts import create_reader
from tests.factories.places import build_place, create_places
from tests.places.strategies import INSTANTS, SCHEDULES

NEIGHBORHOOD = "127.02,37.53,127.06,37.56"
COUNTRY = "124.5,33,131,38.9"


def count_open_places(reader, bbox, now):
    view = get_viewport(reader, MapQuery(bbox=bbox, open_now=True), now)
    return len(view.places) + sum(cluster.place_count for cluster in view.clusters)


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    schedules=st.lists(SCHEDULES, min_size=3, max_size=6),
    instants=st.lists(INSTANTS, min_size=5, max_size=5),
)
def test_filter_keeps_exactly_the_places_shown_as_open(session, schedules, instants):
    session.execute(delete(Place))
    create_places(session, [build_place(**schedule) for schedule in schedules])
    reader = create_reader(session)

    for now in instants:
        places = get_viewport(reader, MapQuery(bbox=NEIGHBORHOOD), now).places
        expected_count = sum(place.business_status == "open" for place in places)
        assert count_open_places(reader, NEIGHBORHOOD, now) == expected_count
        assert count_open_places(reader, COUNTRY, now) == expected_count
