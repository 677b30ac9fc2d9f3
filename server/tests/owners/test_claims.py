import uuid

from sqlalchemy import func, select

from sallang.owners import claims
from sallang.owners.models import OwnerClaim
from sallang.places.models import Place
from tests.factories.contributions import get_detail
from tests.factories.media import upload_photo
from tests.factories.owners import file_claim, list_shops, post_claim
from tests.factories.places import SEONGSU, create_place, create_regions
from tests.support import get_error, get_invalid_fields


def build_registration(client, **fields):
    document_url = upload_photo(client, "claim_document")
    body = {"name": "새 가게", "category": "cafe", "documentUrl": document_url}
    return body | SEONGSU.model_dump() | fields


def test_a_pending_claim_gives_no_badge(client, place):
    file_claim(client, place)

    [shop] = list_shops(client)
    assert shop["claim"]["status"] == "pending"
    assert not shop["place"]["isOwnerVerified"]


def test_a_retried_claim_is_stored_once(client, place):
    claim_id = str(uuid.uuid4())
    document_url = upload_photo(client, "claim_document")

    for _ in range(2):
        assert post_claim(client, place, id=claim_id, documentUrl=document_url).status_code == 201

    assert len(list_shops(client)) == 1


def test_a_retry_stores_what_was_edited_since(client, session, place):
    claim = file_claim(client, place)
    document_url = upload_photo(client, "claim_document")

    file_claim(client, place, id=claim["id"], documentUrl=document_url, note="고친 메모")

    stored_claim = session.scalars(select(OwnerClaim)).one()
    assert (stored_claim.document_url, stored_claim.note) == (document_url, "고친 메모")


def test_a_second_claim_is_refused_while_one_is_pending(client, place):
    file_claim(client, place)

    assert get_error(post_claim(client, place)) == (409, "claim_exists")


def test_a_public_photo_is_not_a_document(client, place):
    response = post_claim(client, place, documentUrl=upload_photo(client))

    assert get_invalid_fields(response) == ["documentUrl"]
    assert list_shops(client) == []


def test_claims_per_user_are_limited(client, session, place, monkeypatch):
    monkeypatch.setattr(claims, "MAX_CLAIM_COUNT", 1)
    file_claim(client, place)

    assert get_error(post_claim(client, create_place(session))) == (409, "too_many_claims")


def test_registering_a_shop_creates_a_pending_place_and_claim(client, session):
    create_regions(session)

    client.post("/shops", json=build_registration(client)).raise_for_status()

    [shop] = list_shops(client)
    assert (shop["place"]["source"], shop["place"]["status"]) == ("owner", "pending")
    assert shop["claim"]["status"] == "pending"


def test_a_retried_registration_is_stored_once(client, session):
    create_regions(session)
    body = build_registration(client, id=str(uuid.uuid4()))

    assert [client.post("/shops", json=body).status_code for _ in range(2)] == [201, 201]
    assert len(list_shops(client)) == 1


def test_a_registration_with_an_invalid_document_stores_no_place(client, session):
    create_regions(session)

    body = build_registration(client, documentUrl=upload_photo(client))

    assert get_invalid_fields(client.post("/shops", json=body)) == ["documentUrl"]
    assert session.scalar(select(func.count(Place.id))) == 0


def test_withdrawing_an_approved_claim_removes_the_badge(owner_client, place):
    [shop] = list_shops(owner_client)

    owner_client.delete(f"/owner-claims/{shop['claim']['id']}").raise_for_status()

    assert not get_detail(owner_client, place)["isOwnerVerified"]


def test_only_its_user_withdraws_a_claim(client, other_client, place):
    claim = file_claim(client, place)

    assert other_client.delete(f"/owner-claims/{claim['id']}").status_code == 404


def test_a_repeated_id_cannot_claim_another_place(client, session, place):
    claim = file_claim(client, place)

    assert get_error(post_claim(client, create_place(session), id=claim["id"])) == (409, "conflict")
