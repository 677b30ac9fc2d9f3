"""A request that succeeds, for each operation. `{name}` stands for a value of the `Dataset`."""

from dataclasses import dataclass, field

from tests.factories.contributions import build_review
from tests.factories.places import SEONGSU


@dataclass(frozen=True)
class Example:
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # The placeholder or value of a path parameter, where it is not the parameter's own name.
    path: dict = field(default_factory=dict)
    # The request names an object that a stranger may not read, or may not change.
    is_owner_only: bool = False
    sender: str = "owner"


def owner_only(**fields):
    return Example(is_owner_only=True, **fields)


NEW_ID = {"id": "00000000-0000-4000-8000-000000000001"}
PAGE = {"limit": 20, "cursor": f"9000000000000000_{'0' * 32}"}
OLDEST_FIRST_PAGE = {"limit": 20, "cursor": f"0_{'0' * 32}"}
POINT = SEONGSU.model_dump()
TIME = "2027-01-13T08:00:00+09:00"
DOG = {"dogId": "{dog_id}"}
PLACE = {"placeId": "{place_id}"}
PHOTOS = {"photoUrls": ["{unattached_photo_url}"]}
DEVICE_SECRET = {"deviceSecret": "a" * 64}
MAP_VIEW = {"bbox": "127.0,37.5,127.1,37.6", "category": "pharmacy", "openNow": False}
MEDICINE = {"medicine": "Heartgard", "weightBand": "10–20"}
DOG_FIELDS = {
    "name": "보리",
    "size": "small",
    "breed": "진돗개",
    "birthday": "2020-05-05",
    "weightKg": 7.5,
    "photoUrl": "{unattached_photo_url}",
}
MEDICATION = {
    "name": "심장약",
    "dose": "1알",
    "times": ["08:00"],
    "intervalUnit": "month",
    "intervalCount": 1,
    "startDate": "2027-01-13",
    "endDate": "2028-01-13",
}
PLACE_DESCRIPTION = {
    **POINT,
    **PHOTOS,
    "name": "새 카페",
    "category": "cafe",
    "address": "마루로 10",
    "phone": "02-000-0000",
    "petPolicy": "목줄",
    "admissionPolicy": {"indoor": True, "weightLimit": {"kg": 10.0, "isInclusive": True}},
    "hours": {"mon": {"open": "11:00", "close": "21:00"}},
    "closureRules": [{"kind": "monthly", "weekday": "mon", "week": 2}],
}
POST = {"category": "trade", "text": "하네스 드려요", "priceKrw": 1000, **PHOTOS}
LOST_TEXTS = {"landmark": "분수대", "description": "파란 목줄", "contact": "010-0000-1234"}
EVIDENCE = {"documentUrl": "{document_url}", "note": "사업자등록증"}
SHOP_REVIEW = {"review_id": "{shop_review_id}"}
LIVE_STATUS = {
    **DOG,
    "coordinate": POINT,
    "shownValues": {"poopCount": 1, "peeCount": 1, "mealCount": 1},
    "activity": {"token": "abc", "environment": "sandbox", "appearance": {"title": "코코"}},
}

ACCOUNT_EXAMPLES = {
    "GET /health": Example(),
    "GET /operator": Example(),
    "POST /auth/session": Example(body=DEVICE_SECRET),
    "DELETE /auth/session": Example(),
    "POST /auth/recovery": Example(body={"recoveryCode": "{recovery_code}", **DEVICE_SECRET}),
    "POST /me/recovery-code": Example(),
    "GET /me": Example(),
    "DELETE /me": Example(),
    "PATCH /me": Example(body={"homeArea": POINT, "language": "en"}),
    "POST /me/nickname": Example(body={"nickname": "보리아빠", "referralCode": ""}),
    "PUT /me/push-token": Example(body={"token": "abc", "platform": "ios"}),
    "GET /notifications": Example(PAGE),
    "GET /notifications/unread-count": Example(),
    "POST /notifications/read": Example(),
    "GET /me/notification-settings": Example(),
    "PUT /me/notification-settings/{group}": Example(
        path={"group": "comments"}, body={"isEnabled": False}
    ),
    "GET /me/blocks": Example(PAGE),
    "PUT /me/blocks/{user_id}": Example(),
    "DELETE /me/blocks/{user_id}": Example(),
    "POST /flags": Example(
        body={"contentType": "post", "contentId": "{carer_post_id}", "reason": "spam"}
    ),
    "POST /media": Example(),
    "GET /media/{file_name}": Example({"size": "thumbnail"}),
    "GET /media/private/{file_name}": owner_only(path={"file_name": "{private_file_name}"}),
}

