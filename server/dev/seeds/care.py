"""The demo guardian's two dogs, shared with the demo carer, with a week of history."""

import uuid
from datetime import date, datetime, time, timedelta

from dev.sample.demo_places import MARU_CAFE_ID, PARK_ID, RESTAURANT_ID
from dev.seeds.accounts import CARER, GUARDIAN
from dev.seeds.context import SeedContext
from dev.seeds.photos import upload_sample_photo
from sallang.care_log.models import EntryType, LogEntry
from sallang.core.clock import SEOUL_TIME_ZONE, to_seoul_date
from sallang.dogs.models import CareRole
from sallang.dogs.schemas import DogCreation
from sallang.dogs.service import add_member, create_dog
from sallang.medications.models import Dose, IntervalUnit
from sallang.medications.schemas import MedicationCreation
from sallang.medications.service import create_medication
from sallang.places.admission import DogSize
from sallang.visits.schemas import VisitCreation
from sallang.visits.service import record_visit

KOKO_ID = uuid.UUID("0d060000-0000-4000-8000-000000000001")
RUBY_ID = uuid.UUID("0d060000-0000-4000-8000-000000000002")
HISTORY_DAY_COUNT = 7

DAILY_ENTRIES = [
    ("00:20", KOKO_ID, GUARDIAN, EntryType.PEE, None),
    ("07:10", RUBY_ID, CARER, EntryType.PEE, None),
    ("07:15", KOKO_ID, GUARDIAN, EntryType.POOP, None),
    ("08:00", KOKO_ID, GUARDIAN, EntryType.MEAL, "사료 60g"),
    ("08:02", RUBY_ID, CARER, EntryType.MEAL, None),
    ("10:52", RUBY_ID, CARER, EntryType.POOP, None),
    ("11:40", KOKO_ID, GUARDIAN, EntryType.PEE, None),
    ("17:30", KOKO_ID, CARER, EntryType.WALK, "서울숲 40분"),
    ("19:00", RUBY_ID, GUARDIAN, EntryType.MEAL, None),
    ("21:15", RUBY_ID, CARER, EntryType.NOTE, "왼쪽 귀를 자꾸 긁어요. 내일도 봐 주세요."),
]
# The place, the dog and how many days ago each visit was.
VISITS = [
    (PARK_ID, KOKO_ID, range(1, 11)),
    (MARU_CAFE_ID, KOKO_ID, (2, 9, 16)),
    (RESTAURANT_ID, RUBY_ID, (4,)),
]


def list_past_times(context: SeedContext, time_of_day: str) -> list[datetime]:
    today = to_seoul_date(context.current_time)
    daily_times = (
        datetime.combine(
            today - timedelta(days=age), time.fromisoformat(time_of_day), SEOUL_TIME_ZONE
        )
        for age in range(HISTORY_DAY_COUNT)
    )
    return [value for value in daily_times if value < context.current_time]


def seed_dogs(context: SeedContext) -> None:
    creations = [
        DogCreation(
            id=KOKO_ID,
            name="코코",
            breed="시바",
            weight_kg=8.4,
            size=DogSize.SMALL,
            birthday=date(2023, 4, 2),
            photo_url=upload_sample_photo(context, GUARDIAN.id, "shiba_inu.jpg"),
        ),
        DogCreation(
            id=RUBY_ID,
            name="루비",
            breed="골든 리트리버",
            weight_kg=27,
            size=DogSize.LARGE,
            birthday=date(2021, 9, 18),
            photo_url=upload_sample_photo(context, GUARDIAN.id, "golden_retriever.jpg"),
        ),
    ]
    for index, creation in enumerate(creations):
        joined_at = context.current_time - timedelta(days=60 - index)
        create_dog(context.session, GUARDIAN.id, creation, joined_at)
        add_member(
            context.session, creation.id, CARER.id, CareRole.CARER, joined_at + timedelta(days=7)
        )
    context.session.flush()


def seed_log(context: SeedContext) -> None:
    context.session.add_all(
        LogEntry(
            dog_id=dog_id,
            author_id=author.id,
            type=entry_type,
            value=value,
            occurred_at=occurred_at,
            created_at=occurred_at,
        )
        for time_of_day, dog_id, author, entry_type, value in DAILY_ENTRIES
        for occurred_at in list_past_times(context, time_of_day)
    )


def seed_medications(context: SeedContext) -> None:
    session, current_time = context.session, context.current_time
    start_date = to_seoul_date(current_time) - timedelta(days=HISTORY_DAY_COUNT - 1)
    supplement = MedicationCreation(
        dog_id=KOKO_ID, name="관절 영양제", dose="1알", times=["08:00"], start_date=start_date
    )
    heartworm_tablet = MedicationCreation(
        dog_id=RUBY_ID, name="심장사상충약", times=["19:00"], interval_unit=IntervalUnit.MONTH
    )
    for creation in (supplement, heartworm_tablet):
        create_medication(session, GUARDIAN.id, creation, current_time)
    for given_at in list_past_times(context, "08:05"):
        session.add(
            Dose(
                medication_id=supplement.id,
                scheduled_at=given_at.replace(minute=0),
                given_at=given_at,
                given_by=CARER.id,
                created_at=given_at,
            )
        )


def seed_visits(context: SeedContext) -> None:
    for place_id, dog_id, ages in VISITS:
        creation = VisitCreation(place_id=place_id, dog_id=dog_id)
        for age in ages:
            visited_at = context.current_time - timedelta(days=age)
            record_visit(context.session, GUARDIAN.id, creation, visited_at)


def seed_care(context: SeedContext) -> None:
    seed_dogs(context)
    seed_log(context)
    seed_medications(context)
    seed_visits(context)
