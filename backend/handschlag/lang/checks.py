from handschlag.lang.message import Message

TOO_MANY_ITEMS = Message(
    "tooManyCheckItems",
    de="Ein Check hat höchstens {max_count} Punkte.",
    en="A check has at most {max_count} items.",
)
TOO_MANY_ITEM_PHOTOS = Message(
    "tooManyCheckItemPhotos",
    de="Pro Punkt sind höchstens {max_count} Fotos möglich. Entferne eines.",
    en="An item can have at most {max_count} photos. Remove one.",
)
