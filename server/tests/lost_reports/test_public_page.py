import pytest
from sqlalchemy import update

from sallang.lost_reports.models import LostReport
from tests.factories.dogs import create_dog
from tests.factories.lost_reports import end_report, file_report

MARKUP = '"><script>alert(1)</script><b>{{ 7 * 7 }}</b>'
ESCAPED_MARKUP = "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;&lt;b&gt;{{ 7 * 7 }}&lt;/b&gt;"


def test_page_needs_no_account(anonymous_client, report):
    html = anonymous_client.get(report["pageUrl"]).text

    assert "파란 목줄을 했어요" in html
    assert 'href="tel:01000001234"' in html


def test_page_is_available_in_english(anonymous_client, report):
    html = anonymous_client.get(report["pageUrl"], params={"language": "en"}).text

    assert "Wed, Jan 13, 2027, around 11:20" in html


@pytest.mark.parametrize("url_field", ["pageUrl", "flyerUrl"])
def test_page_and_flyer_are_neither_cached_nor_indexed(anonymous_client, report, url_field):
    headers = anonymous_client.get(report[url_field]).headers

    assert (headers["cache-control"], headers["x-robots-tag"]) == ("no-store", "noindex")


def test_page_has_only_the_rounded_point(anonymous_client, report):
    assert ',37.544,127.037"' in anonymous_client.get(report["pageUrl"]).text


def test_markup_shows_as_text(anonymous_client, client, dog, session):
    marked_up_dog = create_dog(session, client.user, name="<script>", breed="<script>")
    report = file_report(
        client, marked_up_dog, description=MARKUP, contact=MARKUP, landmark="<script>"
    )

    html = anonymous_client.get(report["pageUrl"]).text

    assert html.count(ESCAPED_MARKUP) == 2
    assert "<script" not in html


@pytest.mark.parametrize(
    ("status", "expected_heading"), [("found", "강아지를 찾았어요"), ("closed", "종료된 신고예요")]
)
def test_ended_page_shows_the_outcome_without_the_contact(
    anonymous_client, client, report, status, expected_heading
):
    end_report(client, report, status)

    html = anonymous_client.get(report["pageUrl"]).text

    assert expected_heading in html
    assert "0000" not in html


@pytest.mark.parametrize("url_field", ["pageUrl", "flyerUrl"])
def test_hidden_report_is_not_public(anonymous_client, report, session, url_field):
    session.execute(update(LostReport).values(is_hidden=True))

    assert anonymous_client.get(report[url_field]).status_code == 404


@pytest.mark.parametrize("token", ["0" * 32, "%00"])
def test_unknown_address_gets_a_404_page(anonymous_client, token):
    response = anonymous_client.get(f"/lost/{token}")

    assert (response.status_code, "신고를 찾을 수 없어요" in response.text) == (404, True)


@pytest.mark.parametrize("weight", ["regular", "bold"])
def test_page_links_a_font_that_the_server_serves(anonymous_client, report, weight):
    font_path = f"/fonts/{weight}"

    assert f'url("{font_path}")' in anonymous_client.get(report["pageUrl"]).text
    assert anonymous_client.get(font_path).status_code == 200