PLACE_EXAMPLES = {
    "GET /places": Example(MAP_VIEW),
    "GET /places/nearest": Example({**MAP_VIEW, **POINT, "limit": 20}),
    "GET /places/{place_id}": Example(),
    "GET /search": Example({"q": "마루", **POINT}),
    "GET /regions": Example({"q": "성수"}),
    "GET /regions/reverse": Example(POINT),
    "GET /tiles": Example(),
    "GET /tiles/{z}/{x}/{y}": Example(path={"z": 6, "x": 54, "y": 24}),
    "GET /me/saved-places": Example(PAGE),
    "PUT /me/saved-places/{place_id}": Example(),
    "DELETE /me/saved-places/{place_id}": Example(),
    "POST /places": Example(body=NEW_ID | PLACE_DESCRIPTION),
    "GET /similar-places": Example({"name": "마루 약국", **POINT}),
    "POST /places/{place_id}/confirm": Example(path={"place_id": "{pending_place_id}"}),
    "POST /error-reports": Example(
        body={**NEW_ID, **PLACE, "proposal": {"field": "location", **POINT}, "note": "옮겼어요"}
    ),
    "GET /places/{place_id}/reviews": Example({"dogSize": "small", **PAGE}),
    "POST /reviews": Example(
        body=build_review(placeId="{unreviewed_place_id}", **NEW_ID, **PHOTOS)
    ),
    "GET /reviews/{review_id}": Example(),
    "PUT /reviews/{review_id}": owner_only(body=build_review(rating=1)),
    "DELETE /reviews/{review_id}": owner_only(),
    "GET /places/{place_id}/oneliners": Example(PAGE),
    "POST /oneliners": Example(body={**NEW_ID, **PLACE, "text": "좋아요"}),
    "DELETE /oneliners/{one_liner_id}": owner_only(),
    "POST /medicine-prices": Example(
        body=NEW_ID | PLACE | MEDICINE | {"quantity": 1, "priceKrw": 9000, "prescription": False}
    ),
    "DELETE /medicine-prices/{price_id}": owner_only(),
    "GET /places/{place_id}/medicine-prices": Example(MEDICINE | PAGE),
    "GET /places/{place_id}/medicine-prices/nearby": Example(MEDICINE),
    "GET /medicines": Example({"q": "heart"}),
    "GET /walk-pins": Example(PAGE),
    "POST /walk-pins": Example(body=NEW_ID | POINT),
    "DELETE /walk-pins/{pin_id}": owner_only(),
}

CARE_EXAMPLES = {
    "GET /dogs": Example(),
    "POST /dogs": Example(body=NEW_ID | DOG_FIELDS),
    "PUT /dogs/{dog_id}": owner_only(body=DOG_FIELDS | {"photoUrl": None}),
    "DELETE /dogs/{dog_id}": owner_only(),
    "GET /dogs/{dog_id}/members": owner_only(),
    "DELETE /dogs/{dog_id}/members/{member_id}": owner_only(),
    "PUT /dogs/{dog_id}/owner": owner_only(body={"userId": "{member_id}"}),
    "GET /invites": owner_only(query=DOG | PAGE),
    "POST /invites": owner_only(body=NEW_ID | DOG),
    "POST /invites/accept": Example(body={"code": "{invite_code}"}, sender="stranger"),
    "DELETE /invites/{invite_id}": owner_only(),
    "POST /visits": owner_only(body=PLACE | DOG),
    "GET /places/{place_id}/visits": Example(),
    "GET /log": owner_only(query={**DOG, "date": "2027-01-13", "cursor": PAGE["cursor"]}),
    "POST /log": owner_only(body={**NEW_ID, **DOG, "type": "note", "value": "산책", "at": TIME}),
    "PUT /log/{entry_id}": owner_only(body={"value": "산책", "at": TIME}),
    "DELETE /log/{entry_id}": owner_only(),
    "GET /medications": owner_only(query={**DOG, "date": "2027-01-13"}),
    "POST /medications": owner_only(body=NEW_ID | DOG | MEDICATION),
    "PUT /medications/{medication_id}": owner_only(body=MEDICATION),
    "DELETE /medications/{medication_id}": owner_only(),
    "GET /medications/{medication_id}/doses": owner_only(query=PAGE),
    "POST /doses": owner_only(
        body={**NEW_ID, "medicationId": "{medication_id}", "scheduledAt": TIME, "at": TIME}
    ),
    "DELETE /doses/{dose_id}": owner_only(),
    "GET /forecast": Example(POINT),
    "PUT /me/live-status": owner_only(body=LIVE_STATUS),
    "DELETE /me/live-status": Example(),
}

