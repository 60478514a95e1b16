"""Readings of typed values, and the German forms of amounts and times."""

import re
from datetime import datetime
from functools import lru_cache

from num2words import num2words

from handschlag.content.contracts.catalogue import Field
from handschlag.lang.contract_fields import CHOICE_LABELS
from handschlag.lang.message import Locale
from handschlag.services.contracts import parsing

GERMAN_SEPARATORS = str.maketrans(",.", ".,")
DATE_FORMATS: dict[Locale, str] = {"de": "%d.%m.%Y", "en": "%d %b %Y"}
DATETIME_FORMATS: dict[Locale, str] = {"de": "%d.%m.%Y, %H:%M Uhr", "en": "%d %b %Y, %H:%M"}


def format_amount(cents: int, locale: Locale) -> str:
    number = f"{cents // 100:,}.{cents % 100:02}"
    return f"{number.translate(GERMAN_SEPARATORS)} €" if locale == "de" else f"€{number}"


# num2words needs longer than the evaluation of a whole contract, and prices repeat.
@lru_cache(maxsize=4096)
def spell_quantity(count: int, unit: str, locale: Locale) -> str:
    words: str = num2words(count, lang=locale)
    if locale == "de":
        # Before a noun, "eins" loses its final letter.
        return f"{re.sub('eins$', 'ein', words)} {unit.capitalize()}"
    return f"{words} {unit}{'' if count == 1 else 's'}"


def spell_amount(total_cents: int, locale: Locale) -> str:
    euros, cents = divmod(total_cents, 100)
    words = spell_quantity(euros, "euro", locale)
    if cents == 0:
        return words
    return f"{words} {'und' if locale == 'de' else 'and'} {spell_quantity(cents, 'cent', locale)}"


def format_mileage(mileage_km: int, locale: Locale) -> str:
    text = f"{mileage_km:,} km"
    return text.translate(GERMAN_SEPARATORS) if locale == "de" else text


def format_berlin_time(instant: datetime) -> str:
    local_time = instant.astimezone(parsing.BERLIN)
    return f"{local_time:{DATETIME_FORMATS['de']}} ({'MESZ' if local_time.dst() else 'MEZ'})"


def format_reading(field: Field, text: str, locale: Locale) -> str | None:
    """Return how the server reads `text`; None if it is invalid or needs no reading."""
    if parsing.get_format_error(field, text):
        return None
    match field.type:
        case "amount":
            cents = parsing.parse_amount(text)
            return f"{format_amount(cents, locale)} · {spell_amount(cents, locale)}"
        case "mileage":
            return format_mileage(parsing.parse_mileage(text), locale)
        case "date":
            return parsing.parse_date(text).strftime(DATE_FORMATS[locale])
        case "month":
            return parsing.parse_month(text).strftime("%m/%Y")
        case "datetime":
            return parsing.parse_datetime(text).strftime(DATETIME_FORMATS[locale])
        case "choice" | "multiChoice":
            keys = parsing.parse_choices(field, text)
            return ", ".join(CHOICE_LABELS[key][locale] for key in keys)
        case _:
            return None


def format_printed_value(field: Field, text: str) -> str:
    """Return the document's text: choices and dates in German, everything else as typed.

    A number gains its unit if that was not typed, and its reading where it could be misread.
    """
    reading = format_reading(field, text, "de")
    if parsing.get_format_error(field, text):
        return text
    match field.type:
        case "amount":
            unit = "" if re.search(parsing.CURRENCY, text, re.IGNORECASE) else " €"
            return f"{text}{unit} (in Worten: {spell_amount(parsing.parse_amount(text), 'de')})"
        case "mileage":
            unit = "" if "km" in text.lower() else " km"
            return f"{text}{unit} ({reading})" if "," in text else f"{text}{unit}"
        case "integer":
            return text if field.unit.lower() in text.lower() else f"{text} {field.unit}"
        case _:
            return reading or text
