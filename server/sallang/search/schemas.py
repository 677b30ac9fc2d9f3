from typing import Annotated

from fastapi import Query

from sallang.core.schemas import ApiModel
from sallang.places.schemas import PlaceSummary

# In code points. A syllable in NFD takes up to three.
MAX_QUERY_LENGTH = 200

SearchText = Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)]


class SearchResults(ApiModel):
    items: list[PlaceSummary]
