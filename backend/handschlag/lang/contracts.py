"""Refusals of contract actions."""

from handschlag.lang.message import Message

CONTRACT_NOT_FOUND = Message(
    "notFound",
    de="Diesen Vertrag gibt es nicht, oder du hast keinen Zugriff mehr darauf.",
    en="This contract does not exist, or you no longer have access to it.",
)
WRONG_ROLE = Message(
    "wrongRole",
    de="Das kann nur die andere Seite ausfüllen oder unterschreiben.",
    en="Only the other party can fill in or sign this.",
)
HOST_ONLY = Message(
    "hostOnly",
    de="Das kann nur, wer den Vertrag angelegt hat.",
    en="Only the person who started the contract can do this.",
)
CONTRACT_CANCELLED = Message(
    "contractCancelled", de="Dieser Vertrag wurde abgebrochen.", en="This contract was cancelled."
)
CONTRACT_READ_ONLY = Message(
    "contractReadOnly",
    de="Die andere Seite hat ihr Konto gelöscht. Du kannst den Vertrag nur noch lesen.",
    en="The other party deleted their account. You can only read this contract now.",
)
STAGE_LOCKED = Message(
    "stageLocked",
    de="Ihr habt beide unterschrieben. Diese Angabe ist jetzt gesperrt.",
    en="You have both signed. This entry is now locked.",
)
ALREADY_SIGNED = Message(
    "alreadySigned",
    de="Das geht nicht mehr, weil ihr beide unterschrieben habt.",
    en="This is no longer possible because you have both signed.",
)
HANDOVER_TIMING_FIXED = Message(
    "handoverTimingFixed",
    de="Ob die Übergabe sofort oder später ist, lässt sich nicht mehr ändern.",
    en="Whether the handover is now or later can no longer be changed.",
)
CONTRACT_IN_USE = Message(
    "contractInUse",
    de="Löschen kannst du nur ungeteilte Entwürfe und abgebrochene Verträge.",
    en="You can only delete unshared drafts and cancelled contracts.",
)
SUGGESTIONS_NOT_ALLOWED = Message(
    "suggestionsNotAllowed",
    de="Vorschläge kann nur der Käufer machen, und nur für Angaben des Verkäufers.",
    en="Only the buyer can make suggestions, and only for the seller's entries.",
)

INVITE_INVALID = Message(
    "inviteInvalid",
    de="Dieser Code stimmt nicht oder gilt nicht mehr. Prüf ihn oder lass dir einen neuen geben.",
    en="This code is wrong or no longer valid. Check it or ask for a new one.",
)
INVITE_EXPIRED = Message(
    "inviteExpired",
    de="Dieser Code ist abgelaufen. Lass dir einen neuen geben.",
    en="This code has expired. Ask for a new one.",
)
OWN_INVITE = Message(
    "ownInvite",
    de="Das ist dein eigener Code. Gib ihn der anderen Seite.",
    en="This is your own code. Give it to the other party.",
)
GUEST_ALREADY_JOINED = Message(
    "guestAlreadyJoined",
    de="Diesem Vertrag ist schon jemand beigetreten.",
    en="Someone has already joined this contract.",
)
GUEST_MISSING = Message(
    "guestMissing",
    de="Die andere Seite ist dem Vertrag noch nicht beigetreten.",
    en="The other party has not joined the contract yet.",
)
CONTRACT_IS_SOLO = Message(
    "contractIsSolo",
    de="Stell den Vertrag zuerst auf zwei Handys um.",
    en="Switch the contract to two phones first.",
)
CONTRACT_IS_LIVE = Message(
    "contractIsLive",
    de="Der Vertrag läuft schon auf zwei Handys.",
    en="The contract already uses two phones.",
)

FIELDS_MISSING = Message(
    "fieldsMissing",
    de="Vor der Unterschrift fehlen noch Angaben, oder eine Angabe ist ungültig.",
    en="Some entries are missing or not valid. Complete them before signing.",
)
CONTENT_CHANGED = Message(
    "contentChanged",
    de="Der Vertrag wurde inzwischen geändert. Bitte prüf ihn noch einmal.",
    en="The contract has changed in the meantime. Please review it again.",
)
SIGNATURE_TOO_SHORT = Message(
    "signatureTooShort",
    de="Ein Punkt reicht nicht. Unterschreib mit deinem Namen.",
    en="A dot is not enough. Sign with your name.",
)
SIGNATURE_TOO_LONG = Message(
    "signatureTooLong",
    de="Die Unterschrift ist zu lang (höchstens {point_count} Punkte). Versuch es noch einmal.",
    en="The signature is too long (at most {point_count} points). Try again.",
)
NOT_COMPLETED = Message(
    "notCompleted",
    de="Das geht erst, wenn ihr beide den Kaufvertrag unterschrieben habt.",
    en="You both need to sign the purchase contract first.",
)
AMENDMENT_OPEN = Message(
    "amendmentOpen",
    de="Unterschreibt oder verwerft zuerst die offene Vertragsänderung.",
    en="Sign or discard the open amendment first.",
)
NO_AMENDMENT = Message(
    "noAmendment", de="Es gibt keine offene Vertragsänderung.", en="There is no open amendment."
)
HANDOVER_SIGNED = Message(
    "handoverSigned",
    de="Nach der unterschriebenen Übergabe lässt sich der Vertrag nicht mehr ändern.",
    en="The contract cannot be amended once the handover is signed.",
)
NO_SEPARATE_HANDOVER = Message(
    "noSeparateHandover",
    de="Bei diesem Vertrag steht die Übergabe im Kaufvertrag selbst.",
    en="In this contract the handover is part of the purchase contract itself.",
)
VEHICLE_NOT_REGISTERED = Message(
    "vehicleNotRegistered",
    de="Für ein abgemeldetes Fahrzeug ist keine Verkaufsmeldung nötig.",
    en="A deregistered vehicle needs no sale notice.",
)
