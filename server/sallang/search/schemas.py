from typing import Annotated

from fastapi import Query

from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.places.schemas import PlaceSummary

MAX_QUERY_LENGTH = 100

SearchText = Annotated[str, Query(alias="q"), limit_text(0, MAX_QUERY_LENGTH)]


class SearchResults(ApiModel):
    items: list[PlaceSummary]
