"""Validation of all fields together: errors, warnings, missing fields and progress."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY, SECTIONS, Field, get_party_key
from handschlag.content.contracts.keys import ROLES, ContractFieldKey, ContractStage, FieldValues
from handschlag.lang import contract_fields as messages
from handschlag.lang.message import Locale, Message
from handschlag.schemas.contracts.fields import (
    ContractEvaluation,
    ContractProgress,
    SectionProgress,
)
from handschlag.services.contracts.formatting import format_amount
from handschlag.services.contracts.parsing import (
    BERLIN,
    get_format_error,
    parse_date,
    parse_mileage,
    parse_month,
    parse_or_none,
)
from handschlag.services.contracts.values import (
    get_balance_cents,
    get_cents,
    get_field_stage,
    get_remaining_cents,
    list_visible_fields,
)

AGE_OF_MAJORITY = 18
NAMES_OF_GERMANY = {"", "d", "de", "deutschland", "germany"}

Findings = Iterator[tuple[ContractFieldKey, Message]]


@dataclass(frozen=True)
class Evaluation:
    """The result in no particular language. `missing_keys` and `progress` cover one stage."""

    values: FieldValues
    visible_keys: list[ContractFieldKey]
    missing_keys: list[ContractFieldKey]
    errors: dict[ContractFieldKey, Message]
    warnings: dict[ContractFieldKey, Message]
    progress: ContractProgress
    section_progress: list[SectionProgress]


def find_rule_errors(values: FieldValues, today: date) -> Findings:
    """Yield the errors of values whose format is valid."""
    if values.get("seller.isPrivateSale") == "no":
        yield "seller.isPrivateSale", messages.NOT_A_PRIVATE_SALE
    for role in ROLES:
        postal_code_key = get_party_key(role, "postalCode")
        country = values.get(get_party_key(role, "country"), "").strip().lower()
        postal_code = values.get(postal_code_key, "").strip()
        if (
            postal_code
            and country in NAMES_OF_GERMANY
            and not re.fullmatch("[0-9]{5}", postal_code)
        ):
            yield postal_code_key, messages.POSTAL_CODE_INVALID
        birth_key = get_party_key(role, "dateOfBirth")
        birth_date = parse_or_none(parse_date, values.get(birth_key))
        if birth_date and birth_date > today:
            yield birth_key, messages.DATE_IN_FUTURE
    first_registration = parse_or_none(parse_month, values.get("vehicle.firstRegistrationMonth"))
    if first_registration and first_registration > today:
        yield "vehicle.firstRegistrationMonth", messages.DATE_IN_FUTURE
    if get_cents(values, "payment.price") == 0:
        yield "payment.price", messages.PRICE_IS_ZERO
    if (get_remaining_cents(values, "payment.deposit") or 0) < 0:
        yield "payment.deposit", messages.DEPOSIT_ABOVE_PRICE


def calculate_age(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def find_warnings(values: FieldValues, today: date) -> Findings:
    for role in ROLES:
        birth_key = get_party_key(role, "dateOfBirth")
        birth_date = parse_or_none(parse_date, values.get(birth_key))
        if birth_date and 0 <= calculate_age(birth_date, today) < AGE_OF_MAJORITY:
            yield birth_key, messages.PARTY_UNDER_AGE
    inspection_month = parse_or_none(parse_month, values.get("vehicle.nextInspectionMonth"))
    if inspection_month and inspection_month < today.replace(day=1):
        yield "vehicle.nextInspectionMonth", messages.INSPECTION_EXPIRED
    unpaid_cents = get_remaining_cents(values, "handover.receivedAmount") or 0
    if unpaid_cents > 0:
        warning = messages.RECEIVED_BELOW_PRICE.format(
            amount_de=format_amount(unpaid_cents, "de").replace(" ", "\N{NO-BREAK SPACE}"),
            amount_en=format_amount(unpaid_cents, "en"),
        )
        yield "handover.receivedAmount", warning
    contract_km = parse_or_none(parse_mileage, values.get("vehicle.odometerKm"))
    handover_km = parse_or_none(parse_mileage, values.get("handover.odometerKm"))
    if contract_km is not None and handover_km is not None and handover_km < contract_km:
        yield "handover.odometerKm", messages.HANDOVER_MILEAGE_LOWER


def find_errors(
    fields: list[Field], values: FieldValues, today: date
) -> dict[ContractFieldKey, Message]:
    errors = dict(find_rule_errors(values, today))
    for field in fields:
        if field.key in values and (error := get_format_error(field, values[field.key])):
            errors[field.key] = error
    return errors


def evaluate_values(
    values: FieldValues, stage: ContractStage, locked_stages: list[ContractStage]
) -> Evaluation:
    """Evaluate `values` for signing `stage`. Fields of `locked_stages` get no warnings."""
    today = get_current_time().astimezone(BERLIN).date()
    fields = list_visible_fields(values)
    errors = find_errors(fields, values, today)
    # An optional field with an error counts as required, because it blocks signing too.
    required_fields = [field for field in fields if field.is_required or field.key in errors]
    missing_fields = [
        field for field in required_fields if field.key in errors or field.key not in values
    ]
    required_counts = Counter(field.section for field in required_fields)
    missing_counts = Counter(field.section for field in missing_fields)
    required_count = sum(get_field_stage(field, values) == stage for field in required_fields)
    missing_keys = [
        field.key for field in missing_fields if get_field_stage(field, values) == stage
    ]
    return Evaluation(
        values=values,
        visible_keys=[field.key for field in fields],
        missing_keys=missing_keys,
        errors=errors,
        warnings={
            key: warning
            for key, warning in find_warnings(values, today)
            if get_field_stage(FIELD_BY_KEY[key], values) not in locked_stages
        },
        progress=ContractProgress(
            required_count=required_count, completed_count=required_count - len(missing_keys)
        ),
        section_progress=[
            SectionProgress(
                section=section,
                required_count=required_counts[section],
                completed_count=required_counts[section] - missing_counts[section],
            )
            for section in SECTIONS
        ],
    )


def translate_evaluation(
    evaluation: Evaluation, revision: int, locale: Locale
) -> ContractEvaluation:
    return ContractEvaluation(
        revision=revision,
        visible_field_keys=evaluation.visible_keys,
        missing_field_keys=evaluation.missing_keys,
        field_errors={key: error.translate(locale) for key, error in evaluation.errors.items()},
        field_warnings={
            key: warning.translate(locale) for key, warning in evaluation.warnings.items()
        },
        progress=evaluation.progress,
        section_progress=evaluation.section_progress,
        price_cents=get_cents(evaluation.values, "payment.price"),
        deposit_cents=get_cents(evaluation.values, "payment.deposit"),
        balance_cents=get_balance_cents(evaluation.values),
    )
