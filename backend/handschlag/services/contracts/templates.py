"""The purchase contract and the handover protocol, assembled from values and clauses."""

from dataclasses import replace

from handschlag.content.contracts import clauses
from handschlag.content.contracts.catalogue import FIELDS
from handschlag.content.contracts.keys import ContractFieldKey, ContractSection, FieldValues
from handschlag.models.contract import Contract, SignedVersion
from handschlag.schemas.contracts.content import ContractContent
from handschlag.services.contracts.formatting import format_amount, format_berlin_time
from handschlag.services.contracts.layout import (
    CONTACT_DETAILS,
    Item,
    build_document_title,
    build_draft,
    build_parties,
    build_row,
    build_rows,
    get_contract_reference,
    get_solo_note,
)
from handschlag.services.contracts.values import (
    get_balance_cents,
    get_cents,
    get_remaining_cents,
    get_reregistration_days,
    has_later_handover,
)


def list_section_keys(section: ContractSection) -> list[ContractFieldKey]:
    return [field.key for field in FIELDS if field.section == section]


IDENTITY_KEYS: list[ContractFieldKey] = [
    "vehicle.make",
    "vehicle.model",
    "vehicle.vin",
    "vehicle.plate",
]
GUARANTEED_KEYS: list[ContractFieldKey] = [
    "condition.isSoleOwner",
    "condition.ownershipDescription",
    "condition.hadAccidentDuringOwnership",
    "condition.accidentDuringOwnershipDescription",
]
# Listed with the vehicle, a value could count as an agreed condition despite the exclusion.
KNOWLEDGE_KEYS: list[ContractFieldKey] = [
    "vehicle.odometerKm",
    "vehicle.mileageAccuracy",
    "vehicle.totalMileageKm",
    "vehicle.batteryHealthPercent",
    *(key for key in list_section_keys("condition") if key not in GUARANTEED_KEYS),
    "seller.isRegisteredKeeper",
    "seller.keeperExplanation",
]
VEHICLE_KEYS = [key for key in list_section_keys("vehicle") if key not in KNOWLEDGE_KEYS]
HANDOVER_KEYS: list[ContractFieldKey] = [
    "handover.handedOverAt",
    "handover.location",
    "handover.odometerKm",
    "handover.keyCount",
    "handover.receivedDocuments",
    "handover.receivedAmount",
]
HANDOVER_NOTE_KEYS: list[ContractFieldKey] = ["handover.sellerNotes", "handover.buyerNotes"]


def build_vehicle_items(values: FieldValues) -> list[Item]:
    items: list[Item] = [clauses.SALE, *build_rows(values, VEHICLE_KEYS)]
    if values.get("seller.isPrivateSale") == "no":
        # Such a draft cannot be signed in the app, but it can be printed.
        items[0] = clauses.NOT_A_PRIVATE_SALE
    if (
        values.get("vehicle.fuelType") == "electric"
        and values.get("vehicle.batteryOwnership") == "rented"
    ):
        items.append(clauses.RENTED_BATTERY)
    return items


def build_price_items(values: FieldValues) -> list[Item]:
    items: list[Item] = [*build_rows(values, ["payment.price", "payment.deposit"])]
    balance_cents = get_balance_cents(values)
    if get_cents(values, "payment.deposit") and balance_cents is not None:
        items.append(build_row("payment.balance", "Restbetrag", format_amount(balance_cents, "de")))
    return items


def build_payment_items(values: FieldValues) -> list[Item]:
    return [
        *build_price_items(values),
        *build_rows(
            values, ["payment.method", "payment.dueDate", "payment.iban", "payment.accountHolder"]
        ),
        *([clauses.DEPOSIT] if get_cents(values, "payment.deposit") else []),
        clauses.PAYMENT,
        clauses.RETENTION_OF_TITLE,
    ]


def build_registration_items(values: FieldValues) -> list[Item]:
    if values.get("vehicle.isRegistered") == "no":
        return [clauses.NOT_REGISTERED]
    day_count = get_reregistration_days(values)
    deadline = "einen Tag" if day_count == 1 else f"{day_count} Tage"
    text = clauses.REREGISTRATION.text.format(deadline=deadline)
    return [replace(clauses.REREGISTRATION, text=text), clauses.SALE_NOTICES]


