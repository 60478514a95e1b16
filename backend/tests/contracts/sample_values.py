"""Field values with which a contract can be signed."""

STROKES = [[[10, 10], [160, 110], [310, 40]]]
PURCHASE_VALUES = {
    "seller.firstName": "Şeyma",
    "seller.lastName": "Yıldız",
    "seller.street": "Ahornweg 2",
    "seller.postalCode": "04109",
    "seller.city": "Leipzig",
    "seller.dateOfBirth": "1981-02-17",
    "seller.isPrivateSale": "yes",
    "seller.isRegisteredKeeper": "yes",
    "buyer.firstName": "Łucja",
    "buyer.lastName": "Żak",
    "buyer.street": "Hafenstraße 9",
    "buyer.postalCode": "18055",
    "buyer.city": "Rostock",
    "buyer.dateOfBirth": "1992-08-30",
    "vehicle.make": "Volkswagen",
    "vehicle.model": "Polo",
    "vehicle.vin": " wvwzzz1kz aw123456 ",
    "vehicle.isRegistered": "yes",
    "vehicle.plate": "L-SY 81",
    "vehicle.registrationCertificateNumber": "AB123456",
    "vehicle.firstRegistrationMonth": "2018-06",
    "vehicle.nextInspectionMonth": "2096-02",
    "vehicle.odometerKm": "80.000",
    "vehicle.mileageAccuracy": "asShown",
    "payment.price": "12,500",
    "payment.method": "cash",
    "condition.isSoleOwner": "yes",
    "condition.hadAccidentDuringOwnership": "no",
    "condition.hasKnownDefects": "no",
    "condition.hadAccidentBeforeOwnership": "unknown",
    "condition.hadOtherDamage": "no",
    "condition.hasOriginalEngine": "yes",
    "condition.hadCommercialUse": "no",
    "condition.isImport": "no",
    "condition.keeperCount": "2",
}
HANDOVER_VALUES = {
    "handover.handedOverAt": "2027-01-13T17:30",
    "handover.odometerKm": "80.040",
    "handover.receivedAmount": "12500",
    "handover.keyCount": "2",
    "handover.receivedDocuments": "serviceBook,registrationPart1,registrationPart2",
}
COMPLETE_VALUES = PURCHASE_VALUES | HANDOVER_VALUES | {"agreements.handoverTiming": "now"}
LATER_HANDOVER_VALUES = PURCHASE_VALUES | {
    "payment.deposit": "500",
    "agreements.handoverTiming": "later",
    "agreements.plannedHandoverDate": "2027-01-13",
}
