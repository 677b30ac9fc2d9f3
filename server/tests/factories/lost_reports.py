from tests.factories.places import SEONGSU

LAST_SEEN_AT = "2027-01-13T11:20:00+09:00"


def post_report(client, dog, **fields):
    defaults = {
        "dogId": str(dog.id),
        "lastSeen": SEONGSU.model_dump(),
        "lastSeenAt": LAST_SEEN_AT,
        "description": "파란 목줄을 했어요",
        "contact": "010-0000-1234",
    }
    return client.post("/lost-reports", json=defaults | fields)


def file_report(client, dog, **fields):
    """File a report in 성수동1가 and return its JSON. The regions must be loaded."""
    response = post_report(client, dog, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def post_sighting(client, report, **fields):
    defaults = {"location": SEONGSU.model_dump(), "seenAt": LAST_SEEN_AT, "note": "분수대 옆"}
    return client.post(f"/lost-reports/{report['id']}/sightings", json=defaults | fields)


def end_report(client, report, status="found"):
    return client.patch(f"/lost-reports/{report['id']}", json={"status": status})
