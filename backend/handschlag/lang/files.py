from handschlag.lang.message import Message

IMAGE_REQUIRED = Message(
    "unsupportedFileType",
    de="Diese Datei ist kein lesbares Bild. Möglich sind JPEG, PNG und WebP.",
    en="This file is not a readable image. Use JPEG, PNG or WebP.",
)
IMAGE_OR_PDF_REQUIRED = Message(
    "unsupportedFileType",
    de="Diese Datei ist weder ein lesbares Bild noch ein PDF. Möglich sind JPEG, PNG, WebP, PDF.",
    en="This file is neither a readable image nor a PDF. Use JPEG, PNG, WebP or PDF.",
)
PDF_REQUIRED = Message(
    "unsupportedFileType", de="Diese Datei ist kein PDF.", en="This file is not a PDF."
)
TOO_MANY_PIXELS = Message(
    "tooManyPixels",
    de="Das Bild ist zu groß. Erlaubt sind höchstens {megapixels} Megapixel.",
    en="The image is too large. The limit is {megapixels} megapixels.",
)
STORAGE_FULL = Message(
    "storageFull",
    de="Dein Speicher ist voll ({gigabytes} GB). Lösch Dokumente oder Fotos, um Platz zu schaffen.",
    en="Your storage is full ({gigabytes} GB). Delete documents or photos to make room.",
)
FILE_ID_IN_USE = Message(
    "idInUse",
    de="Diese Datei ließ sich nicht speichern. Füg sie noch einmal hinzu.",
    en="This file could not be saved. Add it again.",
)
ATTACHMENT_UNAVAILABLE = Message(
    "attachmentUnavailable",
    de="Ein Foto oder Beleg ist nicht mehr verfügbar. Entferne ihn und füg ihn neu hinzu.",
    en="A photo or receipt is no longer available. Remove it and add it again.",
)
