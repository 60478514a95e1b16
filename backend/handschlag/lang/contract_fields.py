"""Errors, warnings and readings of contract fields."""

from handschlag.content.contracts.keys import ContractChoiceKey
from handschlag.lang.message import Locale, Message

AMOUNT_INVALID = Message(
    "amountInvalid",
    de="Gib einen Betrag ein, zum Beispiel 12.500 oder 89,90.",
    en="Enter an amount, for example 12,500 or 89.90.",
)
AMOUNT_TOO_LARGE = Message(
    "amountTooLarge",
    de="Der Betrag muss unter 100 Millionen Euro liegen.",
    en="The amount must be below 100 million euros.",
)
MILEAGE_INVALID = Message(
    "mileageInvalid",
    de="Gib 0 bis 2.000.000 km ein, zum Beispiel 80.000.",
    en="Enter 0 to 2,000,000 km, for example 80,000.",
)
INTEGER_INVALID = Message(
    "integerInvalid",
    de="Gib eine ganze Zahl von {minimum} bis {maximum} ein.",
    en="Enter a whole number from {minimum} to {maximum}.",
)
DATE_INVALID = Message(
    "dateInvalid",
    de="Gib ein Datum ein, zum Beispiel 27.09.1994.",
    en="Enter a date, such as 27/09/1994.",
)
MONTH_INVALID = Message(
    "monthInvalid",
    de="Gib Monat und Jahr ein, zum Beispiel 03.2019.",
    en="Enter month and year, such as 03/2019.",
)
DATETIME_INVALID = Message(
    "datetimeInvalid", de="Wähl Datum und Uhrzeit.", en="Choose a date and time."
)
CHOICE_INVALID = Message(
    "choiceInvalid", de="Wähl eine der Antworten.", en="Choose one of the answers."
)
PLATE_INVALID = Message(
    "plateInvalid",
    de="Ein Kennzeichen hat höchstens 12 Zeichen, zum Beispiel TÖL-K 512.",
    en="A plate has at most 12 characters, for example TÖL-K 512.",
)
IBAN_INVALID = Message(
    "ibanInvalid",
    de="Diese IBAN ist unvollständig oder hat einen Tippfehler.",
    en="This IBAN is incomplete or has a typo.",
)
EMAIL_INVALID = Message(
    "emailInvalid",
    de="Gib eine Adresse wie name@beispiel.de ein.",
    en="Enter an address like name@example.com.",
)
PHONE_INVALID = Message(
    "phoneInvalid",
    de="Gib eine Nummer wie 0151 2345678 ein.",
    en="Enter a number like +49 151 2345678.",
)
POSTAL_CODE_INVALID = Message(
    "postalCodeInvalid",
    de="Eine deutsche Postleitzahl hat 5 Ziffern. Gib sonst auch das Land an.",
    en="A German postcode has 5 digits. For any other, enter the country too.",
)
DATE_IN_FUTURE = Message(
    "dateInFuture", de="Das liegt in der Zukunft.", en="This is in the future."
)
PRICE_IS_ZERO = Message(
    "priceIsZero", de="Der Kaufpreis muss über 0 € liegen.", en="The price must be above €0."
)
DEPOSIT_ABOVE_PRICE = Message(
    "depositAbovePrice",
    de="Die Anzahlung darf nicht höher sein als der Kaufpreis.",
    en="The deposit cannot be higher than the price.",
)
NOT_A_PRIVATE_SALE = Message(
    "notPrivateSale",
    de="Diese Vorlage passt nur für Privatverkäufe. Wer gewerblich verkauft, darf die Haftung "
    "für Mängel gegenüber Verbrauchern nicht ausschließen.",
    en="This template only fits private sales. A trader cannot exclude liability for defects "
    "when selling to a consumer.",
)

PARTY_UNDER_AGE = Message(
    "partyUnderAge",
    de="Wer unter 18 ist, braucht für den Vertrag die Zustimmung der gesetzlichen Vertreter.",
    en="A person under 18 needs their legal guardians' consent to this contract.",
)
INSPECTION_EXPIRED = Message(
    "inspectionExpired",
    de="Die Hauptuntersuchung ist abgelaufen.",
    en="The roadworthiness inspection (HU) has expired.",
)
RECEIVED_BELOW_PRICE = Message(
    "receivedBelowPrice",
    de="Der erhaltene Betrag liegt {amount_de} unter dem Kaufpreis. Zähl die Anzahlung mit.",
    en="The amount received is {amount_en} below the price. Count the deposit too.",
)
HANDOVER_MILEAGE_LOWER = Message(
    "handoverMileageLower",
    de="Der Kilometerstand bei der Übergabe ist niedriger als der im Kaufvertrag.",
    en="The mileage at handover is lower than the one in the purchase contract.",
)

CHOICE_LABELS: dict[ContractChoiceKey, dict[Locale, str]] = {
    "yes": {"de": "Ja", "en": "Yes"},
    "no": {"de": "Nein", "en": "No"},
    "unknown": {"de": "Nicht bekannt", "en": "Unknown"},
    "asShown": {"de": "Entspricht dem Kilometerstand", "en": "As shown"},
    "differs": {"de": "Weicht vom Kilometerstand ab", "en": "Differs from the odometer"},
    "petrol": {"de": "Benzin", "en": "Petrol"},
    "diesel": {"de": "Diesel", "en": "Diesel"},
    "electric": {"de": "Elektro", "en": "Electric"},
    "hybrid": {"de": "Hybrid", "en": "Hybrid"},
    "plugInHybrid": {"de": "Plug-in-Hybrid", "en": "Plug-in hybrid"},
    "gas": {"de": "Gas (LPG oder CNG)", "en": "Gas (LPG or CNG)"},
    "other": {"de": "Sonstiges", "en": "Other"},
    "owned": {"de": "Eigentum, wird mitverkauft", "en": "Owned, part of the sale"},
    "rented": {"de": "Gemietet", "en": "Rented"},
    "cash": {"de": "Barzahlung", "en": "Cash"},
    "transfer": {"de": "Überweisung", "en": "Bank transfer"},
    "now": {"de": "Bei Vertragsschluss", "en": "At signing"},
    "later": {"de": "Zu einem späteren Termin", "en": "At a later date"},
    "registrationPart1": {
        "de": "Zulassungsbescheinigung Teil I",
        "en": "Registration certificate part I",
    },
    "registrationPart2": {
        "de": "Zulassungsbescheinigung Teil II",
        "en": "Registration certificate part II",
    },
    "plates": {"de": "Kennzeichenschilder", "en": "Number plates"},
    "inspectionReport": {"de": "Bericht der letzten Hauptuntersuchung", "en": "HU report"},
    "serviceBook": {"de": "Serviceheft", "en": "Service book"},
    "certificateOfConformity": {
        "de": "Übereinstimmungsbescheinigung (CoC)",
        "en": "Certificate of conformity (CoC)",
    },
    "manual": {"de": "Bedienungsanleitung", "en": "Owner's manual"},
}
