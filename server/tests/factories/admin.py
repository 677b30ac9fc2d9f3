from fastapi.testclient import TestClient

from sallang.admin.authentication import COOKIE_NAME, derive_csrf_token
from sallang.admin.models import Moderator
from sallang.admin.moderators import start_session
from tests.factories.places import CREATION_TIME


class ModeratorClient(TestClient):
    """An English browser with the session of a new moderator."""

    def __init__(self, app, session, username):
        context = app.state.context
        moderator = Moderator(username=username, created_at=CREATION_TIME)
        session.add(moderator)
        session.flush()
        token = start_session(session, moderator.id, context.services.clock.get_current_time())
        session.commit()
        self.csrf_token = derive_csrf_token(token, context.settings)
        super().__init__(
            app,
            client=("127.0.0.1", 50000),
            cookies={COOKIE_NAME: token},
            headers={"Accept-Language": "en"},
            follow_redirects=False,
        )

    def submit_form(self, path, **fields):
        defaults = {"csrf_token": self.csrf_token, "return_path": "/admin/", "reason": "규칙 위반"}
        return self.post(f"/admin/{path}", data=defaults | fields)

    def make_decision(self, path, **fields):
        response = self.submit_form(path, **fields)
        assert response.status_code == 303, response.text

    def read_page(self, path):
        return self.get(f"/admin/{path}").raise_for_status().text


def flag_content(client, content_type, content):
    body = {"contentType": content_type, "contentId": content["id"], "reason": "abuse"}
    client.post("/flags", json=body).raise_for_status()
