from handschlag.lang.message import Message

PASSKEYS_NOT_CONFIGURED = Message(
    "passkeysNotConfigured",
    de="Passkeys sind bei uns noch nicht eingerichtet. Nutze den Code per E-Mail.",
    en="Passkeys are not set up on our side yet. Use the email code.",
)
CHALLENGE_EXPIRED = Message(
    "passkeyChallengeExpired",
    de="Das hat zu lange gedauert. Versuch es noch einmal.",
    en="That took too long. Try again.",
)
PASSKEY_INVALID = Message(
    "passkeyInvalid",
    de="Wir konnten den Passkey nicht prüfen. Versuch es noch einmal.",
    en="We could not verify the passkey. Try again.",
)
PASSKEY_UNKNOWN = Message(
    "passkeyUnknown",
    de="Dieser Passkey gehört zu keinem Konto mehr. Melde dich mit einem Code per E-Mail an.",
    en="This passkey no longer belongs to an account. Sign in with an email code.",
)
PASSKEY_EXISTS = Message(
    "passkeyExists",
    de="Dieser Passkey ist schon eingerichtet.",
    en="This passkey is already set up.",
)
TOO_MANY_PASSKEYS = Message(
    "tooManyPasskeys",
    de="Du kannst höchstens {passkey_count} Passkeys haben. Entferne zuerst einen.",
    en="You can have at most {passkey_count} passkeys. Remove one first.",
)