def build_handover_items(values: FieldValues) -> list[Item]:
    # Without a time the protocol can only be completed in ink, so every field gets a line.
    is_ink_form = "handover.handedOverAt" not in values
    items: list[Item] = [*build_rows(values, HANDOVER_KEYS, include_empty=is_ink_form)]
    unpaid_cents = get_remaining_cents(values, "handover.receivedAmount") or 0
    if unpaid_cents > 0:
        items.append(
            build_row("handover.unpaid", "Noch zu zahlen", format_amount(unpaid_cents, "de"))
        )
    return [
        *items,
        *build_rows(values, HANDOVER_NOTE_KEYS, include_empty=is_ink_form),
        clauses.HANDOVER_RECEIPT,
        clauses.PASSING_OF_RISK,
    ]


def build_later_handover_items(values: FieldValues) -> list[Item]:
    return [
        *build_rows(values, ["agreements.plannedHandoverDate"]),
        clauses.LATER_HANDOVER,
        clauses.PASSING_OF_RISK,
    ]


def build_agreement_items(values: FieldValues, version: int) -> list[Item]:
    items: list[Item] = [
        *build_rows(values, ["agreements.hasTestDriven", "agreements.additionalTerms"]),
        clauses.FINAL_TERMS,
    ]
    if version > 1:
        text = clauses.AMENDMENT.text.format(previous_version=version - 1)
        items.append(replace(clauses.AMENDMENT, text=text))
    return items


def build_purchase_draft(contract: Contract, values: FieldValues) -> ContractContent:
    # The hash covers the version, so a replayed signature request cannot sign an amendment.
    version = contract.purchase_version_count + 1
    liability_items = [
        clauses.LIABILITY_EXCLUSION,
        clauses.DAMAGES_EXCEPTION,
        clauses.CONCEALMENT_EXCEPTION,
        clauses.ASSIGNMENT,
    ]
    handover_items = (
        build_later_handover_items(values)
        if has_later_handover(values)
        else build_handover_items(values)
    )
    return build_draft(
        title="Kaufvertrag",
        subtitle="über ein gebrauchtes Kraftfahrzeug von privat",
        reference=f"{get_contract_reference(contract)}, Fassung {version}",
        solo_note=get_solo_note(contract),
        parties=build_parties(values, CONTACT_DETAILS),
        outlines=[
            ("vehicle", "Fahrzeug", build_vehicle_items(values)),
            ("payment", "Kaufpreis und Zahlung", build_payment_items(values)),
            (
                "guarantees",
                "Garantien des Verkäufers",
                [clauses.GUARANTEES, *build_rows(values, GUARANTEED_KEYS)],
            ),
            (
                "knowledge",
                "Angaben nach Kenntnis des Verkäufers",
                [clauses.KNOWLEDGE, *build_rows(values, KNOWLEDGE_KEYS)],
            ),
            ("liability", "Haftung für Sachmängel", liability_items),
            ("registration", "Zulassung und Versicherung", build_registration_items(values)),
            ("handover", "Übergabe", handover_items),
            ("agreements", "Weitere Vereinbarungen", build_agreement_items(values, version)),
        ],
        document_title=build_document_title(
            "Kaufvertrag", values, f"(Fassung {version})" if version > 1 else ""
        ),
    )


def build_handover_draft(
    contract: Contract, values: FieldValues, purchase: SignedVersion | None
) -> ContractContent:
    """`purchase` is the latest signed purchase version, or None before the first completion."""
    signed_at_text = format_berlin_time(purchase.created_at) if purchase else ""
    purchase_items: list[Item] = [
        clauses.PROTOCOL_REFERENCE,
        *build_rows(values, IDENTITY_KEYS),
        *build_price_items(values),
        build_row("purchase.signedAt", "Unterschrieben am", signed_at_text),
    ]
    if purchase:
        label = f"Prüfsumme der Fassung {purchase.version} (SHA-256)"
        purchase_items.append(build_row("purchase.contentHash", label, purchase.content_hash))
    return build_draft(
        title="Übergabeprotokoll",
        subtitle="zum Kaufvertrag über ein gebrauchtes Kraftfahrzeug",
        reference=get_contract_reference(contract),
        solo_note=get_solo_note(contract),
        parties=build_parties(values),
        outlines=[
            ("purchase", "Kaufvertrag", purchase_items),
            ("handover", "Übergabe", build_handover_items(values)),
        ],
        document_title=build_document_title("Übergabeprotokoll", values),
    )
