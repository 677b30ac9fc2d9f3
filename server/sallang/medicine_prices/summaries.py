"""The stored medians, which keep the place detail independent of the number of prices."""

import uuid
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Numeric,
    ScalarSelect,
    SQLColumnExpression,
    bindparam,
    cast,
    delete,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import Session

from sallang.medicine_prices.models import MedicinePrice, MedicinePriceSummary

MAX_GROUP_COUNT = 100


def select_median(value: Any) -> ColumnElement[Any]:
    return func.round(cast(func.percentile_cont(0.5).within_group(value), Numeric))


GROUP_COLUMNS = (MedicinePrice.place_id, MedicinePrice.medicine_key, MedicinePrice.weight_band)
SUMMARY_VALUES = {
    **{column.key: column.expression for column in GROUP_COLUMNS},
    "medicine": func.array_agg(
        aggregate_order_by(MedicinePrice.medicine, MedicinePrice.created_at)
    )[1],
    "median_price": select_median(MedicinePrice.price_krw),
    "median_unit_price": select_median(
        cast(MedicinePrice.price_krw, Double) / MedicinePrice.quantity
    ),
    "price_count": func.count(),
    "prescription_count": func.count().filter(MedicinePrice.prescription),
}
SELECT_SUMMARIES = select(*SUMMARY_VALUES.values()).group_by(*GROUP_COLUMNS)

INSERT_SUMMARIES = insert(MedicinePriceSummary).from_select(
    list(SUMMARY_VALUES),
    SELECT_SUMMARIES.where(
        MedicinePrice.place_id == bindparam("pharmacy_id"),
        MedicinePrice.medicine_key == bindparam("key"),
    ),
)
UPSERTED_BANDS = (
    INSERT_SUMMARIES.on_conflict_do_update(
        index_elements=[column.key for column in GROUP_COLUMNS],
        set_={name: INSERT_SUMMARIES.excluded[name] for name in SUMMARY_VALUES},
    )
    .returning(MedicinePriceSummary.weight_band)
    .cte("upserted_bands")
)
# One statement writes the bands that have prices and deletes the others.
REFRESH_SUMMARIES = delete(MedicinePriceSummary).where(
    MedicinePriceSummary.place_id == bindparam("pharmacy_id"),
    MedicinePriceSummary.medicine_key == bindparam("key"),
    MedicinePriceSummary.weight_band.not_in(select(UPSERTED_BANDS.c.weight_band)),
)


def refresh_price_summaries(session: Session, place_id: uuid.UUID, medicine_key: str) -> None:
    """Recompute every band of one medicine. The caller holds the row lock of the place."""
    session.connection().execute(REFRESH_SUMMARIES, {"pharmacy_id": place_id, "key": medicine_key})


def select_price_groups(place_id: SQLColumnExpression[uuid.UUID]) -> ScalarSelect[Any]:
    """Return a subquery for the JSON array of `MedicinePriceGroup`, most prices first."""
    groups = (
        select(MedicinePriceSummary)
        .where(MedicinePriceSummary.place_id == place_id)
        .order_by(
            MedicinePriceSummary.price_count.desc(),
            MedicinePriceSummary.medicine_key,
            MedicinePriceSummary.weight_band,
        )
        .limit(MAX_GROUP_COUNT)
        .correlate_except(MedicinePriceSummary)
        .subquery()
    )
    rows = func.json_agg(groups.table_valued())
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()
