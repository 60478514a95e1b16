"""Normalization and validation of the values in a registration certificate."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from handschlag.errors import InvalidValueError
from handschlag.lang.vehicles import HSN_INVALID, TSN_INVALID, VIN_FORBIDDEN_LETTER, VIN_INVALID
from handschlag.schemas.base import NO_NUL_PATTERN

MAX_PLATE_LENGTH = 12
MAX_MILEAGE_KM = 2_000_000
DIGIT_BY_FORBIDDEN_VIN_LETTER = {"I": "1", "O": "0", "Q": "0"}


def compact_code(text: str) -> str:
    return "".join(text.split()).upper()


def parse_vin(text: str) -> str:
    """No check digit is enforced, because European manufacturers need not use one."""
    vin = compact_code(text)
    if not re.fullmatch(r"[A-Z0-9]{17}", vin):
        raise InvalidValueError(VIN_INVALID)
    for letter, digit in DIGIT_BY_FORBIDDEN_VIN_LETTER.items():
        if letter in vin:
            raise InvalidValueError(VIN_FORBIDDEN_LETTER.format(letter=letter, digit=digit))
    return vin


def parse_hsn(text: str) -> str:
    hsn = compact_code(text)
    if not re.fullmatch(r"[0-9]{4}", hsn):
        raise InvalidValueError(HSN_INVALID)
    return hsn


def parse_tsn(text: str) -> str:
    """Accept the TSN or all of field 2.2, where five characters and a check digit follow it."""
    tsn = compact_code(text)
    if not re.fullmatch(r"[A-Z0-9]{3}([A-Z0-9]{5,6})?", tsn):
        raise InvalidValueError(TSN_INVALID)
    return tsn[:3]


Vin = Annotated[str, AfterValidator(parse_vin)]
Hsn = Annotated[str, AfterValidator(parse_hsn)]
Tsn = Annotated[str, AfterValidator(parse_tsn)]
Plate = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_PLATE_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
MileageKm = Annotated[int, Field(ge=0, le=MAX_MILEAGE_KM)]
