"""Serializes long lists straight from database rows, with the fields of their response schemas.

For thousands of records, ORM and Pydantic objects would cost several times as much as the query.
"""

from typing import Any

import orjson
from sqlalchemy import (
    ColumnElement,
    Dialect,
    Label,
    Select,
    Text,
    TypeDecorator,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.models.base import Base, Record
from handschlag.schemas.base import Schema
from handschlag.services.pagination import PageRequest, RecordT, apply_page, encode_cursor

JsonRow = dict[str, Any]


class JsonArray(TypeDecorator[orjson.Fragment]):
    """An array as JSON text, which `dump_json` embeds without parsing it. NULL is empty."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> orjson.Fragment:
        return orjson.Fragment(value or "[]")


def list_columns(
    schema: type[Schema], model: type[Base], **expressions: ColumnElement[Any]
) -> list[Label[Any]]:
    """Return each field of `schema` under its JSON name, from `expressions` or from `model`."""
    return [
        (expressions[name] if name in expressions else getattr(model, name)).label(field.alias)
        for name, field in schema.model_fields.items()
    ]


def render_array(children: Select[Any], parent_model: type[Record]) -> ColumnElement[Any]:
    """Return `children` as a JSON array, for the enclosing query's row of `parent_model`."""
    rows = children.correlate(parent_model).subquery()
    return select(func.json_agg(rows.table_valued()).cast(JsonArray)).scalar_subquery()


def dump_json(content: object) -> bytes:
    """Use Pydantic's timestamp format. `default` serves asyncpg's own UUID class."""
    return orjson.dumps(content, default=str, option=orjson.OPT_UTC_Z)


async def fetch_json_rows(
    session: AsyncSession, scope: Select[RecordT], columns: list[Label[Any]]
) -> list[JsonRow]:
    # The connection returns rows without the ORM's loading step, and without its automatic flush.
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(scope.with_only_columns(*columns))
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_json_page(
    session: AsyncSession,
    scope: Select[RecordT],
    model: type[RecordT],
    columns: list[Label[Any]],
    page: PageRequest,
) -> bytes:
    """Return the JSON of a `Page`. `columns` must include `id` and `createdAt`."""
    rows = await fetch_json_rows(session, apply_page(scope, model, page), columns)
    items = rows[: page.limit]
    has_next_page = len(rows) > page.limit
    next_cursor = encode_cursor(items[-1]["createdAt"], items[-1]["id"]) if has_next_page else None
    return dump_json({"items": items, "nextCursor": next_cursor})
