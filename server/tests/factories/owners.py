from sallang.owners.models import ClaimStatus, OwnerClaim
from tests.factories.media import upload_photo
from tests.factories.places import CREATION_TIME


def post_claim(client, place, **fields):
    body = {"placeId": str(place.id), "documentUrl": upload_photo(client, "claim_document")}
    return client.post("/owner-claims", json=body | fields)


def file_claim(client, place, **fields):
    return post_claim(client, place, **fields).raise_for_status().json()


def set_owner(session, place, user):
    """Store and commit an approved claim, and return it."""
    claim = OwnerClaim(
        place_id=place.id, user_id=user.id, status=ClaimStatus.APPROVED, created_at=CREATION_TIME
    )
    session.add(claim)
    place.verified_owner_id = user.id
    session.commit()
    return claim


def list_shops(client):
    return client.get("/me/shops").raise_for_status().json()["items"]


def put_shop(client, place, **fields):
    """Send the place's current description with `fields` changed, as the edit form does."""
    description = client.get(f"/places/{place.id}").json()
    return client.put(f"/shops/{place.id}", json=description | fields)
