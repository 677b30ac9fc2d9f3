from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from sallang.core.schemas import ApiModel

MAX_PHOTO_COUNT = 5

FILE_NAME_PATTERN = r"[0-9a-f]{32}\.jpg"


def remove_duplicates(urls: list[str]) -> list[str]:
    return list(dict.fromkeys(urls))


PhotoUrl = Annotated[str, StringConstraints(pattern=rf"^/media/(private/)?{FILE_NAME_PATTERN}$")]
PhotoUrls = Annotated[
    list[PhotoUrl], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
]


class UploadResponse(ApiModel):
    url: str = Field(description="Relative to the API's address.")
