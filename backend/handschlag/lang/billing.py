from handschlag.lang.message import Message

RECEIPT_INVALID = Message(
    "receiptInvalid",
    de="Der Store hat diesen Kauf nicht bestätigt.",
    en="The store did not confirm this purchase.",
)
RECEIPT_EXPIRED = Message(
    "receiptExpired",
    de="Dieses Abo ist abgelaufen oder wurde erstattet.",
    en="This subscription has expired or was refunded.",
)
RECEIPT_IN_USE = Message(
    "receiptInUse",
    de="Dieses Abo gehört zu einem anderen Handschlag-Konto. Melde dich mit diesem Konto an.",
    en="This subscription belongs to another Handschlag account. Sign in with that account.",
)
PURCHASE_PENDING = Message(
    "purchasePending",
    de="Die Zahlung steht noch aus. Premium startet, sobald der Store sie bestätigt.",
    en="The payment is still pending. Premium starts once the store confirms it.",
)
TEST_PURCHASE_REFUSED = Message(
    "testPurchaseRefused",
    de="Testkäufe schalten Premium hier nicht frei.",
    en="Test purchases do not unlock Premium here.",
)
STORE_NOT_CONFIGURED = Message(
    "storeNotConfigured",
    de="Käufe über diesen Store sind bei uns noch nicht eingerichtet.",
    en="Purchases through this store are not set up on our side yet.",
)
STORE_UNAVAILABLE = Message(
    "storeUnavailable",
    de="Der Store antwortet gerade nicht. Versuch es gleich noch einmal.",
    en="The store is not responding right now. Try again in a moment.",
)
