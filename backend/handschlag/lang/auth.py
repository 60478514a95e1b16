from handschlag.lang.message import Message

SIGN_IN_REQUIRED = Message(
    "signInRequired", de="Bitte melde dich erneut an.", en="Please sign in again."
)
CODE_INCORRECT = Message(
    "verificationCodeIncorrect",
    de="Der Code stimmt nicht. Prüfe die neueste E-Mail.",
    en="That code is not right. Check the latest email.",
)
CODE_EXPIRED = Message(
    "verificationCodeExpired",
    de="Der Code gilt nicht mehr. Fordere einen neuen an.",
    en="That code is no longer valid. Request a new one.",
)
CODE_MAIL_SUBJECT = Message(
    "codeMailSubject", de="{code} ist dein Handschlag-Code", en="{code} is your Handschlag code"
)
CODE_MAIL_BODY = Message(
    "codeMailBody",
    de=(
        "Hallo,\n\nmit diesem Code meldest du dich bei Handschlag an:\n\n{code}\n\n"
        "Er gilt {minutes} Minuten. Gib ihn nicht weiter, auch nicht an Käufer oder Verkäufer.\n"
        "Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.\n"
    ),
    en=(
        "Hello,\n\nuse this code to sign in to Handschlag:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. Do not share it, not even with a buyer or seller.\n"
        "If you did not request a code, you can ignore this email.\n"
    ),
)
