from datetime import timedelta

import pytest
from sqlalchemy import select, text

from sallang.account_deletion.service import delete_account
from sallang.accounts.models import User
from sallang.dogs.models import Dog
from sallang.media.storage import get_file_path
from sallang.metadata import load_metadata
from tests.factories import contributions, feed
from tests.factories.dogs import CREATION_TIME, add_member, create_dog
from tests.factories.places import create_place
from tests.factories.ranking import list_leaders
from tests.support import run_concurrently


def find_tables_containing(session, value):
    def contains_value(table_name):
        query = f"SELECT count(*) FROM {table_name} AS item WHERE strpos(item::text, :value) > 0"
        return session.scalar(text(query), {"value": str(value)}) > 0

    return [name for name in load_metadata().tables if contains_value(name)]


def list_roles(client):
    return [(dog["name"], dog["role"]) for dog in client.get("/dogs").json()["items"]]


def test_token_gives_401(client, deleted_account):
    assert client.get("/me").status_code == 401


def test_private_media_gives_404(client, other_client, account):
    log_photo_url = account.private_urls[0]
    assert other_client.get(log_photo_url).status_code == 200

    client.delete("/me")

    assert {other_client.get(url).status_code for url in account.private_urls} == {404}


@pytest.mark.parametrize("detail", ["nickname", "contact", "latitude", "longitude", "home area"])
def test_no_table_holds_a_personal_detail(session, client, account, detail):
    session.refresh(client.user)
    value = {
        "nickname": client.user.nickname,
        "contact": account.contact,
        "latitude": account.point[0],
        "longitude": account.point[1],
        "home area": f"{client.user.home_lat},{client.user.home_lon}",
    }[detail]
    assert find_tables_containing(session, value) != []

    client.delete("/me")

    assert find_tables_containing(session, value) == []


def test_only_the_audit_log_holds_the_user_id(session, client, deleted_account):
    assert find_tables_containing(session, client.user.id) == ["audit_entries"]


def test_no_file_remains(client, account, settings):
    assert get_file_path(settings.media_directory, account.private_urls[0]).is_file()

    client.delete("/me")

    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


def test_flyer_with_the_contact_gives_404(anonymous_client, deleted_account):
    assert anonymous_client.get(deleted_account.lost_report["flyerUrl"]).status_code == 404


def test_review_stays_without_its_author(other_client, deleted_account):
    (review,) = other_client.get(f"/places/{deleted_account.place.id}/reviews").json()["items"]

    assert (review["authorId"], review["authorNickname"]) == (None, None)


def test_post_stays_without_its_author(other_client, deleted_account):
    post = other_client.get(f"/posts/{deleted_account.post['id']}").json()

    assert (post["authorId"], post["authorNickname"]) == (None, None)


def test_carer_owns_the_shared_dog(other_client, deleted_account):
    assert list_roles(other_client) == [("코코", "owner")]


def test_carer_keeps_the_dose_history(other_client, deleted_account):
    (medication,) = other_client.get("/medications").json()["items"]

    doses = [dose for slot in medication["slots"] for dose in slot["doses"]]
    assert [dose["giverNickname"] for dose in doses] == [None]


def test_log_entry_stays_without_its_author_and_photo(other_client, deleted_account):
    (entry,) = other_client.get("/log", params={"date": "2027-01-13"}).json()["items"]

    assert (entry["authorNickname"], entry["photoUrl"]) == (None, None)


def test_dog_without_another_member_is_deleted(session, deleted_account):
    assert deleted_account.own_dog.id not in session.scalars(select(Dog.id)).all()


def test_shop_loses_its_verified_owner(other_client, deleted_account):
    assert not contributions.get_detail(other_client, deleted_account.shop)["isOwnerVerified"]


def test_user_leaves_the_ranking(other_client, deleted_account):
    assert list_leaders(other_client) == []


def test_lost_dog_notifications_are_withdrawn(other_client, deleted_account):
    assert other_client.get("/notifications/unread-count").json() == {"unreadCount": 0}


def test_longest_standing_carer_becomes_the_owner(session, client, other_client, sign_in):
    dog = create_dog(session, client.user)
    add_member(session, dog, sign_in().user, joined_at=CREATION_TIME + timedelta(days=2))
    add_member(session, dog, other_client.user, joined_at=CREATION_TIME + timedelta(days=1))

    client.delete("/me")

    assert list_roles(other_client) == [("코코", "owner")]


def test_suspended_users_post_does_not_reappear(session, client, other_client):
    region_code = feed.get_region_code(session)
    feed.create_post(client, region_code)
    client.user.suspended_at = CREATION_TIME
    session.commit()

    client.delete("/me").raise_for_status()

    assert feed.list_post_ids(other_client, regionCode=region_code) == []


def test_review_still_counts_in_the_rating(session, client, other_client):
    place = create_place(session)
    contributions.post_review(client, place, rating=4)

    client.delete("/me")

    assert contributions.get_detail(other_client, place)["rating"] == 4


@pytest.mark.commits
def test_concurrent_deletion_of_a_whole_team_deletes_the_dog(session, client, other_client):
    create_dog(session, client.user, carers=[other_client.user])

    run_concurrently([lambda: client.delete("/me"), lambda: other_client.delete("/me")])

    assert session.scalars(select(Dog.id)).all() == []


@pytest.mark.commits
def test_deletion_does_not_wait_for_a_lock_on_the_next_owner(
    session, context, client, other_client
):
    create_dog(session, client.user, carers=[other_client.user])
    session.execute(select(User.id).filter_by(id=other_client.user.id).with_for_update())

    with context.database.begin_transaction() as deletion_session:
        deletion_session.execute(text("SET LOCAL lock_timeout = '5s'"))
        delete_account(deletion_session, client.user.id, context.services.clock.get_current_time())

    assert list_roles(other_client) == [("코코", "owner")]
