import uuid
from typing import Annotated

from pydantic import StringConstraints

from sallang.accounts.models import Language
from sallang.core.geography import Coordinate
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.regions.schemas import RegionResponse

DeviceSecret = Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$", to_lower=True)]


class SessionRequest(ApiModel):
    device_secret: DeviceSecret


class SessionResponse(ApiModel):
    token: str


class RecoveryRequest(ApiModel):
    recovery_code: Annotated[str, limit_text(1, 100)]
    device_secret: DeviceSecret


class RecoveryCodeResponse(ApiModel):
    recovery_code: str


class RecoveryResponse(SessionResponse, RecoveryCodeResponse):
    """The new session, and the code that replaces the used one."""


class NicknameRequest(ApiModel):
    nickname: Annotated[str, limit_text(2, 12)]
    referral_code: Annotated[str, limit_text(0, 40)] | None = None


class ProfileUpdate(ApiModel):
    """An absent field is left unchanged. A null `homeArea` clears it."""

    home_area: Coordinate | None = None
    language: Language | None = None


class Profile(ApiModel):
    id: uuid.UUID
    nickname: str | None
    language: Language
    referral_code: str
    home_area: Coordinate | None
    home_region: RegionResponse | None
