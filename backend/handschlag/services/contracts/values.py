"""Queries on a contract's field values."""

from handschlag.content.contracts.catalogue import (
    DEFAULT_REREGISTRATION_DAYS,
    FIELD_BY_KEY,
    FIELDS,
    Field,
    get_party_key,
)
from handschlag.content.contracts.keys import (
    ContractFieldKey,
    ContractRole,
    ContractStage,
    FieldValues,
)
from handschlag.models.contract import StoredFields
from handschlag.schemas.base import MAX_MULTI_LINE_LENGTH, MAX_SINGLE_LINE_LENGTH
from handschlag.services.contracts.parsing import parse_amount, parse_integer, parse_or_none


def get_max_length(field: Field) -> int:
    return MAX_MULTI_LINE_LENGTH if field.type == "multiline" else MAX_SINGLE_LINE_LENGTH


def get_values(fields: StoredFields) -> FieldValues:
    """Return the values that are not blank."""
    return {key: field["value"] for key, field in fields.items() if field["value"].strip()}


def is_visible(field: Field, values: FieldValues) -> bool:
    return field.visible_when is None or values.get(field.visible_when[0]) == field.visible_when[1]


def list_visible_fields(values: FieldValues) -> list[Field]:
    return [field for field in FIELDS if is_visible(field, values)]


def has_later_handover(values: FieldValues) -> bool:
    return values.get("agreements.handoverTiming") == "later"


def get_field_stage(field: Field, values: FieldValues) -> ContractStage:
    return "handover" if field.section == "handover" and has_later_handover(values) else "purchase"


def select_stage_fields(fields: StoredFields, stage: ContractStage) -> StoredFields:
    values = get_values(fields)
    return {
        key: field
        for key, field in fields.items()
        if get_field_stage(FIELD_BY_KEY[key], values) == stage
    }


def join_values(values: FieldValues, *keys: ContractFieldKey) -> str:
    return " ".join(values[key].strip() for key in keys if key in values)


def get_party_name(values: FieldValues, role: ContractRole) -> str:
    return join_values(values, get_party_key(role, "firstName"), get_party_key(role, "lastName"))


def get_vehicle_title(values: FieldValues) -> str:
    return join_values(values, "vehicle.make", "vehicle.model")


def get_cents(values: FieldValues, key: ContractFieldKey) -> int | None:
    return parse_or_none(parse_amount, values.get(key))


def get_remaining_cents(values: FieldValues, paid_key: ContractFieldKey) -> int | None:
    """Return the price minus the amount in `paid_key`; None unless both are valid."""
    price_cents, paid_cents = get_cents(values, "payment.price"), get_cents(values, paid_key)
    return None if price_cents is None or paid_cents is None else price_cents - paid_cents


def get_balance_cents(values: FieldValues) -> int | None:
    if "payment.deposit" not in values:
        return get_cents(values, "payment.price")
    balance_cents = get_remaining_cents(values, "payment.deposit")
    return None if balance_cents is None or balance_cents < 0 else balance_cents


def get_reregistration_days(values: FieldValues) -> int:
    field = FIELD_BY_KEY["agreements.reregistrationDeadlineDays"]
    day_count = parse_or_none(lambda text: parse_integer(field, text), values.get(field.key))
    return day_count or DEFAULT_REREGISTRATION_DAYS
