import uuid

from pydantic import Field

from sallang.core.schemas import ApiModel
from sallang.visits.titles import Title


class VisitCreation(ApiModel):
    place_id: uuid.UUID
    dog_id: uuid.UUID


class VisitResponse(VisitCreation):
    visit_count: int
    is_counted: bool = Field(description="False when the dog has already visited that day.")
    new_title: Title | None = Field(description="The title that this visit earned.")


class DogVisitSummary(ApiModel):
    dog_id: uuid.UUID
    visit_count: int
    has_visited_today: bool
