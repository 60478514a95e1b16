"""The contract's fields in display order, each with the label that the German document prints."""

from dataclasses import dataclass
from functools import cached_property
from typing import cast

from handschlag.content.contracts.keys import (
    ContractChoiceKey,
    ContractFieldKey,
    ContractFieldType,
    ContractRole,
    ContractSection,
)

Choices = tuple[ContractChoiceKey, ...]

YES_NO: Choices = ("yes", "no")
YES_NO_UNKNOWN: Choices = ("yes", "no", "unknown")
FUEL_TYPES: Choices = ("petrol", "diesel", "electric", "hybrid", "plugInHybrid", "gas", "other")
REGISTRATION_DOCUMENTS: Choices = ("registrationPart1", "registrationPart2", "plates")
OTHER_DOCUMENTS: Choices = ("inspectionReport", "serviceBook", "certificateOfConformity", "manual")
DEFAULT_REREGISTRATION_DAYS = 7


@dataclass(frozen=True)
class Field:
    key: ContractFieldKey
    type: ContractFieldType
    label: str
    is_required: bool = True
    role: ContractRole = "seller"
    choices: Choices = ()
    visible_when: tuple[ContractFieldKey, ContractChoiceKey] | None = None
    # `bounds` (inclusive) and `unit` apply to the type "integer".
    bounds: tuple[int, int] = (0, 0)
    unit: str = ""
    default_value: str | None = None
    # Copied from the user's last contract.
    is_personal: bool = False

    @cached_property
    def section(self) -> ContractSection:
        return cast(ContractSection, self.key.partition(".")[0])


def get_party_key(role: ContractRole, name: str) -> ContractFieldKey:
    return cast(ContractFieldKey, f"{role}.{name}")


def define_party_fields(role: ContractRole) -> list[Field]:
    def define_field(
        name: str,
        field_type: ContractFieldType,
        label: str,
        *,
        is_required: bool = True,
        is_personal: bool = True,
    ) -> Field:
        key = get_party_key(role, name)
        return Field(key, field_type, label, is_required, role, is_personal=is_personal)

    return [
        define_field("firstName", "name", "Vorname"),
        define_field("lastName", "name", "Nachname"),
        define_field("street", "text", "Straße"),
        define_field("postalCode", "postalCode", "Postleitzahl"),
        define_field("city", "name", "Ort"),
        define_field("country", "name", "Land", is_required=False),
        define_field("dateOfBirth", "date", "Geburtsdatum"),
        define_field("phone", "phone", "Telefon", is_required=False),
        define_field("email", "email", "E-Mail", is_required=False),
        define_field(
            "identityDocumentNumber",
            "identifier",
            "Ausweisnummer",
            is_required=False,
            is_personal=False,
        ),
    ]


def define_declaration(
    key: ContractFieldKey,
    label: str,
    choices: Choices,
    adverse_answer: ContractChoiceKey,
    description_key: ContractFieldKey,
    description_label: str,
) -> list[Field]:
    """Define a question, and the description that `adverse_answer` reveals."""
    return [
        Field(key, "choice", label, choices=choices),
        Field(description_key, "multiline", description_label, visible_when=(key, adverse_answer)),
    ]


