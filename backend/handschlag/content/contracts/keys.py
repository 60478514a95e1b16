"""The closed sets of contract keys. Each is a named enum in the OpenAPI document."""

from typing import Literal

from typing_extensions import TypeAliasType

ContractRole = TypeAliasType("ContractRole", Literal["seller", "buyer"])
ContractMode = TypeAliasType("ContractMode", Literal["solo", "live"])
ContractStage = TypeAliasType("ContractStage", Literal["purchase", "handover"])
ContractStatus = TypeAliasType(
    "ContractStatus", Literal["draft", "shared", "signing", "completed", "cancelled"]
)
ContractAction = TypeAliasType(
    "ContractAction",
    Literal[
        "invite", "removeGuest", "switchToLive", "cancel", "amend", "discardAmendment", "delete"
    ],
)
ContractEventKind = TypeAliasType(
    "ContractEventKind",
    Literal[
        "created",
        "invited",
        "joined",
        "guestRemoved",
        "switchedToLive",
        "signed",
        "signaturesCleared",
        "completed",
        "amendmentStarted",
        "amendmentDiscarded",
        "cancelled",
        "accountDeleted",
    ],
)
NextStepKey = TypeAliasType(
    "NextStepKey",
    Literal[
        "notifyRegistrationOffice",
        "notifyInsurer",
        "transferServiceHistory",
        "disableReminders",
        "addVehicle",
        "remindReregistration",
        "remindInspection",
    ],
)
SaleNoticeKind = TypeAliasType("SaleNoticeKind", Literal["registrationOffice", "insurer"])
ContractSection = TypeAliasType(
    "ContractSection",
    Literal["seller", "buyer", "vehicle", "payment", "condition", "agreements", "handover"],
)
ContractFieldType = TypeAliasType(
    "ContractFieldType",
    Literal[
        "text",
        "name",
        "multiline",
        "identifier",
        "postalCode",
        "phone",
        "email",
        "vin",
        "plate",
        "hsn",
        "tsn",
        "iban",
        "amount",
        "mileage",
        "integer",
        "date",
        "month",
        "datetime",
        "choice",
        "multiChoice",
    ],
)
ContractChoiceKey = TypeAliasType(
    "ContractChoiceKey",
    Literal[
        "yes",
        "no",
        "unknown",
        "asShown",
        "differs",
        "petrol",
        "diesel",
        "electric",
        "hybrid",
        "plugInHybrid",
        "gas",
        "other",
        "owned",
        "rented",
        "cash",
        "transfer",
        "now",
        "later",
        "registrationPart1",
        "registrationPart2",
        "plates",
        "inspectionReport",
        "serviceBook",
        "certificateOfConformity",
        "manual",
    ],
)
ContractFieldKey = TypeAliasType(
    "ContractFieldKey",
    Literal[
        "seller.firstName",
        "seller.lastName",
        "seller.street",
        "seller.postalCode",
        "seller.city",
        "seller.country",
        "seller.dateOfBirth",
        "seller.phone",
        "seller.email",
        "seller.identityDocumentNumber",
        "seller.isPrivateSale",
        "seller.isRegisteredKeeper",
        "seller.keeperExplanation",
        "buyer.firstName",
        "buyer.lastName",
        "buyer.street",
        "buyer.postalCode",
        "buyer.city",
        "buyer.country",
        "buyer.dateOfBirth",
        "buyer.phone",
        "buyer.email",
        "buyer.identityDocumentNumber",
        "vehicle.make",
        "vehicle.model",
        "vehicle.vin",
        "vehicle.isRegistered",
        "vehicle.plate",
        "vehicle.registrationCertificateNumber",
        "vehicle.firstRegistrationMonth",
        "vehicle.nextInspectionMonth",
        "vehicle.odometerKm",
        "vehicle.mileageAccuracy",
        "vehicle.totalMileageKm",
        "vehicle.fuelType",
        "vehicle.batteryOwnership",
        "vehicle.batteryHealthPercent",
        "vehicle.powerKw",
        "vehicle.hsn",
        "vehicle.tsn",
        "vehicle.accessories",
        "payment.price",
        "payment.deposit",
        "payment.method",
        "payment.dueDate",
        "payment.iban",
        "payment.accountHolder",
        "condition.isSoleOwner",
        "condition.ownershipDescription",
        "condition.hadAccidentDuringOwnership",
        "condition.accidentDuringOwnershipDescription",
        "condition.hasKnownDefects",
        "condition.knownDefectsDescription",
        "condition.hadAccidentBeforeOwnership",
        "condition.accidentBeforeOwnershipDescription",
        "condition.hadOtherDamage",
        "condition.otherDamageDescription",
        "condition.hasOriginalEngine",
        "condition.engineDescription",
        "condition.hadCommercialUse",
        "condition.commercialUseDescription",
        "condition.isImport",
        "condition.importDescription",
        "condition.keeperCount",
        "agreements.handoverTiming",
        "agreements.plannedHandoverDate",
        "agreements.reregistrationDeadlineDays",
        "agreements.additionalTerms",
        "agreements.hasTestDriven",
        "handover.handedOverAt",
        "handover.location",
        "handover.odometerKm",
        "handover.receivedAmount",
        "handover.sellerNotes",
        "handover.keyCount",
        "handover.receivedDocuments",
        "handover.buyerNotes",
    ],
)

ROLES: tuple[ContractRole, ...] = ("seller", "buyer")
OPPOSITE_ROLE: dict[ContractRole, ContractRole] = {"seller": "buyer", "buyer": "seller"}

# Typed values by field key. A field that was never set is absent.
FieldValues = dict[ContractFieldKey, str]
