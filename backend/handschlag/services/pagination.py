"""Keyset pagination in `(created_at, id)` order."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.models.base import Record

MAX_PAGE_SIZE = 2000
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RecordT = TypeVar("RecordT", bound=Record)
SelectT = TypeVar("SelectT", bound=Select[*tuple[object, ...]])


@dataclass(frozen=True)
class PageRequest:
    limit: int
    cursor: str | None


def encode_cursor(created_at: datetime, record_id: UUID) -> str:
    return f"{(created_at - EPOCH) // MICROSECOND}_{record_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, record_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)


def apply_page(statement: SelectT, model: type[Record], page: PageRequest) -> SelectT:
    """Select one row more than `page.limit`; its presence means that a next page exists."""
    if page.cursor is not None:
        statement = statement.where(tuple_(model.created_at, model.id) > decode_cursor(page.cursor))
    return statement.order_by(model.created_at, model.id).limit(page.limit + 1)


async def fetch_page(
    session: AsyncSession, statement: Select[RecordT], model: type[RecordT], page: PageRequest
) -> tuple[Sequence[RecordT], str | None]:
    """Return the records of one page and the cursor of the next."""
    records = (await session.scalars(apply_page(statement, model, page))).all()
    if len(records) <= page.limit:
        return records, None
    last_record = records[page.limit - 1]
    return records[: page.limit], encode_cursor(last_record.created_at, last_record.id)