# fmt: off
FIELDS = [
    *define_party_fields("seller"),
    Field("seller.isPrivateSale", "choice", "Privatverkauf", choices=YES_NO),
    *define_declaration(
        "seller.isRegisteredKeeper", "Verkäufer ist eingetragener Halter", YES_NO,
        "no", "seller.keeperExplanation", "Erläuterung zum Halter"),

    *define_party_fields("buyer"),

    Field("vehicle.make", "name", "Hersteller"),
    Field("vehicle.model", "text", "Modell"),
    Field("vehicle.vin", "vin", "Fahrzeug-Identifizierungsnummer"),
    Field("vehicle.isRegistered", "choice", "Zugelassen", choices=YES_NO),
    Field("vehicle.plate", "plate", "Amtliches Kennzeichen",
          visible_when=("vehicle.isRegistered", "yes")),
    Field("vehicle.registrationCertificateNumber", "identifier",
          "Nr. der Zulassungsbescheinigung Teil II"),
    Field("vehicle.firstRegistrationMonth", "month", "Erstzulassung"),
    Field("vehicle.nextInspectionMonth", "month", "Nächste Hauptuntersuchung"),
    Field("vehicle.odometerKm", "mileage", "Angezeigter Kilometerstand"),
    Field("vehicle.mileageAccuracy", "choice", "Gesamtfahrleistung",
          choices=("asShown", "differs", "unknown")),
    Field("vehicle.totalMileageKm", "mileage", "Tatsächliche Gesamtfahrleistung",
          visible_when=("vehicle.mileageAccuracy", "differs")),
    Field("vehicle.fuelType", "choice", "Antrieb", is_required=False, choices=FUEL_TYPES),
    Field("vehicle.batteryOwnership", "choice", "Antriebsbatterie", choices=("owned", "rented"),
          visible_when=("vehicle.fuelType", "electric")),
    Field("vehicle.batteryHealthPercent", "integer", "Restkapazität der Antriebsbatterie",
          is_required=False, bounds=(0, 100), unit="%",
          visible_when=("vehicle.fuelType", "electric")),
    Field("vehicle.powerKw", "integer", "Leistung", is_required=False, bounds=(1, 2000), unit="kW"),
    Field("vehicle.hsn", "hsn", "Herstellerschlüsselnummer (HSN)", is_required=False),
    Field("vehicle.tsn", "tsn", "Typschlüsselnummer (TSN)", is_required=False),
    Field("vehicle.accessories", "multiline", "Mitverkauftes Zubehör", is_required=False),

    Field("payment.price", "amount", "Kaufpreis"),
    Field("payment.deposit", "amount", "Anzahlung", is_required=False),
    Field("payment.method", "choice", "Zahlungsweise", choices=("cash", "transfer", "other")),
    Field("payment.dueDate", "date", "Zahlbar bis", is_required=False),
    Field("payment.iban", "iban", "IBAN", is_required=False),
    Field("payment.accountHolder", "name", "Kontoinhaber", is_required=False),

    *define_declaration(
        "condition.isSoleOwner", "Alleiniges Eigentum, frei von Rechten Dritter", YES_NO,
        "no", "condition.ownershipDescription", "Eigentumsverhältnisse"),
    *define_declaration(
        "condition.hadAccidentDuringOwnership", "Unfallschaden in seiner Besitzzeit", YES_NO,
        "yes", "condition.accidentDuringOwnershipDescription", "Art und Umfang des Unfallschadens"),
    *define_declaration(
        "condition.hasKnownDefects", "Bekannte Mängel", YES_NO,
        "yes", "condition.knownDefectsDescription", "Beschreibung der Mängel"),
    *define_declaration(
        "condition.hadAccidentBeforeOwnership", "Unfallschaden vor seiner Besitzzeit",
        YES_NO_UNKNOWN,
        "yes", "condition.accidentBeforeOwnershipDescription", "Art und Umfang des Vorschadens"),
    *define_declaration(
        "condition.hadOtherDamage", "Sonstige Schäden (etwa Hagel, Wasser)", YES_NO_UNKNOWN,
        "yes", "condition.otherDamageDescription", "Beschreibung der sonstigen Schäden"),
    *define_declaration(
        "condition.hasOriginalEngine", "Originalmotor", YES_NO_UNKNOWN,
        "no", "condition.engineDescription", "Angaben zum Motor"),
    *define_declaration(
        "condition.hadCommercialUse", "Gewerbliche Nutzung (etwa Taxi, Mietwagen)", YES_NO_UNKNOWN,
        "yes", "condition.commercialUseDescription", "Art der gewerblichen Nutzung"),
    *define_declaration(
        "condition.isImport", "Importfahrzeug", YES_NO_UNKNOWN,
        "yes", "condition.importDescription", "Angaben zum Import"),
    Field("condition.keeperCount", "integer", "Zahl der Halter (mit dem Verkäufer)",
          bounds=(1, 99)),

    Field("agreements.handoverTiming", "choice", "Übergabe", choices=("now", "later")),
    Field("agreements.plannedHandoverDate", "date", "Vereinbarter Übergabetag",
          visible_when=("agreements.handoverTiming", "later")),
    Field("agreements.reregistrationDeadlineDays", "integer", "Frist zur Ummeldung",
          is_required=False, bounds=(1, 90), default_value=str(DEFAULT_REREGISTRATION_DAYS),
          visible_when=("vehicle.isRegistered", "yes")),
    Field("agreements.additionalTerms", "multiline", "Besondere Vereinbarungen", is_required=False),
    Field("agreements.hasTestDriven", "choice", "Probefahrt durch den Käufer", is_required=False,
          role="buyer", choices=YES_NO),

    Field("handover.handedOverAt", "datetime", "Zeitpunkt der Übergabe"),
    Field("handover.location", "text", "Ort der Übergabe", is_required=False),
    Field("handover.odometerKm", "mileage", "Kilometerstand bei Übergabe"),
    Field("handover.receivedAmount", "amount", "Insgesamt erhaltener Betrag"),
    Field("handover.sellerNotes", "multiline", "Anmerkungen des Verkäufers", is_required=False),
    Field("handover.keyCount", "integer", "Erhaltene Schlüssel", role="buyer", bounds=(0, 20)),
    Field("handover.receivedDocuments", "multiChoice", "Erhaltene Unterlagen", role="buyer",
          choices=REGISTRATION_DOCUMENTS + OTHER_DOCUMENTS),
    Field("handover.buyerNotes", "multiline", "Anmerkungen des Käufers", is_required=False,
          role="buyer"),
]
# fmt: on

FIELD_BY_KEY = {field.key: field for field in FIELDS}
SECTIONS = list(dict.fromkeys(field.section for field in FIELDS))
