"""The invented sample, the demo places and the demo guardian's saved places."""

from sqlalchemy import select

from dev.sample.demo_places import LODGING_ID, PARK_ID, build_demo_places
from dev.sample.places import build_sample_places
from dev.sample.regions import SAMPLE_REGIONS, SAMPLE_STATIONS
from dev.seeds.accounts import GUARDIAN
from dev.seeds.context import SeedContext
from sallang.places.writing import save_places
from sallang.regions.models import Region
from sallang.regions.writing import replace_regions, replace_stations
from sallang.saved_places.service import add_saved_place


def seed_sample_places(context: SeedContext) -> None:
    """Load the sample, unless an earlier seed has loaded the real regions."""
    if context.session.scalar(select(Region.code).limit(1)):
        return
    print("DATA_DIR holds no real files, so the server runs on a small invented sample.")
    replace_regions(context.session, SAMPLE_REGIONS)
    replace_stations(context.session, SAMPLE_STATIONS)
    save_places(context.session, build_sample_places(), context.current_time)


def seed_demo_places(context: SeedContext) -> None:
    save_places(context.session, build_demo_places(), context.current_time)
    for place_id in (PARK_ID, LODGING_ID):
        add_saved_place(context.session, GUARDIAN.id, place_id, context.current_time)
