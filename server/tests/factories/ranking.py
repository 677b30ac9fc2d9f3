from datetime import datetime

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.ranking.events import create_event

EVENT_START = datetime(2027, 1, 10, tzinfo=SEOUL_TIME_ZONE)
EVENT_END = datetime(2027, 1, 20, tzinfo=SEOUL_TIME_ZONE)


def create_ranking_event(session, starts_at=EVENT_START, ends_at=EVENT_END):
    event = create_event(session, starts_at, ends_at, starts_at)
    session.commit()
    return event


def get_ranking(client, board="footprints"):
    return client.get("/ranking", params={"board": board}).raise_for_status().json()


def list_leaders(client, board="footprints"):
    leaders = get_ranking(client, board)["leaders"]
    return [(leader["nickname"], leader["points"]) for leader in leaders]


def post_visit(client, place, dog):
    body = {"placeId": str(place.id), "dogId": str(dog.id)}
    return client.post("/visits", json=body).raise_for_status().json()


def post_nickname(client, referral_code, nickname="새친구"):
    return client.post("/me/nickname", json={"nickname": nickname, "referralCode": referral_code})
