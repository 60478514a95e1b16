from handschlag.lang.message import Message

TOO_MANY_ENTRY_ATTACHMENTS = Message(
    "tooManyEntryAttachments",
    de="Ein Eintrag hat höchstens {max_count} Belege und Fotos, auch mit denen von deinen anderen "
    "Geräten. Entferne welche.",
    en="An entry can have at most {max_count} receipts and photos, including those from your other "
    "devices. Remove some.",
)
