"""The demo moderator, the demo owner's shops, and an invented item for each admin queue."""

import uuid
from datetime import timedelta
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select

from dev.sample.demo_places import (
    APPROXIMATE_CAFE_ID,
    LODGING_ID,
    MARU_CAFE_ID,
    OVERNIGHT_RESTAURANT_ID,
    RESTAURANT_ID,
)
from dev.seeds.accounts import CARER, GUARDIAN, NEIGHBORS, OWNER
from dev.seeds.context import SeedContext
from dev.seeds.photos import upload_image
from dev.settings import FLYER_FONT_FILE
from sallang.admin.audit import DecisionContext
from sallang.admin.decisions.claims import approve_claim
from sallang.admin.moderators import create_moderator
from sallang.core.clock import to_seoul_date
from sallang.media.models import MediaPurpose
from sallang.moderation.flags import create_flag
from sallang.moderation.models import FlagReason
from sallang.moderation.schemas import FlagRequest
from sallang.one_liners.models import OneLiner
from sallang.owners.claims import submit_claim
from sallang.owners.models import PlaceViewCount
from sallang.owners.schemas import ClaimRequest, ClaimResponse
from sallang.place_reports.error_reports import create_error_report
from sallang.place_reports.schemas import ErrorReportRequest
from sallang.places.models import Place
from sallang.reviews.models import Review

MODERATOR_USERNAME = "moderator"
MODERATOR_PASSWORD = "sallang-demo-password"

# From today backwards.
DAILY_VIEW_COUNTS = [18, 42, 57, 31, 24, 27, 19, 22, 38, 44, 25, 21, 16, 20, 26, 33, 41, 18, 15, 17]
WEEKEND_HOURS = {day: {"open": "10:00", "close": "22:00"} for day in ("fri", "sat", "sun")}
ERROR_REPORTS = [
    (
        GUARDIAN,
        LODGING_ID,
        {"field": "parking", "parking": "paid"},
        "올해부터 하루 5,000원이래요.",
    ),
    (
        CARER,
        OVERNIGHT_RESTAURANT_ID,
        {"field": "hours", "hours": WEEKEND_HOURS, "holidayHours": None, "closureRules": []},
        "문 앞 안내문을 봤어요.",
    ),
    (NEIGHBORS[0], APPROXIMATE_CAFE_ID, {"field": "closed"}, "임대 문의 종이가 붙어 있어요."),
    (NEIGHBORS[1], APPROXIMATE_CAFE_ID, {"field": "closed"}, "전화도 받지 않아요."),
    (NEIGHBORS[2], APPROXIMATE_CAFE_ID, {"field": "closed"}, None),
]


def draw_document(place: Place) -> BytesIO:
    image = Image.new("RGB", (840, 1120), "#fffdf5")
    draw = ImageDraw.Draw(image)
    draw.rectangle((40, 40, 800, 1080), outline="#854f0b", width=4)
    text = f"사업자등록증 (견본)\n\n등록번호  000-00-00000\n상호  {place.name}\n{place.address}"
    draw.text((90, 140), text, "#1a1a1a", ImageFont.truetype(FLYER_FONT_FILE, 40), spacing=36)
    file = BytesIO()
    image.save(file, "JPEG")
    file.seek(0)
    return file


def add_claim(context: SeedContext, place_id: uuid.UUID, age: timedelta) -> ClaimResponse:
    session, created_at = context.session, context.current_time - age
    document = draw_document(session.get_one(Place, place_id))
    url = upload_image(context, OWNER.id, document, MediaPurpose.CLAIM_DOCUMENT)
    request = ClaimRequest(place_id=place_id, document_url=url, note="대표자 본인이에요.")
    return submit_claim(session, OWNER.id, request, created_at)


def seed_owners(context: SeedContext) -> None:
    session, current_time = context.session, context.current_time
    moderator = create_moderator(session, MODERATOR_USERNAME, MODERATOR_PASSWORD, current_time)
    claim = add_claim(context, MARU_CAFE_ID, timedelta(days=30))
    decision_time = current_time - timedelta(days=29)
    approve_claim(DecisionContext(session, moderator.id, decision_time), claim.id)
    add_claim(context, RESTAURANT_ID, timedelta(hours=5))
    for age_days, view_count in enumerate(DAILY_VIEW_COUNTS):
        day = to_seoul_date(current_time) - timedelta(days=age_days)
        session.add(PlaceViewCount(place_id=MARU_CAFE_ID, day=day, view_count=view_count))


def seed_admin_queues(context: SeedContext) -> None:
    session, current_time = context.session, context.current_time
    for index, (reporter, place_id, proposal, note) in enumerate(ERROR_REPORTS):
        body = {"placeId": place_id, "proposal": proposal, "note": note}
        created_at = current_time - timedelta(hours=len(ERROR_REPORTS) - index)
        create_error_report(
            session, reporter.id, ErrorReportRequest.model_validate(body), created_at
        )
    session.get_one(Place, OVERNIGHT_RESTAURANT_ID).left_official_list_at = current_time
    for model in (Review, OneLiner):
        content_id = session.scalars(select(model.id).filter_by(place_id=MARU_CAFE_ID).limit(1))
        flag = FlagRequest(
            content_type=model.content_type,
            content_id=content_id.one(),
            reason=FlagReason.FALSE_INFORMATION,
        )
        create_flag(session, OWNER.id, flag, current_time)
