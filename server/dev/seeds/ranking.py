"""A running event with more than 50 participants, and friends who joined through referrals."""

from datetime import timedelta
from itertools import product
from random import Random

from dev.sample.demo_places import MARU_CAFE_ID, PARK_ID, RESTAURANT_ID
from dev.seeds.accounts import CARER, GUARDIAN, NEIGHBORS
from dev.seeds.care import KOKO_ID
from dev.seeds.context import SeedContext
from sallang.accounts.models import User
from sallang.accounts.service import set_nickname
from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.dogs.invites import create_invite
from sallang.dogs.schemas import DogCreation, InviteCreation
from sallang.dogs.service import create_dog
from sallang.places.admission import DogSize
from sallang.ranking.events import create_event
from sallang.referrals.service import apply_referral_code
from sallang.visits.schemas import VisitCreation
from sallang.visits.service import record_visit

DOG_NAMES = ("보리", "초코", "망고", "해피", "구름", "봄이", "토리", "마요", "감자", "밤이", "라떼")
NICKNAME_ENDINGS = ("엄마", "아빠", "누나", "집사", "랑산책")
PLACE_IDS = (PARK_ID, MARU_CAFE_ID, RESTAURANT_ID)
ELAPSED_DAY_COUNT = 12
REMAINING_DAY_COUNT = 18


def seed_participant(context: SeedContext, dog_name: str, nickname: str, random: Random) -> None:
    session = context.session
    day_count = random.randint(1, ELAPSED_DAY_COUNT - 1)
    joined_at = context.current_time - timedelta(days=day_count, minutes=random.randrange(600))
    user = User(created_at=joined_at)
    session.add(user)
    session.flush()
    referrer = random.choice([GUARDIAN, CARER, *NEIGHBORS])
    referral_code = session.get_one(User, referrer.id).referral_code
    apply_referral_code(session, user.id, referral_code, joined_at)
    set_nickname(session, user.id, nickname)
    dog = create_dog(session, user.id, DogCreation(name=dog_name, size=DogSize.SMALL), joined_at)
    for day_index in range(day_count):
        for place_id in random.sample(PLACE_IDS, random.randint(1, 2)):
            visit = VisitCreation(place_id=place_id, dog_id=dog.id)
            record_visit(session, user.id, visit, joined_at + timedelta(days=day_index))


def seed_ranking(context: SeedContext) -> None:
    random = Random(0)
    for dog_name, ending in product(DOG_NAMES, NICKNAME_ENDINGS):
        seed_participant(context, dog_name, dog_name + ending, random)
    session, current_time = context.session, context.current_time
    create_invite(session, GUARDIAN.id, InviteCreation(dog_id=KOKO_ID), current_time)
    midnight = get_start_of_day(to_seoul_date(current_time))
    starts_at = midnight - timedelta(days=ELAPSED_DAY_COUNT)
    create_event(session, starts_at, midnight + timedelta(days=REMAINING_DAY_COUNT), current_time)
