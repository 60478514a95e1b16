"""Stores a field of a locked contract and builds the events that announce it."""

from datetime import datetime
from functools import partial
from typing import cast
from uuid import UUID

from sqlalchemy import Table, bindparam, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm.attributes import set_committed_value

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY, Field
from handschlag.content.contracts.keys import ContractFieldKey
from handschlag.context import AppContext
from handschlag.database import run_after_commit
from handschlag.errors import InvalidInputError
from handschlag.lang.common import TEXT_TOO_LONG
from handschlag.lang.message import Locale
from handschlag.models.contract import Contract, StoredField, StoredFields
from handschlag.schemas.contracts.events import FieldUpdatedEvent, FieldUpdateRequest
from handschlag.schemas.contracts.fields import ContractField
from handschlag.services.contracts.changes import Change, clear_pending_signatures
from handschlag.services.contracts.evaluation import Evaluation, translate_evaluation
from handschlag.services.contracts.formatting import format_reading
from handschlag.services.contracts.rooms import LOCALES, emit_event, get_room
from handschlag.services.contracts.state import evaluate_contract, get_lock_error
from handschlag.services.contracts.values import get_field_stage, get_max_length, get_values

CONTRACTS = cast(Table, Contract.__table__)
PATCH_FIELDS = (
    update(CONTRACTS)
    .where(CONTRACTS.c.id == bindparam("contract_id"))
    .values(fields=CONTRACTS.c.fields.concat(bindparam("patch", type_=JSONB)))
)

FieldEvents = dict[Locale, FieldUpdatedEvent]


def build_stored_field(
    value: str, user_id: UUID, updated_at: datetime | None = None
) -> StoredField:
    # JavaScript dates have no finer resolution than milliseconds.
    timestamp = (updated_at or get_current_time()).isoformat(timespec="milliseconds")
    return {"value": value, "updated_by": str(user_id), "updated_at": timestamp}


def get_update_time(stored_field: StoredField) -> datetime:
    return datetime.fromisoformat(stored_field["updated_at"])


def build_field_response(
    key: ContractFieldKey, stored_field: StoredField, locale: Locale
) -> ContractField:
    field = FIELD_BY_KEY[key]
    return ContractField(
        value=stored_field["value"],
        role=field.role,
        updated_by=UUID(stored_field["updated_by"]),
        updated_at=get_update_time(stored_field),
        display_value=format_reading(field, stored_field["value"], locale),
    )


def require_valid_length(field: Field, value: str) -> None:
    max_length = get_max_length(field)
    if len(value) > max_length:
        error = TEXT_TOO_LONG.format(max_length=max_length)
        raise InvalidInputError(error, {field.key: error})


def build_field_events(
    request: FieldUpdateRequest, fields: StoredFields, revision: int, evaluation: Evaluation
) -> FieldEvents:
    key = request.field_key
    error = evaluation.errors.get(key)
    return {
        locale: FieldUpdatedEvent(
            contract_id=request.contract_id,
            field_key=key,
            field_error=error.translate(locale) if error else None,
            **vars(build_field_response(key, fields[key], locale)),
            **vars(translate_evaluation(evaluation, revision, locale)),
        )
        for locale in LOCALES
    }


def build_current_events(contract: Contract, request: FieldUpdateRequest) -> FieldEvents:
    evaluation = evaluate_contract(contract, get_values(contract.fields))
    return build_field_events(request, contract.fields, contract.revision, evaluation)


async def broadcast_field_events(
    context: AppContext, events: FieldEvents, sender_socket_id: str | None
) -> None:
    contract_id = events["de"].contract_id
    emit_update = partial(emit_event, context, "field:updated", skip_socket_id=sender_socket_id)
    # Most edits carry no translated text, and one message through Redis costs less than two.
    if events["de"] == events["en"]:
        await emit_update(events["de"], get_room(contract_id))
        return
    for locale, event in events.items():
        await emit_update(event, get_room(contract_id, locale))


async def write_field(change: Change, key: ContractFieldKey, stored_field: StoredField) -> None:
    """Write with one Core statement, which sends only this field and skips the ORM's flush."""
    contract = change.contract
    # set_committed_value below would drop any pending ORM change of the same columns.
    await change.session.flush()
    columns = {"revision": contract.revision + 1, "updated_at": get_current_time()}
    parameters = {"contract_id": contract.id, "patch": {key: stored_field}, **columns}
    await change.session.execute(PATCH_FIELDS, parameters)
    set_committed_value(contract, "fields", contract.fields | {key: stored_field})
    for name, value in columns.items():
        set_committed_value(contract, name, value)


async def store_field(
    change: Change, request: FieldUpdateRequest, sender_socket_id: str | None = None
) -> FieldEvents:
    """Apply last-write-wins and broadcast the result. The caller has checked the role."""
    contract, key = change.contract, request.field_key
    field, values = FIELD_BY_KEY[key], get_values(contract.fields)
    current_field = contract.fields.get(key)
    is_changed = request.value != (current_field["value"] if current_field else "")
    if error := get_lock_error(contract, field, values):
        # A retry whose first acknowledgement was lost is no edit.
        if current_field and not is_changed:
            return build_current_events(contract, request)
        raise error

    updated_at = min(request.updated_at, get_current_time())
    if current_field:
        # The unclamped time decides, so that clock skew between API processes loses no edit.
        if request.updated_at < get_update_time(current_field):
            return build_current_events(contract, request)
        updated_at = max(updated_at, get_update_time(current_field))

    stage = get_field_stage(field, values)
    can_have_signature = contract.status == ("signing" if stage == "purchase" else "completed")
    if is_changed and can_have_signature:
        await clear_pending_signatures(change, (stage,))
    await write_field(change, key, build_stored_field(request.value, change.user_id, updated_at))

    events = build_current_events(contract, request)
    run_after_commit(
        change.session, partial(broadcast_field_events, change.context, events, sender_socket_id)
    )
    return events
