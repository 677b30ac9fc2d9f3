import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.core.text import limit_text
from sallang.medicine_prices import service
from sallang.medicine_prices.comparison import compare_nearby_prices
from sallang.medicine_prices.models import WeightBand
from sallang.medicine_prices.names import suggest_medicine_names
from sallang.medicine_prices.schemas import (
    MAX_MEDICINE_NAME_LENGTH,
    MedicineName,
    MedicinePriceRequest,
    MedicinePriceResponse,
    MedicineSuggestions,
    PriceComparison,
)

MEDICINE_PRICE_LIMIT = RateLimit("medicine_price", 60, timedelta(hours=1))

WeightBandQuery = Annotated[WeightBand, Query(alias="weightBand")]

router = APIRouter(tags=["medicine prices"], route_class=BlockingRoute)


@router.post("/medicine-prices", status_code=HTTPStatus.CREATED)
def create_medicine_price(
    body: MedicinePriceRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> MedicinePriceResponse:
    """Record a price. It replaces the user's earlier one for that medicine, band and quantity."""
    consume_rate_limit(session, context.settings, MEDICINE_PRICE_LIMIT, str(user.id), current_time)
    return service.create_price(session, user.id, body, current_time)


@router.delete("/medicine-prices/{price_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_medicine_price(price_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_price(session, price_id, user.id)


@router.get("/places/{place_id}/medicine-prices")
def list_medicine_prices(
    place_id: uuid.UUID,
    medicine: MedicineName,
    weight_band: WeightBandQuery,
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
) -> Page[MedicinePriceResponse]:
    return service.list_prices(session, place_id, medicine, weight_band, user.id, page_request)


@router.get("/places/{place_id}/medicine-prices/nearby")
def compare_medicine_prices(
    place_id: uuid.UUID,
    medicine: MedicineName,
    weight_band: WeightBandQuery,
    _user: CurrentUser,
    session: DatabaseSession,
) -> PriceComparison:
    return compare_nearby_prices(session, place_id, medicine, weight_band)


@router.get("/medicines")
def suggest_medicines(
    query: Annotated[str, Query(alias="q"), limit_text(1, MAX_MEDICINE_NAME_LENGTH)],
    _user: CurrentUser,
    session: DatabaseSession,
) -> MedicineSuggestions:
    return MedicineSuggestions(items=suggest_medicine_names(session, query))
