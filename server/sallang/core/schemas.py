"""The base class and the shared field types of request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ListItemModel(ApiModel):
    """For an item of long responses. It keeps an enum as its value, which serialises faster."""

    model_config = ConfigDict(use_enum_values=True)


# Bounded, so that date arithmetic and time zone conversion cannot overflow.
RequestDate = Annotated[date, Field(ge=date(1990, 1, 1), lt=date(2100, 1, 1))]
RequestTime = Annotated[
    AwareDatetime, Field(ge=datetime(1990, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]
