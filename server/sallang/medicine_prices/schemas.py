import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.medicine_prices.models import WeightBand

MAX_MEDICINE_NAME_LENGTH = 40

MedicineName = Annotated[str, limit_text(1, MAX_MEDICINE_NAME_LENGTH)]


class MedicinePriceRequest(CreationRequest):
    place_id: uuid.UUID
    medicine: MedicineName
    weight_band: WeightBand
    quantity: Annotated[int, Field(ge=1, le=999)]
    price_krw: Annotated[int, Field(ge=100, le=2_000_000, description="For the whole quantity.")]
    prescription: bool


class MedicinePriceResponse(ApiModel):
    id: uuid.UUID
    medicine: str
    weight_band: WeightBand
    quantity: int
    price_krw: int
    prescription: bool
    is_author: bool
    created_at: datetime


class MedicinePriceGroup(ApiModel):
    """The prices of one medicine and weight band. Medians are rounded to whole won."""

    medicine: str
    weight_band: WeightBand
    median_price: int = Field(alias="median")
    price_count: int = Field(alias="n")
    median_unit_price: int
    prescription_count: int = Field(description="How many prices needed a prescription.")


class PharmacyPrice(ApiModel):
    place_id: uuid.UUID
    place_name: str
    distance_meters: int | None = Field(description="Null unless both locations are exact.")
    median_unit_price: int
    price_count: int


class PriceComparison(ApiModel):
    radius_meters: int
    items: list[PharmacyPrice] = Field(description="Other pharmacies, cheapest per unit first.")


class MedicineSuggestions(ApiModel):
    items: list[str]
