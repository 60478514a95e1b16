from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from handschlag.context import AppContext
from handschlag.errors import InvalidInputError
from handschlag.lang.checks import TOO_MANY_ITEM_PHOTOS, TOO_MANY_ITEMS
from handschlag.models.attachment import Attachment
from handschlag.models.check import CheckCategory, CheckItem, UsedCarCheck
from handschlag.models.user import User
from handschlag.schemas.check import (
    MAX_ITEM_COUNT,
    MAX_ITEM_PHOTO_COUNT,
    CheckCreateRequest,
    CheckItemResponse,
    CheckItemUpdateRequest,
    CheckResponse,
    CheckUpdateRequest,
)
from handschlag.services.access import require_premium
from handschlag.services.attachments import apply_id_changes, claim_attachments
from handschlag.services.json_rows import fetch_json_page, list_columns, render_array
from handschlag.services.pagination import PageRequest
from handschlag.services.records import get_owned_record, insert_record_once, update_record
from handschlag.services.storage import schedule_file_cleanup

ITEM_ARRAY = render_array(
    select(*list_columns(CheckItemResponse, CheckItem))
    .where(CheckItem.check_id == UsedCarCheck.id)
    .order_by(CheckItem.key),
    UsedCarCheck,
)
CHECK_COLUMNS = list_columns(CheckResponse, UsedCarCheck, items=ITEM_ARRAY)


def select_checks(user: User) -> Select[UsedCarCheck]:
    return select(UsedCarCheck).where(UsedCarCheck.owner_id == user.id)


def select_checks_with_items(user: User) -> Select[UsedCarCheck]:
    return select_checks(user).options(selectinload(UsedCarCheck.items))


async def fetch_check_page(session: AsyncSession, user: User, page: PageRequest) -> bytes:
    """Return the JSON of a `Page[CheckResponse]`."""
    return await fetch_json_page(session, select_checks(user), UsedCarCheck, CHECK_COLUMNS, page)


async def get_check(session: AsyncSession, user: User, check_id: UUID) -> UsedCarCheck:
    return await get_owned_record(session, select_checks_with_items(user), UsedCarCheck, check_id)


async def lock_check(session: AsyncSession, user: User, check_id: UUID) -> UsedCarCheck:
    """Serialize the changes to a check. Its items are read after the lock is granted."""
    scope = select_checks_with_items(user).with_for_update()
    return await get_owned_record(session, scope, UsedCarCheck, check_id)


async def claim_photos(context: AppContext, session: AsyncSession, check: UsedCarCheck) -> None:
    await claim_attachments(
        context,
        session,
        check.owner_id,
        parent_column=Attachment.check_id,
        parent_id=check.id,
        attachment_ids=[photo_id for item in check.items for photo_id in item.attachment_ids],
    )


async def create_check(
    context: AppContext, session: AsyncSession, user: User, body: CheckCreateRequest
) -> UsedCarCheck:
    """A repeat returns the first result, also if the subscription has lapsed in between."""
    values = body.model_dump(exclude={"items"}) | {"owner_id": user.id}
    check, is_created = await insert_record_once(
        session, select_checks_with_items(user), UsedCarCheck, body.id, values
    )
    if is_created:
        require_premium(user)
        item_by_key = {item.key: item for item in body.items}
        session.add_all(
            CheckItem(check_id=check.id, **item.model_dump()) for item in item_by_key.values()
        )
        await session.refresh(check, ["items"])
        await claim_photos(context, session, check)
    return check


async def update_check(
    session: AsyncSession, user: User, check_id: UUID, body: CheckUpdateRequest
) -> UsedCarCheck:
    check = await lock_check(session, user, check_id)
    await update_record(session, check, body.model_dump(exclude_unset=True))
    return check


def get_or_add_item(check: UsedCarCheck, key: str, category: CheckCategory) -> CheckItem:
    for item in check.items:
        if item.key == key:
            return item
    if len(check.items) >= MAX_ITEM_COUNT:
        raise InvalidInputError(TOO_MANY_ITEMS.format(max_count=MAX_ITEM_COUNT))
    item = CheckItem(key=key, category=category, status="unchecked", note=None, attachment_ids=[])
    check.items.append(item)
    return item


def merge_photo_ids(stored_ids: list[UUID], body: CheckItemUpdateRequest) -> list[UUID]:
    photo_ids = apply_id_changes(stored_ids, body.added_attachment_ids, body.removed_attachment_ids)
    if len(photo_ids) > MAX_ITEM_PHOTO_COUNT:
        raise InvalidInputError(TOO_MANY_ITEM_PHOTOS.format(max_count=MAX_ITEM_PHOTO_COUNT))
    return photo_ids


async def update_check_item(
    context: AppContext,
    session: AsyncSession,
    user: User,
    check_id: UUID,
    item_key: str,
    body: CheckItemUpdateRequest,
) -> CheckItem:
    """A finished check accepts edits too: a second phone's queue can arrive late."""
    check = await lock_check(session, user, check_id)
    item = get_or_add_item(check, item_key, body.category)
    photo_ids = merge_photo_ids(item.attachment_ids, body)
    if photo_ids != item.attachment_ids:
        item.attachment_ids = photo_ids
        await claim_photos(context, session, check)
    changes = body.model_dump(include={"status", "note"}, exclude_unset=True)
    await update_record(session, item, changes)
    return item


async def delete_check(
    context: AppContext, session: AsyncSession, user: User, check_id: UUID
) -> None:
    """Foreign keys cascade to the items and photos. Reports stay among the documents."""
    scope = select_checks(user).with_for_update()
    await session.delete(await get_owned_record(session, scope, UsedCarCheck, check_id))
    schedule_file_cleanup(context, session, user.id)
