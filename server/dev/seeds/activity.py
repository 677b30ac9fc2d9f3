"""A place and a review by the demo guardian, for the lists of the My tab."""

from datetime import timedelta

from dev.seeds.accounts import GUARDIAN
from dev.seeds.context import SeedContext
from sallang.place_reports.registration import register_place
from sallang.place_reports.schemas import PlaceRegistration
from sallang.places.admission import DogSize
from sallang.places.enums import Category
from sallang.reviews.models import Space
from sallang.reviews.schemas import ReviewRequest
from sallang.reviews.service import create_review


def seed_activity(context: SeedContext) -> None:
    created_at = context.current_time - timedelta(days=3)
    registration = PlaceRegistration(
        name="강변 잔디 쉼터", category=Category.PARK, lat=37.5365, lon=127.0505
    )
    register_place(context.session, GUARDIAN.id, registration, created_at)
    review = ReviewRequest(
        place_id=registration.id,
        rating=4,
        dog_size=DogSize.SMALL,
        space=Space.OUTDOOR,
        leash_required=True,
        text="해 질 무렵에 한적해요. 자전거 길이 가까워서 줄은 짧게 잡으세요.",
    )
    create_review(context.session, GUARDIAN.id, review, created_at)
