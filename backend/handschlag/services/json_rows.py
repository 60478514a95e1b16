"""Has PostgreSQL render the JSON of long lists, from the fields of their response schemas.

Building and serializing thousands of Python objects would hold up every live edit of the process.
"""

import json
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Text,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.models.base import Base, Record
from handschlag.schemas.base import Schema
from handschlag.services.pagination import PageRequest, RecordT, apply_page, split_page

# Pydantic's format. PostgreSQL's own depends on the connection's time zone.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def select_fields(
    schema: type[Schema], model: type[Base], **expressions: ColumnElement[Any]
) -> Select[Any]:
    """Select each field of `schema` under its JSON name, from `expressions` or from `model`."""
    columns: list[ColumnElement[Any]] = []
    for name, field in schema.model_fields.items():
        column = expressions[name] if name in expressions else getattr(model, name)
        if isinstance(column.type, DateTime):
            column = func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
        columns.append(column.label(field.alias))
    return select(*columns)


def render_object(fields: Select[Any], model: type[Record]) -> ColumnElement[str]:
    """Return `fields` as JSON text, for the enclosing query's row of `model`."""
    row = fields.correlate(model).subquery()
    return select(func.row_to_json(row.table_valued()).cast(Text)).scalar_subquery()


def render_array(children: Select[Any], parent_model: type[Record]) -> ColumnElement[Any]:
    """Return `children` as a JSON array, for the enclosing query's row of `parent_model`."""
    rows = children.correlate(parent_model).subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))
    return select(array).scalar_subquery()


async def fetch_json_page(
    session: AsyncSession,
    scope: Select[RecordT],
    model: type[RecordT],
    json_object: ColumnElement[str],
    page: PageRequest,
) -> str:
    """Return the JSON of a `Page` that holds `json_object` for each record of `scope`."""
    statement = scope.with_only_columns(model.created_at, model.id, json_object)
    result = await session.execute(apply_page(statement, model, page))
    rows, next_cursor = split_page(result.all(), page)
    items = ",".join(item for _, _, item in rows)
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'
