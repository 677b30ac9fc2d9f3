from sallang.regions.service import find_region
from tests.factories.places import SEONGSU, create_regions


def get_region_code(session, coordinate=SEONGSU):
    create_regions(session)
    session.commit()
    return find_region(session, coordinate).code


def send_post(client, region_code, **fields):
    body = {"category": "news", "regionCode": region_code, "text": "산책로가 공사 중이에요"}
    return client.post("/posts", json=body | fields)


def create_post(client, region_code, **fields):
    return send_post(client, region_code, **fields).raise_for_status().json()


def send_comment(client, post, **fields):
    return client.post("/comments", json={"postId": post["id"], "text": "고마워요"} | fields)


def create_comment(client, post, **fields):
    return send_comment(client, post, **fields).raise_for_status().json()


def list_post_ids(client, **parameters):
    response = client.get("/posts", params=parameters).raise_for_status()
    return [post["id"] for post in response.json()["items"]]


def list_comments(client, post):
    return client.get(f"/posts/{post['id']}/comments").raise_for_status().json()["items"]
