"""Invented values for every contract field that can be required."""

from datetime import timedelta

from handschlag.clock import get_current_time
from handschlag.content.contracts.keys import FieldValues
from handschlag.schemas.contracts.events import FieldUpdateRequest
from handschlag.services.contracts import state
from handschlag.services.contracts.changes import Change
from handschlag.services.contracts.fields import store_field
from handschlag.services.contracts.parsing import BERLIN
from handschlag.services.contracts.values import get_values

SAMPLE_VALUES: FieldValues = {
    "seller.firstName": "Erika",
    "seller.lastName": "Brandt",
    "seller.street": "Lindenstraße 14",
    "seller.postalCode": "83646",
    "seller.city": "Bad Tölz",
    "seller.dateOfBirth": "1979-04-12",
    "seller.isPrivateSale": "yes",
    "seller.isRegisteredKeeper": "yes",
    "seller.keeperExplanation": "Das Fahrzeug ist auf meinen Ehemann zugelassen.",
    "buyer.firstName": "Jonas",
    "buyer.lastName": "Keller",
    "buyer.street": "Am Mühlbach 3",
    "buyer.postalCode": "81371",
    "buyer.city": "München",
    "buyer.dateOfBirth": "1994-09-27",
    "vehicle.make": "Volkswagen",
    "vehicle.model": "Golf 1.5 TSI",
    "vehicle.vin": "WVWZZZAUZKW123456",
    "vehicle.isRegistered": "yes",
    "vehicle.plate": "TÖL-K 512",
    "vehicle.registrationCertificateNumber": "FK482913",
    "vehicle.firstRegistrationMonth": "2019-03",
    "vehicle.odometerKm": "84.200",
    "vehicle.mileageAccuracy": "asShown",
    "vehicle.totalMileageKm": "112.000",
    "vehicle.batteryOwnership": "owned",
    "payment.price": "12.500",
    "payment.method": "cash",
    "condition.isSoleOwner": "yes",
    "condition.ownershipDescription": "Miteigentum meines Ehemanns, der dem Verkauf zustimmt.",
    "condition.hadAccidentDuringOwnership": "no",
    "condition.accidentDuringOwnershipDescription": "Stoßfänger hinten 2023 ersetzt.",
    "condition.hasKnownDefects": "no",
    "condition.knownDefectsDescription": "Die Klimaanlage kühlt nur schwach.",
    "condition.hadAccidentBeforeOwnership": "unknown",
    "condition.accidentBeforeOwnershipDescription": "Kotflügel vorn rechts nachlackiert.",
    "condition.hadOtherDamage": "no",
    "condition.otherDamageDescription": "Leichte Hageldellen auf dem Dach.",
    "condition.hasOriginalEngine": "yes",
    "condition.engineDescription": "Austauschmotor seit 60.000 km.",
    "condition.hadCommercialUse": "no",
    "condition.commercialUseDescription": "Im ersten Jahr Mietwagen.",
    "condition.isImport": "no",
    "condition.importDescription": "EU-Neuwagen aus Dänemark.",
    "condition.keeperCount": "2",
    "agreements.handoverTiming": "now",
    "handover.keyCount": "2",
    "handover.receivedDocuments": "registrationPart1,registrationPart2,plates,inspectionReport",
}


def build_sample_values(current_values: FieldValues) -> FieldValues:
    """The handover's samples agree with the current price and mileage."""
    now = get_current_time().astimezone(BERLIN)
    values = SAMPLE_VALUES | current_values
    return SAMPLE_VALUES | {
        "vehicle.nextInspectionMonth": f"{now + timedelta(days=420):%Y-%m}",
        "agreements.plannedHandoverDate": f"{now + timedelta(days=4):%Y-%m-%d}",
        "handover.handedOverAt": f"{now:%Y-%m-%dT%H:%M}",
        "handover.odometerKm": values["vehicle.odometerKm"],
        "handover.receivedAmount": values["payment.price"],
    }


async def store_values(change: Change, values: FieldValues) -> None:
    """Write fields of either role, as the app's updates would."""
    for key, value in values.items():
        request = FieldUpdateRequest(
            contract_id=change.contract.id,
            field_key=key,
            value=value,
            updated_at=get_current_time(),
        )
        await store_field(change, request)


async def fill_required_fields(change: Change) -> None:
    """Fill the stage that is to be signed next. A sample answer can reveal another field."""
    while True:
        values = get_values(change.contract.fields)
        missing_keys = state.evaluate_contract(change.contract, values).missing_keys
        empty_keys = [key for key in missing_keys if key not in values]
        if not empty_keys:
            return
        sample_values = build_sample_values(values)
        await store_values(change, {key: sample_values[key] for key in empty_keys})
