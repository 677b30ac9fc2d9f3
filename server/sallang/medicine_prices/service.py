"""Individual prices, which are shown without their authors' names."""

import uuid
from datetime import datetime

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.orm import Session

from sallang.core.errors import FieldError, NotFoundError
from sallang.core.idempotency import insert_once, overwrite_row
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.medicine_prices.models import MedicinePrice, WeightBand
from sallang.medicine_prices.names import get_medicine_key, record_medicine_name
from sallang.medicine_prices.schemas import MedicinePriceRequest, MedicinePriceResponse
from sallang.medicine_prices.summaries import refresh_price_summaries
from sallang.places.enums import Category
from sallang.places.models import Place
from sallang.places.service import require_listed_place

IS_IN_GROUP = (
    MedicinePrice.place_id == bindparam("place_id"),
    MedicinePrice.medicine_key == bindparam("medicine_key"),
    MedicinePrice.weight_band == bindparam("weight_band"),
)
SELECT_PRICES = select(
    *MedicinePrice.__table__.columns,
    MedicinePrice.author_id.is_not_distinct_from(bindparam("viewer_id", type_=Uuid)).label(
        "is_author"
    ),
).where(*IS_IN_GROUP)
DELETE_REPLACED_PRICE = delete(MedicinePrice).where(
    *IS_IN_GROUP,
    MedicinePrice.author_id == bindparam("author_id"),
    MedicinePrice.quantity == bindparam("quantity"),
    MedicinePrice.id != bindparam("id"),
)


def list_prices(
    session: Session,
    place_id: uuid.UUID,
    medicine: str,
    weight_band: WeightBand,
    viewer_id: uuid.UUID,
    page_request: PageRequest,
) -> Page[MedicinePriceResponse]:
    rows = session.connection().execute(
        paginate_statement(SELECT_PRICES, page_request, MedicinePrice.created_at, MedicinePrice.id),
        {
            "place_id": place_id,
            "medicine_key": get_medicine_key(medicine),
            "weight_band": weight_band,
            "viewer_id": viewer_id,
        },
    )
    prices = [MedicinePriceResponse.model_validate(row._asdict()) for row in rows]
    return create_page(prices, page_request, lambda price: (price.created_at, price.id))


def create_price(
    session: Session, author_id: uuid.UUID, request: MedicinePriceRequest, current_time: datetime
) -> MedicinePriceResponse:
    """Record a price, which replaces the author's earlier one for the same pack."""
    place = require_listed_place(session, request.place_id, lock=True)
    if place.category is not Category.PHARMACY:
        message = f"placeId must be a pharmacy, but its category is {place.category}."
        raise FieldError("placeId", "not_a_pharmacy", message)
    values = dict(request) | {
        "author_id": author_id,
        "medicine_key": get_medicine_key(request.medicine),
        "created_at": current_time,
    }
    session.connection().execute(DELETE_REPLACED_PRICE, values)
    price, is_created = insert_once(session, MedicinePrice, values, owner_column="author_id")
    if not is_created:
        previous_key = price.medicine_key
        overwrite_row(session, price, values)
        refresh_price_summaries(session, price.place_id, previous_key)
    record_medicine_name(session, price.medicine)
    refresh_price_summaries(session, price.place_id, price.medicine_key)
    return MedicinePriceResponse.model_validate(vars(price) | {"is_author": True})


def delete_price(session: Session, price_id: uuid.UUID, author_id: uuid.UUID) -> None:
    price = session.get(MedicinePrice, price_id)
    if price is None or price.author_id != author_id:
        raise NotFoundError("not_found", f"You have no medicine price with the id {price_id}.")
    session.get_one(Place, price.place_id, with_for_update={"key_share": True})
    session.execute(delete(MedicinePrice).where(MedicinePrice.id == price_id))
    refresh_price_summaries(session, price.place_id, price.medicine_key)
