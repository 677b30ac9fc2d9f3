"""An account that has used every feature. `client` is its user, and `other_client` a carer."""

from dataclasses import dataclass
from datetime import date

import pytest

from sallang.admin.models import AuditAction, AuditEntry, Moderator
from sallang.core.geography import Coordinate
from sallang.dogs.models import Dog
from sallang.live_status.models import WidgetRefresh
from sallang.places.models import Place
from sallang.referrals.models import Referral
from tests.factories import contributions, feed, lost_reports
from tests.factories.dogs import create_dog, create_dose, create_medication, save_row
from tests.factories.media import upload_photo
from tests.factories.notifications import register_phone
from tests.factories.owners import file_claim, set_owner
from tests.factories.places import SEONGSU, create_place
from tests.factories.ranking import create_ranking_event, post_visit

# Values that occur nowhere else, so that a search of the database finds only this user's.
CONTACT = "010-7391-5526"
PERSONAL_POINT = Coordinate(lat=SEONGSU.lat + 0.000123, lon=SEONGSU.lon + 0.000321)


@dataclass
class UsedAccount:
    place: Place
    shop: Place
    shared_dog: Dog
    own_dog: Dog
    post: dict
    lost_report: dict
    private_urls: list[str]
    contact: str = CONTACT
    point: tuple[float, float] = (PERSONAL_POINT.lat, PERSONAL_POINT.lon)


def send_json(client, method, path, body=None):
    response = client.request(method, path, json=body)
    assert response.is_success, response.text
    return response


def create_settings_rows(session, client, blocked_client):
    send_json(client, "PATCH", "/me", {"homeArea": PERSONAL_POINT.model_dump()})
    send_json(client, "PUT", "/me/notification-settings/shop", {"isEnabled": False})
    send_json(client, "PUT", f"/me/blocks/{blocked_client.user.id}")
    send_json(blocked_client, "PUT", f"/me/blocks/{client.user.id}")
    register_phone(client)
    counts = {"poopCount": 0, "peeCount": 0, "mealCount": 0}
    status = {"dogId": None, "coordinate": PERSONAL_POINT.model_dump(), "shownValues": counts}
    send_json(client, "PUT", "/me/live-status", status | {"activity": None})
    refresh = {"day": date(2027, 1, 13), "record_count": 1, "pushed_at": client.user.created_at}
    save_row(session, WidgetRefresh(credential_id=client.credential.id, **refresh))


def create_place_rows(session, client, place):
    create_place(session, created_by=client.user.id)
    send_json(client, "PUT", f"/me/saved-places/{place.id}")
    send_json(client, "POST", f"/places/{place.id}/confirm")
    send_json(client, "POST", "/walk-pins", PERSONAL_POINT.model_dump())
    contributions.post_review(client, place).raise_for_status()
    contributions.post_one_liner(client, place).raise_for_status()
    contributions.post_price(client, create_place(session, category="pharmacy")).raise_for_status()
    contributions.post_error_report(client, place, {"field": "closed"}).raise_for_status()


def create_care_rows(session, client, dog, current_time):
    """Return the URL of the log photo."""
    photo_url = upload_photo(client, "log_photo")
    entry = {"dogId": str(dog.id), "type": "photo", "at": str(current_time), "photoUrl": photo_url}
    send_json(client, "POST", "/log", entry)
    dose_time = current_time.replace(hour=8, minute=0, second=0, microsecond=0)
    create_dose(session, create_medication(session, dog), client.user, dose_time)
    send_json(client, "POST", "/invites", {"dogId": str(dog.id)})
    return photo_url


def create_feed_rows(session, client, neighbor, region_code):
    """Join the neighbour's care team, report a sighting, and answer and flag their post."""
    dog = create_dog(session, neighbor.user)
    invite = send_json(neighbor, "POST", "/invites", {"dogId": str(dog.id)}).json()
    report = lost_reports.file_report(neighbor, dog)
    sighting = {"location": PERSONAL_POINT.model_dump(), "note": CONTACT}
    lost_reports.post_sighting(client, report, **sighting).raise_for_status()
    send_json(client, "POST", "/invites/accept", {"code": invite["code"]})
    post = feed.create_post(neighbor, region_code)
    feed.create_comment(client, post)
    flag = {"contentType": "post", "contentId": post["id"], "reason": "spam"}
    send_json(client, "POST", "/flags", flag)


def add_indirect_rows(session, user, referrer, referred_user):
    """Add the rows that other people's actions write about `user`."""
    created_at = user.created_at
    save_row(session, Referral(user_id=user.id, referrer_id=referrer.id, created_at=created_at))
    save_row(
        session, Referral(user_id=referred_user.id, referrer_id=user.id, created_at=created_at)
    )
    moderator = save_row(session, Moderator(username="moderator", created_at=created_at))
    decision = {"action": AuditAction.REINSTATE_USER, "target_id": user.id, "user_id": user.id}
    save_row(session, AuditEntry(moderator_id=moderator.id, created_at=created_at, **decision))


@pytest.fixture
def account(session, client, other_client, sign_in, clock):
    place, shop = create_place(session), create_place(session)
    region_code = feed.get_region_code(session)
    neighbor = sign_in()
    shared_dog = create_dog(session, client.user, carers=[other_client.user])
    own_dog = create_dog(session, client.user, name="루비")
    current_time = clock.get_current_time().astimezone(create_ranking_event(session).ends_at.tzinfo)

    create_settings_rows(session, client, sign_in())
    create_place_rows(session, client, place)
    create_feed_rows(session, client, neighbor, region_code)
    add_indirect_rows(session, client.user, neighbor.user, other_client.user)
    post_visit(client, place, shared_dog)
    post = feed.create_post(client, region_code)
    feed.create_comment(neighbor, post)
    set_owner(session, shop, client.user)
    document_url = upload_photo(client, "claim_document")
    file_claim(client, create_place(session), documentUrl=document_url, note=CONTACT)
    photo_urls = [
        create_care_rows(session, client, dog, current_time) for dog in (shared_dog, own_dog)
    ]
    lost_report = lost_reports.file_report(
        client, shared_dog, contact=CONTACT, lastSeen=PERSONAL_POINT.model_dump()
    )
    return UsedAccount(
        place, shop, shared_dog, own_dog, post, lost_report, [*photo_urls, document_url]
    )


@pytest.fixture
def deleted_account(account, client):
    assert client.delete("/me").status_code == 204
    return account
