"""What follows a completed purchase: next steps, the sold vehicle and the sale notices."""

import calendar
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.content.contracts import clauses
from handschlag.content.contracts.catalogue import REGISTRATION_DOCUMENTS
from handschlag.content.contracts.keys import ContractRole, FieldValues, NextStepKey, SaleNoticeKind
from handschlag.errors import ConflictError, ForbiddenError
from handschlag.lang import contracts as messages
from handschlag.models.contract import Contract, SignedVersion
from handschlag.schemas.contracts.content import ContractContent
from handschlag.schemas.contracts.contract import NextStep, SoldVehicle
from handschlag.schemas.vehicle_fields import parse_hsn, parse_tsn, parse_vin
from handschlag.services.contracts import parsing
from handschlag.services.contracts.access import list_signed_versions
from handschlag.services.contracts.changes import Change, advance_revision
from handschlag.services.contracts.layout import (
    Item,
    SectionOutline,
    build_document_title,
    build_draft,
    build_parties,
    build_row,
    build_rows,
    get_contract_reference,
)
from handschlag.services.contracts.state import get_own_role, was_completed
from handschlag.services.contracts.templates import IDENTITY_KEYS
from handschlag.services.contracts.values import get_reregistration_days, get_values

STEP_KEYS_BY_ROLE: dict[ContractRole, list[NextStepKey]] = {
    "seller": [
        "notifyRegistrationOffice",
        "notifyInsurer",
        "transferServiceHistory",
        "disableReminders",
    ],
    "buyer": ["addVehicle", "remindReregistration", "remindInspection"],
}
REGISTERED_ONLY_STEP_KEYS = {"notifyRegistrationOffice", "notifyInsurer", "remindReregistration"}


def get_signed_values(versions: Sequence[SignedVersion]) -> FieldValues:
    """Merge the latest version of each stage. `versions` is in signing order."""
    latest_by_stage = {version.stage: version for version in versions}
    return {
        key: value
        for version in latest_by_stage.values()
        for key, value in get_values(version.fields).items()
    }


def is_registered(values: FieldValues) -> bool:
    return values["vehicle.isRegistered"] == "yes"


def list_next_steps(
    contract: Contract, role: ContractRole, signed_values: FieldValues
) -> list[NextStep]:
    return [
        NextStep(key=key, is_done=key in contract.completed_steps)
        for key in STEP_KEYS_BY_ROLE[role]
        if is_registered(signed_values) or key not in REGISTERED_ONLY_STEP_KEYS
    ]


def set_next_step(change: Change, key: NextStepKey, *, is_done: bool) -> None:
    contract = change.contract
    if key not in STEP_KEYS_BY_ROLE[get_own_role(contract, change.user_id)]:
        raise ForbiddenError(messages.WRONG_ROLE)
    if not was_completed(contract):
        raise ConflictError(messages.NOT_COMPLETED)
    other_keys = [other_key for other_key in contract.completed_steps if other_key != key]
    contract.completed_steps = [*other_keys, key] if is_done else other_keys
    advance_revision(contract)


def get_reregistration_due_date(values: FieldValues) -> date:
    if "handover.handedOverAt" in values:
        handover_date = parsing.parse_datetime(values["handover.handedOverAt"]).date()
    else:
        handover_date = parsing.parse_date(values["agreements.plannedHandoverDate"])
    return handover_date + timedelta(days=get_reregistration_days(values))


def build_sold_vehicle(values: FieldValues) -> SoldVehicle:
    """`values` are signed, so every required one is present and valid."""
    inspection_month = parsing.parse_month(values["vehicle.nextInspectionMonth"])
    _, last_day = calendar.monthrange(inspection_month.year, inspection_month.month)
    return SoldVehicle(
        make=values["vehicle.make"].strip(),
        model=values["vehicle.model"].strip(),
        vin=parse_vin(values["vehicle.vin"]),
        plate=parsing.parse_plate(values["vehicle.plate"]) if is_registered(values) else None,
        hsn=parsing.parse_or_none(parse_hsn, values.get("vehicle.hsn")),
        tsn=parsing.parse_or_none(parse_tsn, values.get("vehicle.tsn")),
        first_registration=parsing.parse_month(values["vehicle.firstRegistrationMonth"]),
        mileage_km=parsing.parse_mileage(
            values.get("handover.odometerKm", values["vehicle.odometerKm"])
        ),
        inspection_due_date=inspection_month.replace(day=last_day),
        reregistration_due_date=get_reregistration_due_date(values)
        if is_registered(values)
        else None,
    )


def build_notice_outlines(values: FieldValues, kind: SaleNoticeKind) -> list[SectionOutline]:
    received_keys = values.get("handover.receivedDocuments", "").split(",")
    registration_keys = ",".join(key for key in REGISTRATION_DOCUMENTS if key in received_keys)
    values = values | {"handover.receivedDocuments": registration_keys}
    vehicle_rows = build_rows(values, IDENTITY_KEYS)
    handover_items: list[Item] = [
        *build_rows(values, ["handover.handedOverAt", "handover.receivedDocuments"]),
        clauses.CERTIFICATE_RECEIPT,
    ]
    if kind == "registrationOffice":
        return [
            ("vehicle", "Fahrzeug", [clauses.REGISTRATION_OFFICE_NOTICE, *vehicle_rows]),
            ("handover", "Übergabe und Empfangsbestätigung", handover_items),
        ]
    policy_rows = [
        build_row("insurance.insurer", "Versicherer", ""),
        build_row("insurance.policyNumber", "Versicherungsscheinnummer", ""),
    ]
    mileage_rows = build_rows(values, ["handover.odometerKm"])
    return [
        ("insurance", "Versicherungsvertrag", policy_rows),
        ("vehicle", "Fahrzeug", [clauses.INSURER_NOTICE, *vehicle_rows, *mileage_rows]),
        ("handover", "Übergabe und Empfangsbestätigung", handover_items),
    ]


async def get_sale_notice(
    session: AsyncSession, contract: Contract, kind: SaleNoticeKind
) -> ContractContent:
    """Holds signed values only. Those of an unsigned handover are lines to fill in by hand."""
    versions = await list_signed_versions(session, contract)
    if not versions:
        raise ConflictError(messages.NOT_COMPLETED)
    values = get_signed_values(versions)
    if not is_registered(values):
        raise ConflictError(messages.VEHICLE_NOT_REGISTERED)
    is_for_insurer = kind == "insurer"
    recipient = "Versicherung" if is_for_insurer else "Zulassungsbehörde"
    notice = build_draft(
        title="Veräußerungsanzeige",
        subtitle=f"an die {recipient}",
        reference=get_contract_reference(contract),
        solo_note=None,
        parties=build_parties(values),
        outlines=build_notice_outlines(values, kind),
        document_title=build_document_title("Veräußerungsanzeige", values, f"({recipient})"),
    )
    notice.is_draft = False
    notice.source_id = (
        versions[-1].insurer_notice_id if is_for_insurer else versions[-1].registration_notice_id
    )
    return notice
