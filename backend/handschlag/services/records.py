"""Lookup, idempotent creation and partial update of records that belong to a user.

`scope` is a statement that selects exactly the caller's records of `model`.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.errors import NotFoundError
from handschlag.models.base import Base
from handschlag.services.pagination import RecordT


async def get_owned_record(
    session: AsyncSession, scope: Select[RecordT], model: type[RecordT], record_id: UUID
) -> RecordT:
    """Raise `NotFoundError` alike for a missing record and for another user's."""
    record = await session.scalar(scope.where(model.id == record_id))
    if record is None:
        raise NotFoundError
    return record


async def insert_record_once(
    session: AsyncSession,
    scope: Select[RecordT],
    model: type[RecordT],
    record_id: UUID,
    values: Mapping[str, object],
) -> tuple[RecordT, bool]:
    """Insert `values` under the client-generated `record_id`; return `(record, is_created)`.

    A repeat, also a concurrent one, returns the stored record unchanged. An ID that is taken
    outside `scope` raises `NotFoundError`.
    """
    created_record = await session.scalar(
        insert(model)
        .values({**values, "id": record_id})
        .on_conflict_do_nothing(index_elements=[model.id])
        .returning(model)
    )
    if created_record is not None:
        return created_record, True
    return await get_owned_record(session, scope, model, record_id), False


async def update_record(session: AsyncSession, record: Base, changes: Mapping[str, object]) -> None:
    for attribute_name, value in changes.items():
        setattr(record, attribute_name, value)
    await session.flush()
