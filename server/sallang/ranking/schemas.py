from datetime import datetime

from pydantic import Field

from sallang.core.schemas import ApiModel


class EventPeriod(ApiModel):
    starts_at: datetime
    ends_at: datetime


class Standing(ApiModel):
    rank: int
    points: int


class Leader(Standing):
    nickname: str | None = Field(description="Null for a suspended or deleted account.")


class Ranking(ApiModel):
    event: EventPeriod | None = Field(description="The running event, else the nearest in time.")
    leaders: list[Leader]
    own_standing: Standing | None = Field(description="Null until the user has a point.")
    daily_limit: int | None = Field(description="The most points that a user scores in a day.")
