def build_review(**fields):
    return {
        "rating": 5,
        "dogSize": "small",
        "space": "indoor",
        "leashRequired": True,
        "text": "물그릇을 먼저 챙겨 주셨어요.",
    } | fields


def post_review(client, place, **fields):
    return client.post("/reviews", json=build_review(placeId=str(place.id), **fields))


def post_one_liner(client, place, text="창가 자리가 좋아요", **fields):
    return client.post("/oneliners", json={"placeId": str(place.id), "text": text, **fields})


def post_price(client, place, **fields):
    price = {
        "placeId": str(place.id),
        "medicine": "Heartgard",
        "weightBand": "10–20",
        "quantity": 1,
        "priceKrw": 15_000,
        "prescription": False,
    }
    return client.post("/medicine-prices", json=price | fields)


def post_error_report(client, place, proposal, **fields):
    body = {"placeId": str(place.id), "proposal": proposal, **fields}
    return client.post("/error-reports", json=body)


def get_detail(client, place):
    return client.get(f"/places/{place.id}").json()
