"""One user who owns an object of every kind, and the means to lengthen every list."""

from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import PurePosixPath

from sallang.lost_reports.jobs import process_open_reports
from sallang.places.enums import Category, PlaceSource, PlaceStatus
from tests.conftest import INITIAL_TIME
from tests.factories import contributions, dogs, feed, lost_reports, owners, ranking
from tests.factories.accounts import UserClient, create_user
from tests.factories.media import upload_photo
from tests.factories.places import SEONGSU, create_place, create_regions

MORNING = INITIAL_TIME.replace(hour=8)


def get_id(response):
    return response.raise_for_status().json()["id"]


@dataclass
class Dataset:
    app: object
    session: object
    # What the examples' placeholders stand for, by name.
    values: dict[str, str] = field(default_factory=dict)

    def populate(self):
        create_regions(self.session)
        self.owner, self.carer, self.stranger = (self.sign_in() for _ in range(3))
        self.dog = dogs.create_dog(self.session, self.owner.user, [self.carer.user])
        self.pharmacy = create_place(self.session, name="마루 약국", category=Category.PHARMACY)
        self.medication = dogs.create_medication(self.session, self.dog)
        self.region_code = feed.get_region_code(self.session)
        self.post = feed.create_post(self.owner, self.region_code, category="trade", priceKrw=0)
        self.report = lost_reports.file_report(self.owner, self.dog)
        values = self._create_care_objects() | self._create_public_objects() | self._create_shop()
        ranking.create_ranking_event(self.session)
        ranking.post_visit(self.owner, self.pharmacy, self.dog)
        self.values = {name: str(value) for name, value in values.items()}
        self.extend_lists()

    def sign_in(self):
        user = create_user(self.session, home_area=SEONGSU)
        client = UserClient(self.app, self.session, self.app.state.context.settings, user)
        self.session.commit()
        return client

    def _create_care_objects(self):
        owner, session = self.owner, self.session
        invite = owner.post("/invites", json={"dogId": str(self.dog.id)}).json()
        photo_url = upload_photo(owner, "log_photo")
        entry = {"dogId": str(self.dog.id), "type": "photo", "at": MORNING.isoformat()}
        yesterday = MORNING - timedelta(days=1)
        return {
            "dog_id": self.dog.id,
            "second_dog_id": dogs.create_dog(session, owner.user, name="루비").id,
            "member_id": self.carer.user.id,
            "user_id": self.carer.user.id,
            "invite_id": invite["id"],
            "invite_code": invite["code"],
            "entry_id": get_id(owner.post("/log", json=entry | {"photoUrl": photo_url})),
            "private_file_name": PurePosixPath(photo_url).name,
            "medication_id": self.medication.id,
            "dose_id": dogs.create_dose(session, self.medication, owner.user, yesterday).id,
            "pin_id": get_id(owner.post("/walk-pins", json=SEONGSU.model_dump())),
            "recovery_code": owner.post("/me/recovery-code").json()["recoveryCode"],
        }

    def _create_public_objects(self):
        owner, session, pharmacy = self.owner, self.session, self.pharmacy
        photo_url = upload_photo(owner)
        pending_place = create_place(
            session, name="새싹", source=PlaceSource.REPORT, status=PlaceStatus.PENDING
        )
        return {
            "place_id": pharmacy.id,
            "pending_place_id": pending_place.id,
            "unreviewed_place_id": create_place(session, name="숲속 식당").id,
            "review_id": get_id(
                contributions.post_review(owner, create_place(session, name="숲속"))
            ),
            "one_liner_id": get_id(contributions.post_one_liner(owner, pharmacy)),
            "price_id": get_id(contributions.post_price(owner, pharmacy)),
            "region_code": self.region_code,
            "post_id": self.post["id"],
            "carer_post_id": feed.create_post(self.carer, self.region_code)["id"],
            "comment_id": feed.create_comment(owner, self.post)["id"],
            "report_id": self.report["id"],
            "sighting_id": get_id(lost_reports.post_sighting(self.carer, self.report)),
            "unattached_photo_url": photo_url,
            "file_name": PurePosixPath(photo_url).name,
        }

    def _create_shop(self):
        claim = owners.set_owner(self.session, self.pharmacy, self.owner.user)
        review_id = get_id(contributions.post_review(self.carer, self.pharmacy))
        self.owner.put(f"/reviews/{review_id}/reply", json={"text": "또 오세요"}).raise_for_status()
        return {
            "claim_id": claim.id,
            "shop_review_id": review_id,
            "document_url": upload_photo(self.owner, "claim_document"),
        }

    def extend_lists(self):
        """Add a row to each of the owner's lists, with a new author, dog or place where it can."""
        self._extend_care_lists()
        self._extend_public_lists()
        process_open_reports(self.app.state.context)

    def _extend_care_lists(self):
        owner, session = self.owner, self.session
        carer = self.sign_in()
        dog = dogs.create_dog(session, owner.user)
        dogs.add_member(session, self.dog, carer.user)
        dogs.create_visit(session, self.pharmacy, dog, owner.user, MORNING)
        dogs.create_log_entry(session, self.dog, carer.user, MORNING)
        dogs.create_dose(session, self.medication, carer.user, MORNING - timedelta(days=2))
        dogs.create_dose(session, dogs.create_medication(session, self.dog), carer.user, MORNING)
        owner.post("/invites", json={"dogId": str(self.dog.id)}).raise_for_status()
        owner.post("/walk-pins", json=SEONGSU.model_dump()).raise_for_status()

    def _extend_public_lists(self):
        owner, session = self.owner, self.session
        neighbor, newcomer = self.sign_in(), self.sign_in()
        newcomer.user.nickname = None
        pharmacy = create_place(
            session, name="마루 약국", category=Category.PHARMACY, created_by=owner.user.id
        )
        dog = dogs.create_dog(session, neighbor.user)
        dogs.create_visit(session, pharmacy, self.dog, owner.user, MORNING)
        ranking.post_visit(neighbor, pharmacy, dog)
        for response in [
            contributions.post_review(neighbor, self.pharmacy),
            contributions.post_review(owner, pharmacy),
            contributions.post_one_liner(neighbor, self.pharmacy),
            contributions.post_price(neighbor, self.pharmacy),
            contributions.post_price(neighbor, pharmacy),
            contributions.post_price(
                neighbor, pharmacy, medicine=f"Heart {neighbor.user.nickname}"
            ),
            feed.send_post(neighbor, self.region_code),
            feed.send_post(owner, self.region_code),
            feed.send_comment(neighbor, self.post),
            lost_reports.post_report(neighbor, dog),
            lost_reports.post_sighting(neighbor, self.report),
            ranking.post_nickname(newcomer, owner.user.referral_code, newcomer.user.id.hex[:12]),
            owners.post_claim(owner, pharmacy),
            owner.put(f"/me/saved-places/{pharmacy.id}"),
            owner.put(f"/me/blocks/{self.sign_in().user.id}"),
        ]:
            assert response.is_success, response.text