COMMUNITY_EXAMPLES = {
    "GET /posts": Example({"regionCode": "{region_code}", "scope": "nearby", **PAGE}),
    "POST /posts": Example(body={**NEW_ID, **POST, "regionCode": "{region_code}"}),
    "GET /me/posts": Example(PAGE),
    "GET /posts/{post_id}": Example(),
    "PUT /posts/{post_id}": owner_only(body=POST | {"photoUrls": []}),
    "DELETE /posts/{post_id}": owner_only(),
    "PUT /posts/{post_id}/sold-state": owner_only(body={"isSold": True}),
    "GET /posts/{post_id}/comments": Example(OLDEST_FIRST_PAGE),
    "POST /comments": Example(body={**NEW_ID, "postId": "{post_id}", "text": "고마워요"}),
    "PUT /comments/{comment_id}": owner_only(body={"text": "고쳤어요"}),
    "DELETE /comments/{comment_id}": owner_only(),
    "GET /lost-reports": Example(),
    "POST /lost-reports": owner_only(
        body=NEW_ID
        | LOST_TEXTS
        | {"dogId": "{second_dog_id}", "lastSeen": POINT, "lastSeenAt": TIME}
    ),
    "GET /lost-reports/{report_id}": Example(),
    "PATCH /lost-reports/{report_id}": owner_only(body={"status": "found"}),
    "PUT /lost-reports/{report_id}/texts": owner_only(body=LOST_TEXTS),
    "POST /lost-reports/{report_id}/sightings": Example(
        body={**NEW_ID, "location": POINT, "seenAt": TIME, "note": "분수대 옆"}
    ),
    "GET /lost-reports/{report_id}/sightings": owner_only(query=PAGE),
}

OWNER_EXAMPLES = {
    "POST /owner-claims": Example(body={**NEW_ID, **EVIDENCE, "placeId": "{unreviewed_place_id}"}),
    "DELETE /owner-claims/{claim_id}": owner_only(),
    "POST /shops": Example(body=NEW_ID | PLACE_DESCRIPTION | EVIDENCE),
    "GET /me/shops": Example(),
    "PUT /shops/{place_id}": owner_only(body=PLACE_DESCRIPTION | {"photoUrls": []}),
    "GET /shops/{place_id}/reviews": owner_only(query=PAGE),
    "GET /shops/{place_id}/report": owner_only(query={"endDate": "2027-01-13"}),
    "PUT /reviews/{review_id}/reply": owner_only(path=SHOP_REVIEW, body={"text": "감사합니다"}),
    "DELETE /reviews/{review_id}/reply": owner_only(path=SHOP_REVIEW),
    "POST /places/{place_id}/views": Example(sender="stranger"),
}

FOOTPRINT_EXAMPLES = {
    "GET /ranking": Example({"board": "footprints"}),
    "GET /me/referrals": Example(PAGE),
    "GET /photo-cards": Example(PAGE),
    "GET /photo-cards/{dog_id}/{place_id}": owner_only(),
    "GET /me/places": Example(PAGE),
    "GET /me/reviews": Example(PAGE),
}

EXAMPLES = {
    **ACCOUNT_EXAMPLES,
    **PLACE_EXAMPLES,
    **CARE_EXAMPLES,
    **COMMUNITY_EXAMPLES,
    **OWNER_EXAMPLES,
    **FOOTPRINT_EXAMPLES,
}
