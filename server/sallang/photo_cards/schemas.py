import uuid
from datetime import datetime

from pydantic import Field

from sallang.core.schemas import ApiModel
from sallang.places.enums import Category
from sallang.visits.titles import Title


class NextTitle(ApiModel):
    title: Title
    required_visit_count: int


class PhotoCard(ApiModel):
    """One dog's visits to one place, whichever member of its care team recorded them."""

    id: uuid.UUID = Field(description="The id of the latest visit.")
    place_id: uuid.UUID
    place_name: str
    category: Category
    region_label: str
    dog_id: uuid.UUID
    dog_name: str
    dog_photo_url: str | None
    visit_count: int
    last_visited_at: datetime
    title: Title
    next_title: NextTitle | None
