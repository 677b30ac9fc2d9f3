"""Invented reviews, one-liners and prices, only on the invented demo places."""

import uuid
from datetime import timedelta

from dev.sample.demo_places import (
    MARU_CAFE_ID,
    PARK_ID,
    PENDING_CAFE_ID,
    PHARMACY_ID,
    SECOND_PHARMACY_ID,
)
from dev.seeds.accounts import CARER, GUARDIAN, NEIGHBORS
from dev.seeds.context import SeedContext
from dev.seeds.photos import upload_sample_photo
from sallang.medicine_prices.models import WeightBand
from sallang.medicine_prices.schemas import MedicinePriceRequest
from sallang.medicine_prices.service import create_price
from sallang.one_liners.schemas import OneLinerRequest
from sallang.one_liners.service import create_one_liner
from sallang.place_reports.confirmations import confirm_place
from sallang.places.admission import DogSize
from sallang.reviews.models import Review, Space
from sallang.reviews.schemas import ReviewRequest
from sallang.reviews.service import create_review
from sallang.walk_pins.schemas import WalkPinRequest
from sallang.walk_pins.service import create_pin

# The nth entry of each list below is by the nth author, and newer entries come first.
AUTHOR_IDS = [account.id for account in (*NEIGHBORS, CARER)]

REVIEWS = {
    MARU_CAFE_ID: [
        (5, DogSize.SMALL, Space.INDOOR, "물그릇을 먼저 챙겨 주셔서 편하게 쉬었어요."),
        (5, DogSize.SMALL, Space.OUTDOOR, "테라스에 그늘이 있고 자리 사이가 넓어서 좋았어요."),
        (4, DogSize.MEDIUM, Space.INDOOR, "주말 오후엔 붐벼요. 예민한 친구는 오전을 추천해요."),
        (5, DogSize.SMALL, Space.INDOOR, "바닥이 미끄럽지 않고 강아지 방석도 빌려주세요."),
    ],
    PARK_ID: [
        (5, DogSize.LARGE, Space.OUTDOOR, "흙길이 길어서 큰 아이도 마음껏 걸을 수 있어요."),
        (4, DogSize.SMALL, Space.OUTDOOR, "입구에 음수대와 배변봉투함이 있어요."),
    ],
}
REVIEW_PHOTO_NAMES = {(MARU_CAFE_ID, 1): ["corgi.jpg", "shiba_inu.jpg"]}
OWNER_REPLIES = {(MARU_CAFE_ID, 0): "두부와 또 놀러 오세요!"}

ONE_LINERS = {
    MARU_CAFE_ID: ["평일 오전엔 창가 자리가 비어 있어요", "리드줄 고리는 안쪽 테이블에만 있어요"],
    PHARMACY_ID: ["몸무게를 미리 재고 가면 빨라요"],
}

# Pairs of a quantity and its price.
PRICES = {
    (PHARMACY_ID, "하트가드 플러스", WeightBand.UNDER_5): [(1, 9_000), (6, 48_000), (6, 54_000)],
    (PHARMACY_ID, "하트가드 플러스", WeightBand.FROM_10_TO_20): [(6, 66_000)],
    (PHARMACY_ID, "넥스가드 스펙트라", WeightBand.FROM_5_TO_10): [(3, 63_000), (1, 23_000)],
    (SECOND_PHARMACY_ID, "하트가드 플러스", WeightBand.UNDER_5): [(6, 45_000), (1, 8_500)],
}


def seed_reviews(context: SeedContext, place_id: uuid.UUID) -> None:
    for index, (rating, dog_size, space, text) in enumerate(REVIEWS[place_id]):
        author_id = AUTHOR_IDS[index]
        photo_names = REVIEW_PHOTO_NAMES.get((place_id, index), [])
        photo_urls = [upload_sample_photo(context, author_id, name) for name in photo_names]
        request = ReviewRequest(
            place_id=place_id,
            rating=rating,
            dog_size=dog_size,
            space=space,
            leash_required=True,
            text=text,
            photo_urls=list(filter(None, photo_urls)),
        )
        created_at = context.current_time - timedelta(days=2 + 3 * index)
        create_review(context.session, author_id, request, created_at)
        if owner_reply := OWNER_REPLIES.get((place_id, index)):
            review = context.session.get_one(Review, request.id)
            review.owner_reply = owner_reply
            review.owner_replied_at = created_at + timedelta(days=1)


def seed_contributions(context: SeedContext) -> None:
    session, current_time = context.session, context.current_time
    for place_id in REVIEWS:
        seed_reviews(context, place_id)
    for place_id, texts in ONE_LINERS.items():
        for index, text in enumerate(texts):
            one_liner = OneLinerRequest(place_id=place_id, text=text)
            created_at = current_time - timedelta(days=1 + 4 * index)
            create_one_liner(session, AUTHOR_IDS[index], one_liner, created_at)
    for (place_id, medicine, weight_band), packs in PRICES.items():
        for index, (quantity, price_krw) in enumerate(packs):
            price = MedicinePriceRequest(
                place_id=place_id,
                medicine=medicine,
                weight_band=weight_band,
                quantity=quantity,
                price_krw=price_krw,
                prescription=False,
            )
            create_price(session, AUTHOR_IDS[index], price, current_time - timedelta(weeks=index))
    for author_id in AUTHOR_IDS:
        confirm_place(session, MARU_CAFE_ID, author_id, current_time - timedelta(days=3))
    confirm_place(session, PENDING_CAFE_ID, AUTHOR_IDS[0], current_time)
    create_pin(session, GUARDIAN.id, WalkPinRequest(lat=37.5418, lon=127.0418), current_time)
