"""Layout-ready documents (contract, handover protocol, sale notices) and their signatures."""

import math
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from handschlag.content.contracts.keys import ContractRole, ContractStage
from handschlag.errors import InvalidValueError
from handschlag.lang.contracts import SIGNATURE_TOO_LONG, SIGNATURE_TOO_SHORT
from handschlag.schemas.base import Schema

MAX_SIGNATURE_POINT_COUNT = 10_000
# The diagonal of a stroke's bounding box, in the pad's points, below which it is a dot.
MIN_STROKE_EXTENT = 5
MAX_COORDINATE = 100_000

Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE, allow_inf_nan=False)]
Stroke = Annotated[list[tuple[Coordinate, Coordinate]], Field(min_length=1)]


def measure_extent(stroke: Stroke) -> float:
    x_values, y_values = zip(*stroke, strict=True)
    return math.hypot(max(x_values) - min(x_values), max(y_values) - min(y_values))


def validate_strokes(strokes: list[Stroke]) -> list[Stroke]:
    if sum(len(stroke) for stroke in strokes) > MAX_SIGNATURE_POINT_COUNT:
        raise InvalidValueError(SIGNATURE_TOO_LONG.format(point_count=MAX_SIGNATURE_POINT_COUNT))
    if all(measure_extent(stroke) < MIN_STROKE_EXTENT for stroke in strokes):
        raise InvalidValueError(SIGNATURE_TOO_SHORT)
    return strokes


class SignatureRequest(Schema):
    stage: ContractStage
    role: ContractRole
    content_hash: Annotated[str, StringConstraints(max_length=64)]
    strokes: Annotated[list[Stroke], AfterValidator(validate_strokes)]


class ContentBlock(Schema):
    """A `row` is a label and a short value, a `note` a label and multi-line text, and a
    `clause` a paragraph without a label. An empty `text` prints as a line to fill in by hand."""

    key: str
    kind: Literal["row", "note", "clause"]
    label: str | None
    text: str


class ContentParty(Schema):
    role: ContractRole
    heading: str
    name: str
    blocks: list[ContentBlock]


class ContentSection(Schema):
    key: str
    number: int
    heading: str
    blocks: list[ContentBlock]


class ContentBody(Schema):
    """The part that `contentHash` covers."""

    title: str
    subtitle: str
    reference: str
    solo_note: str | None
    parties: list[ContentParty]
    sections: list[ContentSection]


class ContentSignature(Schema):
    role: ContractRole
    label: str
    name: str
    strokes: list[Stroke] | None
    signed_at_text: str | None


class ContractContent(ContentBody):
    content_hash: str
    is_draft: bool
    version: int | None
    source_id: UUID | None
    document_title: str
    signatures: list[ContentSignature]
    summaries: dict[str, str]
    warnings: list[str]
