"""Building blocks of the German documents, and the content hash."""

import hashlib
import json
from collections.abc import Iterable, Sequence

from handschlag.content.contracts.catalogue import FIELD_BY_KEY, get_party_key
from handschlag.content.contracts.clauses import SOLO_NOTE, Clause
from handschlag.content.contracts.keys import ROLES, ContractFieldKey, ContractRole, FieldValues
from handschlag.models.contract import Contract
from handschlag.schemas.contracts.content import (
    ContentBlock,
    ContentBody,
    ContentParty,
    ContentSection,
    ContentSignature,
    ContractContent,
)
from handschlag.services.contracts.formatting import format_printed_value
from handschlag.services.contracts.values import (
    get_party_name,
    get_vehicle_title,
    is_visible,
    join_values,
)

ROLE_LABELS: dict[ContractRole, str] = {"seller": "Verkäufer", "buyer": "Käufer"}
CONTACT_DETAILS = ("dateOfBirth", "phone", "email", "identityDocumentNumber")

Item = ContentBlock | Clause
# A section's key, heading and items.
SectionOutline = tuple[str, str, Sequence[Item]]


def build_row(key: str, label: str, text: str) -> ContentBlock:
    return ContentBlock(key=key, kind="row", label=label, text=text)


def build_rows(
    values: FieldValues, keys: Iterable[ContractFieldKey], *, include_empty: bool = False
) -> list[ContentBlock]:
    """Omit hidden fields, and empty optional ones unless `include_empty` is set."""
    return [
        ContentBlock(
            key=field.key,
            kind="note" if field.type == "multiline" else "row",
            label=field.label,
            text=format_printed_value(field, values[field.key]) if field.key in values else "",
        )
        for field in (FIELD_BY_KEY[key] for key in keys)
        if is_visible(field, values) and (field.key in values or field.is_required or include_empty)
    ]


def build_parties(values: FieldValues, detail_names: Sequence[str] = ()) -> list[ContentParty]:
    """Each party has a name, an address and the fields in `detail_names`."""
    parties = []
    for role in ROLES:
        street, postal_code, city, country = (
            get_party_key(role, name) for name in ("street", "postalCode", "city", "country")
        )
        blocks = [
            *build_rows(values, [street]),
            build_row(city, "PLZ, Ort", join_values(values, postal_code, city)),
            *build_rows(values, [country, *(get_party_key(role, name) for name in detail_names)]),
        ]
        parties.append(
            ContentParty(
                role=role,
                heading=ROLE_LABELS[role],
                name=get_party_name(values, role),
                blocks=blocks,
            )
        )
    return parties


def build_section(number: int, outline: SectionOutline) -> ContentSection:
    key, heading, items = outline
    blocks = [
        ContentBlock(key=item.key, kind="clause", label=None, text=item.text)
        if isinstance(item, Clause)
        else item
        for item in items
    ]
    return ContentSection(key=key, number=number, heading=heading, blocks=blocks)


def get_contract_reference(contract: Contract) -> str:
    return f"Vertrag {contract.id.hex[:8].upper()}"


def get_solo_note(contract: Contract) -> str | None:
    if contract.mode == "live":
        return None
    return SOLO_NOTE.format(host_label=ROLE_LABELS[contract.host_role])


def hash_content(body: ContentBody) -> str:
    canonical_json = json.dumps(
        body.model_dump(mode="json", by_alias=True),
        sort_keys=True,
        separators=(",", ":"),
        ensure_ascii=False,
    )
    return hashlib.sha256(canonical_json.encode()).hexdigest()


def build_document_title(name: str, values: FieldValues, suffix: str = "") -> str:
    """Shortens the vehicle title, so that the result fits a Document's single-line title."""
    return " ".join(filter(None, [name, get_vehicle_title(values)[:100], suffix]))


def build_draft(
    *,
    title: str,
    subtitle: str,
    reference: str,
    solo_note: str | None,
    parties: list[ContentParty],
    outlines: Sequence[SectionOutline],
    document_title: str,
) -> ContractContent:
    """Return the content with lines for ink in place of signatures."""
    body = ContentBody(
        title=title,
        subtitle=subtitle,
        reference=reference,
        solo_note=solo_note,
        parties=parties,
        sections=[build_section(number, outline) for number, outline in enumerate(outlines, 1)],
    )
    return ContractContent(
        **dict(body),
        content_hash=hash_content(body),
        is_draft=True,
        version=None,
        source_id=None,
        document_title=document_title,
        signatures=[
            ContentSignature(
                role=party.role,
                label=party.heading,
                name=party.name,
                strokes=None,
                signed_at_text=None,
            )
            for party in parties
        ],
        summaries={
            item.key: item.summary
            for _, _, items in outlines
            for item in items
            if isinstance(item, Clause)
        },
        warnings=[],
    )
