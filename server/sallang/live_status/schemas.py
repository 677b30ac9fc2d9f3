import json
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field, JsonValue

from sallang.core.geography import Coordinate
from sallang.core.schemas import ApiModel
from sallang.notifications.schemas import PushTokenValue
from sallang.push.sender import PushEnvironment
from sallang.weather.situations import WeatherCondition

# APNs accepts 4,096 bytes, and the values and the envelope need the rest.
MAX_APPEARANCE_BYTES = 3500

EntryCount = Annotated[int, Field(ge=0, le=1_000_000)]


def check_appearance_size(appearance: dict[str, JsonValue]) -> dict[str, JsonValue]:
    # A push carries the props as a string inside JSON, so they are encoded twice.
    if len(json.dumps(json.dumps(appearance, allow_nan=False))) > MAX_APPEARANCE_BYTES:
        raise ValueError(f"appearance exceeds {MAX_APPEARANCE_BYTES} bytes in a push payload")
    return appearance


class LiveWeather(ApiModel):
    condition: WeatherCondition
    temperature: int = Field(ge=-100, le=100)
    time: str = Field(pattern=r"^[0-9]{2}:[0-9]{2}$", description="HH:MM in Asia/Seoul.")
    is_observed: bool = Field(description="False for the hour's forecast.")


class LiveValues(ApiModel):
    """The part of the live status that changes without the app."""

    poop_count: EntryCount
    pee_count: EntryCount
    meal_count: EntryCount
    weather: LiveWeather | None = None


class LiveActivity(ApiModel):
    token: PushTokenValue
    environment: PushEnvironment
    appearance: Annotated[dict[str, JsonValue], AfterValidator(check_appearance_size)]


class LiveStatusRegistration(ApiModel):
    dog_id: uuid.UUID | None = Field(description="Null counts all of the user's dogs.")
    coordinate: Coordinate = Field(description="Only its 5 km forecast cell is stored.")
    shown_values: LiveValues
    activity: LiveActivity | None = Field(description="The iOS Live Activity. Null on Android.")
