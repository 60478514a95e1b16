from handschlag.lang.message import Message

NOT_FOUND = Message(
    "notFound", de="Diesen Eintrag gibt es nicht mehr.", en="This item no longer exists."
)
PREMIUM_REQUIRED = Message(
    "premiumRequired", de="Dafür brauchst du Premium.", en="You need Premium for this."
)
RATE_LIMITED = Message(
    "rateLimited",
    de="Zu viele Versuche (höchstens {attempt_count}). Versuch es in {minutes} Min. noch einmal.",
    en="Too many attempts (at most {attempt_count}). Try again in {minutes} min.",
)
BODY_TOO_LARGE = Message(
    "bodyTooLarge",
    de="Das ist zu groß. Erlaubt sind höchstens {megabytes} MB.",
    en="This is too large. The limit is {megabytes} MB.",
)
INVALID_REQUEST = Message(
    "invalidRequest", de="Die Anfrage ist ungültig.", en="The request is not valid."
)
SERVICE_UNAVAILABLE = Message(
    "serviceUnavailable",
    de="Der Server ist gerade nicht erreichbar. Versuch es gleich noch einmal.",
    en="The server is unavailable right now. Try again in a moment.",
)
INTERNAL_ERROR = Message(
    "internalError",
    de="Bei uns ist etwas schiefgegangen. Versuch es noch einmal.",
    en="Something went wrong on our side. Try again.",
)

VALUE_REQUIRED = Message("valueRequired", de="Diese Angabe fehlt.", en="This is required.")
VALUE_INVALID = Message("valueInvalid", de="Diese Angabe ist ungültig.", en="This is not valid.")
TEXT_TOO_LONG = Message(
    "textTooLong",
    de="Erlaubt sind höchstens {max_length} Zeichen.",
    en="Use at most {max_length} characters.",
)
LIST_TOO_LONG = Message(
    "listTooLong",
    de="Erlaubt sind höchstens {max_length} Einträge.",
    en="Use at most {max_length} items.",
)
NUMBER_TOO_SMALL = Message(
    "numberTooSmall", de="Der kleinste erlaubte Wert ist {ge}.", en="The minimum is {ge}."
)
NUMBER_TOO_LARGE = Message(
    "numberTooLarge", de="Der größte erlaubte Wert ist {le}.", en="The maximum is {le}."
)
