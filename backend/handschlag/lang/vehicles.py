from handschlag.lang.message import Message

VIN_INVALID = Message(
    "vinInvalid",
    de="Die FIN hat 17 Zeichen: Ziffern und Buchstaben außer I, O und Q.",
    en="A VIN has 17 characters: digits and letters other than I, O and Q.",
)
VIN_FORBIDDEN_LETTER = Message(
    "vinForbiddenLetter",
    de="Eine FIN enthält kein {letter}. Meinst du die Ziffer {digit}?",
    en="A VIN never contains the letter {letter}. Did you mean the digit {digit}?",
)
HSN_INVALID = Message(
    "hsnInvalid",
    de="Die HSN hat 4 Ziffern, zum Beispiel 0603.",
    en="An HSN has 4 digits, for example 0603.",
)
TSN_INVALID = Message(
    "tsnInvalid",
    de="Die TSN hat 3 Buchstaben oder Ziffern, zum Beispiel BJM.",
    en="A TSN has 3 letters or digits, for example BJM.",
)
