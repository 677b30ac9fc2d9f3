import pytest

from tests.factories.places import create_place

KOREA_BBOX = "124,33,132,39"


@pytest.mark.parametrize(
    "url",
    [
        "/places?bbox=127.03,37.54,127.04,37.55",
        f"/places?bbox={KOREA_BBOX}",
        f"/places?bbox={KOREA_BBOX}&openNow=true",
        "/places?bbox=0,0,1,1",
        f"/places/nearest?bbox={KOREA_BBOX}",
        "/search?q=마루",
        "/search?q=마로카페",
        "/search?q=카페",
        "/search?q=ㅁ",
        "/search?q=!",
    ],
)
def test_revoked_token_is_refused_whatever_the_result(client, session, url):
    create_place(session, name="마루 카페")
    client.get(url).raise_for_status()

    client.delete("/auth/session")

    assert client.get(url).status_code == 401
