"""Grouping and suggesting the names of medicines."""

import unicodedata

from sqlalchemy import Text, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.medicine_prices.models import Medicine, MedicinePriceSummary

MAX_SUGGESTION_COUNT = 8

MATCH_POSITION = func.strpos(Medicine.key, bindparam("query_key", type_=Text))
SELECT_SUGGESTIONS = (
    select(Medicine.name)
    .where(MATCH_POSITION > 0, exists().where(MedicinePriceSummary.medicine_key == Medicine.key))
    .order_by(MATCH_POSITION, func.length(Medicine.key), Medicine.key)
    .limit(MAX_SUGGESTION_COUNT)
)
# A name that is already known keeps its first spelling.
INSERT_MEDICINE = (
    insert(Medicine)
    .values(key=bindparam("medicine_key"), name=bindparam("medicine"))
    .on_conflict_do_nothing()
)


def get_medicine_key(name: str) -> str:
    """Drop case and spacing. Punctuation stays, since 2.5mg and 25mg are different medicines.

    Hangul is decomposed, so that a syllable that is still being typed matches.
    """
    return "".join(unicodedata.normalize("NFKD", name).casefold().split())


def suggest_medicine_names(session: Session, query: str) -> list[str]:
    """Return the names that contain `query` and have a price, earliest match first."""
    parameters = {"query_key": get_medicine_key(query)}
    return list(session.connection().scalars(SELECT_SUGGESTIONS, parameters))
