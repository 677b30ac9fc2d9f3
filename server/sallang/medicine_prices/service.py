"""Individual prices, which are shown without their authors' names."""

import uuid
from datetime import datetime

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.orm import Session

from sallang.core.errors import FieldError, NotFoundError
from sallang.core.idempotency import insert_once, overwrite_row
from sallang.core.models import get_column_values
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.medicine_prices.models import MedicinePrice, WeightBand
from sallang.medicine_prices.names import INSERT_MEDICINE, get_medicine_key
from sallang.medicine_prices.schemas import MedicinePriceRequest, MedicinePriceResponse
from sallang.medicine_prices.summaries import refresh_price_summaries
from sallang.places.content_lock import build_place_lock, execute_under_place_lock
from sallang.places.enums import Category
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
REPLACE_PRICE_AND_RECORD_NAME = DELETE_REPLACED_PRICE.add_cte(
    INSERT_MEDICINE.cte("inserted_medicine")
)
LOCKED_PLACE = build_place_lock(MedicinePrice.place_id)
DELETE_OWN_PRICE = (
    delete(MedicinePrice)
    .where(
        MedicinePrice.id == bindparam("content_id"),
        MedicinePrice.author_id == bindparam("author_id"),
        MedicinePrice.place_id == LOCKED_PLACE.c.id,
    )
    .returning(MedicinePrice.place_id, MedicinePrice.medicine_key)
)


def list_prices(
    session: Session,
    place_id: uuid.UUID,
    medicine: str,
    weight_band: WeightBand,
    viewer_id: uuid.UUID,
    page_request: PageRequest,
) -> Page[MedicinePriceResponse]:
    parameters = {
        "place_id": place_id,
        "medicine_key": get_medicine_key(medicine),
        "weight_band": weight_band,
        "viewer_id": viewer_id,
    }
    return read_page(session, SELECT_PRICES, parameters, page_request, MedicinePriceResponse)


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
    session.connection().execute(REPLACE_PRICE_AND_RECORD_NAME, values)
    price, is_created = insert_once(session, MedicinePrice, values, owner_column="author_id")
    if not is_created:
        previous_key = price.medicine_key
        overwrite_row(session, price, values)
        refresh_price_summaries(session, price.place_id, previous_key)
    refresh_price_summaries(session, price.place_id, price.medicine_key)
    return MedicinePriceResponse(**get_column_values(price), is_author=True)


def delete_price(session: Session, price_id: uuid.UUID, author_id: uuid.UUID) -> None:
    parameters = {"content_id": price_id, "author_id": author_id}
    price = execute_under_place_lock(session, DELETE_OWN_PRICE, parameters)
    if price is None:
        raise NotFoundError("not_found", f"You have no medicine price with the id {price_id}.")
    refresh_price_summaries(session, price.place_id, price.medicine_key)
