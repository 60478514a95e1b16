"""The path of every keystroke."""

from functools import partial
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, func, or_

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from handschlag.context import AppContext
from handschlag.database import open_transaction, run_side_effect
from handschlag.schemas.contracts.events import FieldUpdateRequest
from handschlag.services.contracts.changes import begin_change
from handschlag.services.contracts.evaluation import evaluate_values
from handschlag.services.contracts.fields import (
    CONTRACTS,
    PATCH_FIELDS,
    FieldEvents,
    broadcast_field_events,
    build_field_events,
    build_stored_field,
    require_valid_length,
    store_field,
)
from handschlag.services.contracts.state import require_role
from handschlag.services.contracts.values import get_values

COLUMNS = CONTRACTS.c
IS_OWN_ROLE = or_(
    and_(
        COLUMNS.host_id == bindparam("user_id"),
        or_(COLUMNS.mode == "solo", COLUMNS.host_role == bindparam("field_role")),
    ),
    and_(COLUMNS.guest_id == bindparam("user_id"), COLUMNS.host_role != bindparam("field_role")),
)
STORED_TIME = func.jsonb_extract_path_text(
    COLUMNS.fields, bindparam("field_key"), "updated_at"
).cast(DateTime(timezone=True))
# A draft or shared contract has no lock to respect and no signature to clear.
PATCH_UNSIGNED_CONTRACT = (
    PATCH_FIELDS.where(
        or_(COLUMNS.status == "draft", COLUMNS.status == "shared"),
        IS_OWN_ROLE,
        or_(STORED_TIME.is_(None), bindparam("edit_time") >= STORED_TIME),
    )
    .values(revision=COLUMNS.revision + 1)
    .returning(COLUMNS.fields, COLUMNS.revision)
)


async def update_unsigned_contract(
    context: AppContext, user_id: UUID, request: FieldUpdateRequest
) -> FieldEvents | None:
    """Store a party's newest edit of an unsigned contract; return None in every other case.

    One autocommitted statement locks, checks and writes the row. A transaction needs four round
    trips, which cost more CPU time per edit.
    """
    key, now = request.field_key, get_current_time()
    edit_time = min(request.updated_at, now)
    parameters = {
        "contract_id": request.contract_id,
        "user_id": user_id,
        "field_key": key,
        "field_role": FIELD_BY_KEY[key].role,
        "edit_time": edit_time,
        "patch": {key: build_stored_field(request.value, user_id, edit_time)},
        "updated_at": now,
    }
    async with context.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        row = (await connection.execute(PATCH_UNSIGNED_CONTRACT, parameters)).one_or_none()
    if row is None:
        return None
    evaluation = evaluate_values(get_values(row.fields), "purchase", locked_stages=[])
    return build_field_events(request, row.fields, row.revision, evaluation)


async def update_field(
    context: AppContext,
    user_id: UUID,
    request: FieldUpdateRequest,
    sender_socket_id: str | None = None,
) -> FieldEvents:
    """Commit the edit, broadcast it, and return the stored state in each language."""
    field = FIELD_BY_KEY[request.field_key]
    require_valid_length(field, request.value)
    if events := await update_unsigned_contract(context, user_id, request):
        await run_side_effect(partial(broadcast_field_events, context, events, sender_socket_id))
        return events
    async with open_transaction(context.engine) as session:
        change = await begin_change(context, session, request.contract_id, user_id)
        require_role(change.contract, user_id, field.role)
        return await store_field(change, request, sender_socket_id)
