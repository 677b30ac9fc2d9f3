import re

import pytest
from markupsafe import escape

from sallang.admin.labels import LABELS
from sallang.admin.models import AuditAction
from sallang.admin.notifications import TITLES
from sallang.admin.queues import Queue
from sallang.admin.routes import pages
from sallang.imports.models import ImportKind, ImportRun, ImportStatus
from sallang.places.enums import PlaceStatus
from tests.factories import feed, lost_reports
from tests.factories.admin import flag_content
from tests.factories.contributions import post_error_report, post_one_liner, post_review
from tests.factories.dogs import create_dog
from tests.factories.owners import file_claim
from tests.factories.places import CREATION_TIME, build_daily_hours, create_place

MARKUP = '"><xmp>문</xmp>'
WEEK = {"mon": {"open": "09:00", "close": "18:00"}, "tue": None}
CLOSURE_RULES = [
    {"kind": "monthly", "weekday": "mon", "week": 2},
    {"kind": "monthly", "weekday": "tue", "week": -1},
    {"kind": "holiday", "holiday": "chuseok"},
]
PROPOSALS = [
    {"field": "name", "name": MARKUP},
    {"field": "category", "category": "park"},
    {"field": "address", "address": MARKUP},
    {"field": "location", "lat": 37.5445, "lon": 127.0375},
    {"field": "phone", "phone": None},
    {"field": "hours", "hours": WEEK, "holidayHours": "closed", "closureRules": CLOSURE_RULES},
    {"field": "pet_policy", "admissionPolicy": {"indoor": False}, "petPolicy": MARKUP},
    {"field": "parking", "parking": "paid"},
    {"field": "closed"},
    {"field": "no_dogs"},
]


@pytest.fixture
def author(sign_in):
    return sign_in(nickname=MARKUP)


@pytest.fixture
def queued_place(session, author):
    """A pending, delisted place, with markup in every text."""
    return create_place(
        session,
        **dict.fromkeys(["name", "address", "phone", "pet_policy"], MARKUP),
        left_official_list_at=CREATION_TIME,
        hours=build_daily_hours("11:00", "21:00"),
        status=PlaceStatus.PENDING,
        created_by=author.user.id,
    )


@pytest.fixture
def page_paths(session, moderator, author, client, other_client, queued_place):
    """Fill every page with markup, and return the paths."""
    twin = create_place(session, name=MARKUP, hours_text=MARKUP)
    for proposal in PROPOSALS:
        post_error_report(author, queued_place, proposal, note=MARKUP).raise_for_status()
    for reporter in (client, other_client):
        post_error_report(reporter, queued_place, {"field": "closed"})
    file_claim(author, queued_place, note=MARKUP)
    post = feed.create_post(author, feed.get_region_code(session), text=MARKUP)
    report = lost_reports.file_report(author, create_dog(session, author.user), description=MARKUP)
    contents = {
        "post": post,
        "comment": feed.create_comment(author, post, text=MARKUP),
        "review": post_review(author, queued_place, text=MARKUP).json(),
        "one_liner": post_one_liner(author, queued_place, MARKUP).json(),
        "lost_report": report,
        "sighting": lost_reports.post_sighting(author, report, note=MARKUP).json(),
    }
    for content_type, content in contents.items():
        flag_content(client, content_type, content)
    hidden_post = feed.create_post(author, feed.get_region_code(session), text=MARKUP)
    flag_content(client, "post", hidden_post)
    moderator.make_decision(f"content/post/{hidden_post['id']}/hide", reason=MARKUP)
    session.add(
        ImportRun(
            created_at=CREATION_TIME,
            kind=ImportKind.OFFICIAL_LIST,
            status=ImportStatus.FAILED,
            input_name=MARKUP,
            warnings=[MARKUP],
            error_message=MARKUP,
        )
    )
    session.commit()
    return [
        *("", "hidden-content", "imports", "audit-log"),
        *(f"queues/{queue}" for queue in Queue),
        *(f"places?query={MARKUP}", f"places/{queued_place.id}"),
        f"places/{queued_place.id}/merge/{twin.id}",
        *(f"users?query={MARKUP}", f"users/{author.user.id}"),
    ]


@pytest.mark.parametrize("language", ["ko", "en"])
def test_every_page_escapes_users_text(moderator, page_paths, language):
    moderator.headers["Accept-Language"] = language

    for path in page_paths:
        html = moderator.read_page(path)
        assert escape(MARKUP) in html, path
        assert "<xmp>" not in html, path


def test_the_escaping_test_covers_every_page(page_paths):
    page_routes = [route for route in pages.router.routes if route.name.startswith("show_")]
    paths = ["/" + path.partition("?")[0] for path in page_paths]

    for route in page_routes:
        assert any(route.path_regex.match(path) for path in paths), route.path


def test_no_page_loads_an_outside_asset(moderator, page_paths):
    html = "".join(moderator.read_page(path) for path in page_paths)

    assert not re.findall(r'<script|<link|url\((?!"?/\w)|src="(?!/\w)', html)


@pytest.mark.parametrize("queue", Queue)
def test_an_empty_queue_says_so(moderator, queue):
    assert "Nothing is waiting" in moderator.read_page(f"queues/{queue}")


def test_an_error_report_shows_both_values(moderator, client, place):
    post_error_report(client, place, {"field": "name", "name": "새 이름"})

    html = moderator.read_page("queues/error-reports")

    assert re.search(r"Current.*마루 카페.*Proposed.*새 이름", html, re.DOTALL)


def test_a_merge_warns_of_distant_places(moderator, session, place):
    survivor = create_place(session, lat=place.lat + 0.01, lon=place.lon)

    html = moderator.read_page(f"places/{place.id}/merge/{survivor.id}")

    assert re.search(r'role="alert".*1\.1 km apart', html)


def test_the_audit_log_names_the_moderator_and_the_reason(moderator, place):
    moderator.make_decision(f"places/{place.id}/close", reason="간판이 바뀌었어요")

    html = moderator.read_page("audit-log")

    assert re.search(r"<td>mina.*Place closed.*마루 카페.*간판이 바뀌었어요", html, re.DOTALL)


def test_an_unknown_address_gives_a_page(moderator):
    response = moderator.get("/admin/unknown")

    assert response.status_code == 404
    assert "does not exist" in response.text


@pytest.mark.parametrize("enumeration", LABELS)
def test_every_member_has_a_label(enumeration):
    assert set(LABELS[enumeration]) == set(enumeration)


def test_every_decision_that_notifies_has_a_title():
    assert set(AuditAction) - set(TITLES) == {AuditAction.DISMISS_FLAGS}
