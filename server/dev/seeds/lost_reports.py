"""An open report near the demo accounts' home area, with one sighting."""

from datetime import timedelta

from dev.seeds.accounts import NEIGHBORS
from dev.seeds.context import SeedContext
from sallang.core.geography import Coordinate
from sallang.dogs.schemas import DogCreation
from sallang.dogs.service import create_dog
from sallang.lost_reports.schemas import LostReportCreation, SightingCreation
from sallang.lost_reports.service import create_report
from sallang.lost_reports.sightings import create_sighting
from sallang.places.admission import DogSize


def seed_lost_reports(context: SeedContext) -> None:
    session, current_time = context.session, context.current_time
    witness, reporter = NEIGHBORS[:2]
    dog_creation = DogCreation(name="보리", size=DogSize.SMALL, breed="슈나우저", weight_kg=6.5)
    dog = create_dog(session, reporter.id, dog_creation, current_time)
    report = LostReportCreation(
        dog_id=dog.id,
        last_seen=Coordinate(lat=37.5444, lon=127.0374),
        last_seen_at=current_time - timedelta(minutes=40),
        landmark="서울숲 3번 출입구",
        description="회색 털에 파란 목줄을 하고 있어요. 겁이 많아서 다가가면 달아나요.",
        contact="010-0000-1234",
    )
    create_report(session, reporter.id, report, current_time)
    sighting = SightingCreation(
        location=Coordinate(lat=37.5462, lon=127.0401),
        seen_at=current_time - timedelta(minutes=15),
        note="거울연못 쪽으로 뛰어갔어요.",
    )
    create_sighting(session, report.id, witness, sighting, current_time)
