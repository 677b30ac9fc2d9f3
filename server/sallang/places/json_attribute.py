"""A typed view of a JSON column."""

from typing import Any, Generic, Self, TypeVar, overload

from pydantic import TypeAdapter

ValueT = TypeVar("ValueT")


class JsonAttribute(Generic[ValueT]):
    """Parses the attribute `<name>_json` on each read, and serialises to it on assignment.

    A read returns a copy, so only assignment changes the row. `default` applies to NULL.
    """

    def __init__(self, adapter: TypeAdapter[ValueT], default: Any = None) -> None:
        self.adapter = adapter
        self.default = default

    def __set_name__(self, owner: type, name: str) -> None:
        self.column_attribute = f"{name}_json"

    @overload
    def __get__(self, instance: None, owner: type) -> Self: ...
    @overload
    def __get__(self, instance: object, owner: type) -> ValueT: ...
    def __get__(self, instance: object | None, owner: type) -> Self | ValueT:
        if instance is None:
            return self
        stored_value = getattr(instance, self.column_attribute)
        return self.adapter.validate_python(self.default if stored_value is None else stored_value)

    def __set__(self, instance: object, value: ValueT) -> None:
        valid_value = self.adapter.validate_python(value)
        stored_value = self.adapter.dump_python(valid_value, mode="json")
        setattr(instance, self.column_attribute, stored_value)
