from concurrent.futures import ThreadPoolExecutor

import pytest

from sallang.admin.merging import lock_places, move_reviews
from tests.factories.contributions import build_review, get_detail, post_review
from tests.factories.places import create_place
from tests.support import wait_until_blocking


@pytest.mark.commits
def test_edit_that_waits_for_a_merge_counts_at_the_survivor(client, place, session):
    survivor = create_place(session)
    review_id = post_review(client, place, rating=5).json()["id"]
    lock_places(session, place.id, survivor.id)

    with ThreadPoolExecutor(1) as executor:
        edit = executor.submit(client.put, f"/reviews/{review_id}", json=build_review(rating=1))
        wait_until_blocking(session)
        move_reviews(session, place.id, survivor.id)
        session.commit()

    assert edit.result().status_code == 200
    assert get_detail(client, survivor)["rating"] == 1
