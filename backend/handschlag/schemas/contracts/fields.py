"""The field catalogue, stored fields, and everything that is derived from their values."""

from datetime import datetime
from uuid import UUID

from handschlag.content.contracts.keys import (
    ContractChoiceKey,
    ContractFieldKey,
    ContractFieldType,
    ContractRole,
    ContractSection,
)
from handschlag.schemas.base import Schema


class FieldCondition(Schema):
    field_key: ContractFieldKey
    value: ContractChoiceKey


class CatalogueField(Schema):
    key: ContractFieldKey
    section: ContractSection
    role: ContractRole
    type: ContractFieldType
    is_required: bool
    max_length: int
    choices: list[ContractChoiceKey]
    visible_when: FieldCondition | None


class ContractCatalogue(Schema):
    """`sections` and `fields` are in display order."""

    sections: list[ContractSection]
    fields: list[CatalogueField]


class FieldSuggestion(Schema):
    value: str
    display_value: str | None


class ContractField(Schema):
    value: str
    role: ContractRole
    updated_by: UUID
    updated_at: datetime
    display_value: str | None


class ContractProgress(Schema):
    required_count: int
    completed_count: int


class SectionProgress(ContractProgress):
    section: ContractSection


class ContractEvaluation(Schema):
    """Derived from all values. A newer `revision` replaces every property at once."""

    revision: int
    visible_field_keys: list[ContractFieldKey]
    missing_field_keys: list[ContractFieldKey]
    field_errors: dict[ContractFieldKey, str]
    field_warnings: dict[ContractFieldKey, str]
    progress: ContractProgress
    section_progress: list[SectionProgress]
    price_cents: int | None
    deposit_cents: int | None
    balance_cents: int | None
