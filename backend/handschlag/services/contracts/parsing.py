"""Parsers of typed values. Each raises InvalidValueError with the message to show."""

import re
from collections.abc import Callable
from datetime import date, datetime
from functools import lru_cache
from typing import TypeVar
from zoneinfo import ZoneInfo

from handschlag.content.contracts.catalogue import Field
from handschlag.content.contracts.keys import ContractChoiceKey
from handschlag.errors import InvalidValueError
from handschlag.lang import contract_fields as messages
from handschlag.lang.message import Message
from handschlag.schemas.vehicle_fields import (
    MAX_MILEAGE_KM,
    MAX_PLATE_LENGTH,
    compact_code,
    parse_hsn,
    parse_tsn,
    parse_vin,
)

BERLIN = ZoneInfo("Europe/Berlin")
MAX_AMOUNT_CENTS = 100_000_000 * 100 - 1

# A separator before exactly three digits groups thousands. All groups use the same separator and
# the cents use another, so that the typing error "12.500,000" is not read as 12.5 million.
WHOLE_NUMBER = (
    r"(?P<whole>[0-9]+|[1-9][0-9]{0,2}(?P<separator>[.,'’\s])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
)
CENTS = r"(?!(?P=separator))[.,](?:(?P<cents>[0-9]{1,2})|[-–—]{1,2})"
CURRENCY = r"(?:€|euro?s?)"
AMOUNT_PATTERN = re.compile(
    rf"{CURRENCY}?\s*{WHOLE_NUMBER}(?:{CENTS})?\s*{CURRENCY}?", re.IGNORECASE
)
MILEAGE_PATTERN = re.compile(rf"{WHOLE_NUMBER}\s*(?:km)?", re.IGNORECASE)
INTEGER_PATTERN = re.compile(r"(?P<whole>[0-9]+)\s*(?P<unit>\D*)")
DATE_PATTERN = re.compile(r"(?:19|20)[0-9]{2}-[0-9]{2}-[0-9]{2}")
DATETIME_PATTERN = re.compile(rf"{DATE_PATTERN.pattern}T[0-9]{{2}}:[0-9]{{2}}.*")
PLATE_PATTERN = re.compile(rf".{{1,{MAX_PLATE_LENGTH}}}")
IBAN_PATTERN = re.compile(r"DE[0-9]{20}|(?!DE)[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}")
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s.]+(?:\.[^@\s.]+)+")
PHONE_PATTERN = re.compile(r"\(?\+?(?:[\s()./–-]*[0-9]){5,20}")

ParsedT = TypeVar("ParsedT")


def match_text(pattern: re.Pattern[str], text: str, error: Message) -> re.Match[str]:
    match = pattern.fullmatch(text.strip())
    if match is None:
        raise InvalidValueError(error)
    return match


def read_whole_number(match: re.Match[str]) -> int:
    return int(re.sub(r"\D", "", match["whole"]))


# Every keystroke evaluates all amounts of its contract several times.
@lru_cache(maxsize=1024)
def parse_amount(text: str) -> int:
    """Return cents."""
    match = match_text(AMOUNT_PATTERN, text, messages.AMOUNT_INVALID)
    cents = read_whole_number(match) * 100 + int((match["cents"] or "").ljust(2, "0"))
    if cents > MAX_AMOUNT_CENTS:
        raise InvalidValueError(messages.AMOUNT_TOO_LARGE)
    return cents


def parse_mileage(text: str) -> int:
    mileage_km = read_whole_number(match_text(MILEAGE_PATTERN, text, messages.MILEAGE_INVALID))
    if mileage_km > MAX_MILEAGE_KM:
        raise InvalidValueError(messages.MILEAGE_INVALID)
    return mileage_km


def parse_integer(field: Field, text: str) -> int:
    minimum, maximum = field.bounds
    match = INTEGER_PATTERN.fullmatch(text.strip())
    if match and match["unit"].lower() in ("", field.unit.lower()):
        number = int(match["whole"])
        if minimum <= number <= maximum:
            return number
    raise InvalidValueError(messages.INTEGER_INVALID.format(minimum=minimum, maximum=maximum))


def parse_iso_text(pattern: re.Pattern[str], text: str, error: Message) -> datetime:
    try:
        return datetime.fromisoformat(match_text(pattern, text, error)[0])
    except ValueError as cause:
        raise InvalidValueError(error) from cause


def parse_date(text: str) -> date:
    return parse_iso_text(DATE_PATTERN, text, messages.DATE_INVALID).date()


def parse_month(text: str) -> date:
    """Return the first day of the month."""
    return parse_iso_text(DATE_PATTERN, f"{text.strip()}-01", messages.MONTH_INVALID).date()


def parse_datetime(text: str) -> datetime:
    """Return Berlin time. A value without an offset keeps its wall-clock time."""
    parsed = parse_iso_text(DATETIME_PATTERN, text, messages.DATETIME_INVALID)
    return parsed.astimezone(BERLIN) if parsed.tzinfo else parsed.replace(tzinfo=BERLIN)


def parse_choices(field: Field, text: str) -> list[ContractChoiceKey]:
    """Return the selected keys in catalogue order."""
    selected_keys = set(text.split(",")) if field.type == "multiChoice" else {text}
    if not selected_keys.issubset(field.choices):
        raise InvalidValueError(messages.CHOICE_INVALID)
    return [key for key in field.choices if key in selected_keys]


def parse_plate(text: str) -> str:
    return match_text(PLATE_PATTERN, text, messages.PLATE_INVALID)[0]


def parse_iban(text: str) -> str:
    iban = match_text(IBAN_PATTERN, compact_code(text), messages.IBAN_INVALID)[0]
    # ISO 13616: the first four characters move to the end, and letters count as 10 to 35.
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    if int(digits) % 97 != 1:
        raise InvalidValueError(messages.IBAN_INVALID)
    return iban


def parse_email(text: str) -> str:
    return match_text(EMAIL_PATTERN, text, messages.EMAIL_INVALID)[0]


def parse_phone(text: str) -> str:
    return match_text(PHONE_PATTERN, text, messages.PHONE_INVALID)[0]


PARSER_BY_TYPE: dict[str, Callable[[str], object]] = {
    "amount": parse_amount,
    "mileage": parse_mileage,
    "date": parse_date,
    "month": parse_month,
    "datetime": parse_datetime,
    "vin": parse_vin,
    "plate": parse_plate,
    "hsn": parse_hsn,
    "tsn": parse_tsn,
    "iban": parse_iban,
    "email": parse_email,
    "phone": parse_phone,
}


def get_format_error(field: Field, text: str) -> Message | None:
    try:
        if field.choices:
            parse_choices(field, text)
        elif field.type == "integer":
            parse_integer(field, text)
        elif field.type in PARSER_BY_TYPE:
            PARSER_BY_TYPE[field.type](text)
    except InvalidValueError as error:
        return error.message
    return None


def parse_or_none(parse: Callable[[str], ParsedT], text: str | None) -> ParsedT | None:
    """Return None if `text` is absent or invalid."""
    try:
        return parse(text) if text else None
    except InvalidValueError:
        return None
