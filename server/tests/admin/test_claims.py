import pytest

from sallang.places.enums import PlaceStatus
from tests.factories.contributions import get_detail, post_error_report, post_review
from tests.factories.media import upload_photo
from tests.factories.notifications import get_inbox
from tests.factories.owners import file_claim, list_shops, put_shop, set_owner
from tests.factories.places import create_place


@pytest.fixture
def document_url(client):
    return upload_photo(client, "claim_document")


@pytest.fixture
def claim(client, place, document_url):
    return file_claim(client, place, documentUrl=document_url)


def list_badges(client, place):
    """Return `isOwnerVerified` from the map, the list, the search and the detail."""
    area = {"bbox": "127,37.5,127.1,37.6"}
    point = {"lat": place.lat, "lon": place.lon}
    places = [
        *client.get("/places", params=area).json()["places"],
        *client.get("/places/nearest", params=area | point).json()["items"],
        *client.get("/search", params={"q": place.name}).json()["items"],
        get_detail(client, place),
    ]
    return [item["isOwnerVerified"] for item in places]


def test_the_badge_shows_only_while_the_claim_is_approved(moderator, client, place, claim):
    assert list_badges(client, place) == [False] * 4
    moderator.make_decision(f"claims/{claim['id']}/approve")
    assert list_badges(client, place) == [True] * 4
    moderator.make_decision(f"claims/{claim['id']}/revoke")
    assert list_badges(client, place) == [False] * 4


def test_a_rejection_gives_its_reason(moderator, client, claim):
    moderator.make_decision(f"claims/{claim['id']}/reject", reason="서류가 흐려요")

    assert list_shops(client)[0]["claim"]["reason"] == "서류가 흐려요"
    assert get_inbox(client)[0]["body"] == "마루 카페 · 서류가 흐려요"


def test_a_rejection_needs_a_reason(moderator, client, claim):
    response = moderator.submit_form(f"claims/{claim['id']}/reject", reason="  ")

    assert "Give a reason of 1 to 300 characters" in response.text
    assert list_shops(client)[0]["claim"]["status"] == "pending"


def test_a_rejected_claim_can_be_resubmitted(moderator, client, place, claim):
    moderator.make_decision(f"claims/{claim['id']}/reject")

    file_claim(client, place)

    [shop] = list_shops(client)
    assert (shop["claim"]["status"], shop["claim"]["reason"]) == ("pending", None)


def test_only_a_moderator_fetches_the_document(
    moderator, client, other_client, anonymous_client, claim, document_url
):
    admin_url = f"/admin/claims/{claim['id']}/document"
    urls = [admin_url, document_url, document_url.replace("private/", "")]

    assert moderator.get(admin_url).headers["content-type"] == "image/jpeg"
    for requester in (client, other_client, anonymous_client):
        assert not any(requester.get(url, follow_redirects=False).is_success for url in urls)


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_the_decision_deletes_the_document(
    moderator, client, place, document_url, settings, decision
):
    body = {"placeId": str(place.id), "documentUrl": document_url}
    claim = client.post("/owner-claims", json=body).json()

    moderator.make_decision(f"claims/{claim['id']}/{decision}")

    assert moderator.get(f"/admin/claims/{claim['id']}/document").status_code == 404
    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_rejecting_a_place_rejects_its_claim(moderator, client, session):
    place = create_place(session, status=PlaceStatus.PENDING)
    file_claim(client, place)

    moderator.make_decision(f"places/{place.id}/reject", reason="가정집이에요")

    [shop] = list_shops(client)
    assert (shop["claim"]["status"], shop["claim"]["reason"]) == ("rejected", "가정집이에요")


def test_approval_activates_a_pending_place(moderator, client, session):
    place = create_place(session, status=PlaceStatus.PENDING)

    moderator.make_decision(f"claims/{file_claim(client, place)['id']}/approve")

    assert get_detail(client, place)["status"] == "active"


def test_approval_takes_the_owners_review_out_of_the_rating(moderator, client, place, claim):
    post_review(client, place)

    moderator.make_decision(f"claims/{claim['id']}/approve")

    assert get_detail(client, place)["reviewCount"] == 0


def test_a_place_cannot_get_a_second_owner(moderator, other_client, session, place, claim):
    set_owner(session, place, other_client.user)

    assert moderator.submit_form(f"claims/{claim['id']}/approve").status_code == 409


def test_an_owners_field_is_protected_until_revocation(
    moderator, client, other_client, session, place
):
    claim = set_owner(session, place, client.user)
    put_shop(client, place, parking="free")
    report = post_error_report(other_client, place, {"field": "parking", "parking": "none"}).json()
    assert moderator.submit_form(f"error-reports/{report['id']}/accept").status_code == 409

    moderator.make_decision(f"claims/{claim.id}/revoke")
    moderator.make_decision(f"error-reports/{report['id']}/accept")

    assert get_detail(client, place)["parking"] == "none"
