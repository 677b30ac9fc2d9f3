"""The stand-in for APNs and FCM."""

from collections.abc import Mapping

from sallang.core.schemas import ApiModel
from sallang.push.sender import InvalidPushTokenError, PushError, PushToken


class RecordedPush(ApiModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


class FakePushSender:
    def __init__(self) -> None:
        self.messages: list[RecordedPush] = []
        self.is_failing = False
        self.invalid_tokens: set[str] = set()

    def send(self, token: PushToken, title: str, body: str, data: Mapping[str, str]) -> None:
        if self.is_failing:
            raise PushError("The fake push sender is set to fail.")
        if token.value in self.invalid_tokens:
            raise InvalidPushTokenError("The fake push sender is set to reject this token.")
        self.messages.append(
            RecordedPush(token=token.value, title=title, body=body, data=dict(data))
        )
