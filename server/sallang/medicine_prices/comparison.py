"""The price of one medicine and band at the pharmacies around a place."""

import uuid

from sqlalchemy import Integer, and_, bindparam, case, cast, func, select
from sqlalchemy.orm import Session, aliased

from sallang.medicine_prices.models import IS_PHARMACY_ON_MAP, MedicinePriceSummary, WeightBand
from sallang.medicine_prices.names import get_medicine_key
from sallang.medicine_prices.schemas import PharmacyPrice, PriceComparison
from sallang.places.enums import LocationPrecision
from sallang.places.models import Place

COMPARISON_RADIUS_METERS = 3000
MAX_PHARMACY_COUNT = 10
# Half the sides of a box that contains the radius anywhere in Korea.
BOX_LAT_DEGREES = 0.027
BOX_LON_DEGREES = 0.035

Origin = aliased(Place, name="origin")
DISTANCE = func.ST_Distance(Place.location, Origin.location, False)
ARE_LOCATIONS_EXACT = and_(
    Place.location_precision == LocationPrecision.EXACT,
    Origin.location_precision == LocationPrecision.EXACT,
)
# A box on `ix_places_pharmacies`, because a GiST index would fetch each pharmacy's wide row.
IS_NEARBY = and_(
    Place.lat.between(Origin.lat - BOX_LAT_DEGREES, Origin.lat + BOX_LAT_DEGREES),
    Place.lon.between(Origin.lon - BOX_LON_DEGREES, Origin.lon + BOX_LON_DEGREES),
    DISTANCE <= COMPARISON_RADIUS_METERS,
)
SELECT_NEARBY_PRICES = (
    select(
        Place.id.label("place_id"),
        Place.name.label("place_name"),
        case((ARE_LOCATIONS_EXACT, cast(DISTANCE, Integer))).label("distance_meters"),
        MedicinePriceSummary.median_unit_price,
        MedicinePriceSummary.price_count,
    )
    .select_from(Origin)
    .join(Place, IS_NEARBY)
    .join(MedicinePriceSummary, MedicinePriceSummary.place_id == Place.id)
    .where(
        Origin.id == bindparam("origin_id"),
        Place.id != Origin.id,
        IS_PHARMACY_ON_MAP,
        MedicinePriceSummary.medicine_key == bindparam("medicine_key"),
        MedicinePriceSummary.weight_band == bindparam("weight_band"),
    )
    .order_by(MedicinePriceSummary.median_unit_price, DISTANCE)
    .limit(MAX_PHARMACY_COUNT)
)


def compare_nearby_prices(
    session: Session, place_id: uuid.UUID, medicine: str, weight_band: WeightBand
) -> PriceComparison:
    parameters = {
        "origin_id": place_id,
        "medicine_key": get_medicine_key(medicine),
        "weight_band": weight_band,
    }
    rows = session.connection().execute(SELECT_NEARBY_PRICES, parameters)
    return PriceComparison(
        radius_meters=COMPARISON_RADIUS_METERS,
        items=[PharmacyPrice.model_validate(row._asdict()) for row in rows],
    )
