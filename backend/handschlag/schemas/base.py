from typing import Annotated, Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_SINGLE_LINE_LENGTH = 200
MAX_MULTI_LINE_LENGTH = 10_000

# PostgreSQL cannot store NUL in text or JSONB.
NO_NUL_PATTERN = r"^[^\x00]*$"

SingleLineText = Annotated[
    str, StringConstraints(max_length=MAX_SINGLE_LINE_LENGTH, pattern=NO_NUL_PATTERN)
]
MultiLineText = Annotated[
    str, StringConstraints(max_length=MAX_MULTI_LINE_LENGTH, pattern=NO_NUL_PATTERN)
]

RequiredText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_SINGLE_LINE_LENGTH,
        pattern=NO_NUL_PATTERN,
    ),
]

# The default of a PATCH field that may be absent but not null. Pydantic does not validate a
# default, and `model_dump(exclude_unset=True)` drops it.
OMITTED: Any = None

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    error_code: str
    message: str
    field_errors: dict[str, str] | None = None
