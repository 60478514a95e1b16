from handschlag.lang.message import Message

TRANSFER_CODE_UNKNOWN = Message(
    "transferCodeUnknown",
    de="Diesen Code gibt es nicht oder nicht mehr. Prüfe ihn oder lass dir einen neuen geben.",
    en="This code does not exist, or no longer does. Check it or ask for a new one.",
)
TRANSFER_CODE_EXPIRED = Message(
    "transferCodeExpired",
    de="Dieser Code ist abgelaufen. Lass dir einen neuen geben.",
    en="This code has expired. Ask for a new one.",
)
TRANSFER_CODE_USED = Message(
    "transferCodeUsed",
    de="Dieser Code wurde schon verwendet. Lass dir einen neuen geben.",
    en="This code has already been used. Ask for a new one.",
)
OWN_TRANSFER_CODE = Message(
    "ownTransferCode",
    de="Das ist dein eigener Code. Die andere Seite muss ihn eingeben.",
    en="This is your own code. The other party has to enter it.",
)
SINGLE_RECIPIENT_REQUIRED = Message(
    "singleRecipientRequired",
    de="Gib entweder einen Code oder einen Vertrag an.",
    en="Give either a code or a contract.",
)
CONTRACT_SELLER_REQUIRED = Message(
    "contractSellerRequired",
    de="Nur der Verkäufer kann die Servicehistorie senden.",
    en="Only the seller can send the service history.",
)
CONTRACT_BUYER_UNAVAILABLE = Message(
    "contractBuyerUnavailable",
    de="Das geht nur bei einem abgeschlossenen Vertrag, dem der Käufer beigetreten ist.",
    en="This needs a completed contract that the buyer has joined.",
)
TRANSFER_ALREADY_RECEIVED = Message(
    "transferAlreadyReceived",
    de="Die Historie ist schon beim Käufer angekommen.",
    en="The buyer has already received the history.",
)
