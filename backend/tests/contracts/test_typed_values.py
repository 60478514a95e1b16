import json
from datetime import datetime
from pathlib import Path
from typing import get_args

import pytest
from hypothesis import given
from hypothesis import strategies as st

from handschlag.content.contracts.catalogue import FIELD_BY_KEY, FIELDS
from handschlag.content.contracts.keys import ContractChoiceKey, ContractFieldKey
from handschlag.lang.contract_fields import CHOICE_LABELS
from handschlag.services.contracts.formatting import (
    format_amount,
    format_berlin_time,
    format_printed_value,
    format_reading,
)
from handschlag.services.contracts.parsing import (
    MAX_AMOUNT_CENTS,
    get_format_error,
    parse_amount,
    parse_mileage,
    parse_or_none,
)

TYPED_VALUES = json.loads((Path(__file__).parents[1] / "typed_values.json").read_text("utf-8"))


@pytest.mark.parametrize("row", TYPED_VALUES["amounts"], ids=lambda row: row["input"])
def test_amount_is_read_as_cents(row):
    assert parse_or_none(parse_amount, row["input"]) == row["expectedCents"]


@pytest.mark.parametrize("row", TYPED_VALUES["mileages"], ids=lambda row: row["input"])
def test_mileage_is_read_as_kilometres(row):
    assert parse_or_none(parse_mileage, row["input"]) == row["expectedKm"]


@given(st.integers(0, MAX_AMOUNT_CENTS), st.sampled_from(["de", "en"]))
def test_formatted_amount_is_read_back_unchanged(cents, locale):
    assert parse_amount(format_amount(cents, locale)) == cents


@given(st.sampled_from(FIELDS), st.text(max_size=40) | st.text("0123456789.,-T: €", max_size=20))
def test_invalid_value_is_printed_as_typed(field, text):
    printed_text = format_printed_value(field, text)

    assert get_format_error(field, text) is None or printed_text == text


def test_amount_error_shows_a_valid_example():
    assert "12.500" in get_format_error(FIELD_BY_KEY["payment.price"], "ca. 500").de


@pytest.mark.parametrize(
    ("key", "text", "locale", "expected"),
    [
        ("payment.price", "12,500", "de", "12.500,00 € · zwölftausendfünfhundert Euro"),
        ("payment.price", "1,01", "de", "1,01 € · ein Euro und ein Cent"),
        ("payment.price", "89,9", "en", "€89.90 · eighty-nine euros and ninety cents"),
        ("vehicle.odometerKm", "80,000", "de", "80.000 km"),
        ("seller.dateOfBirth", "1981-02-17", "en", "17 Feb 1981"),
        ("seller.firstName", "Erika", "de", None),
        ("payment.price", "1e5", "de", None),
    ],
)
def test_reading_is_in_the_requested_language(key, text, locale, expected):
    assert format_reading(FIELD_BY_KEY[key], text, locale) == expected


@pytest.mark.parametrize(
    ("key", "text", "expected"),
    [
        ("payment.price", "12,500", "12,500 € (in Worten: zwölftausendfünfhundert Euro)"),
        ("payment.price", "EUR 900", "EUR 900 (in Worten: neunhundert Euro)"),
        ("vehicle.odometerKm", "80 000 km", "80 000 km"),
        ("vehicle.odometerKm", "80,000", "80,000 km (80.000 km)"),
        ("vehicle.powerKw", "110", "110 kW"),
        ("handover.keyCount", "2", "2"),
        ("seller.dateOfBirth", "1981-02-17", "17.02.1981"),
        ("vehicle.nextInspectionMonth", "2028-03", "03/2028"),
        ("handover.handedOverAt", "2027-01-13T17:30", "13.01.2027, 17:30 Uhr"),
        ("handover.handedOverAt", "2027-06-30T22:30:00Z", "01.07.2027, 00:30 Uhr"),
        ("payment.method", "transfer", "Überweisung"),
        ("handover.receivedDocuments", "manual,plates", "Kennzeichenschilder, Bedienungsanleitung"),
    ],
)
def test_value_is_printed_in_german(key, text, expected):
    assert format_printed_value(FIELD_BY_KEY[key], text) == expected


@pytest.mark.parametrize(
    ("key", "valid_text", "invalid_text"),
    [
        ("payment.iban", "de89 3704 0044 0532 0130 00", "DE89 3704 0044 0532 0130 01"),
        ("payment.price", "99.999.999,99", "100.000.000"),
        ("vehicle.vin", " wvwzzz1kz aw123456 ", "WVWZZZ1KZAW12345O"),
        ("vehicle.plate", "TÖL-K 512", "TÖL-KK 512345"),
        ("vehicle.hsn", "0603", "603"),
        ("vehicle.tsn", "AAA000021", "AA"),
        ("vehicle.odometerKm", "2.000.000", "2.000.001"),
        ("vehicle.batteryHealthPercent", "100 %", "101"),
        ("vehicle.powerKw", "110 kw", "150 PS"),
        ("vehicle.firstRegistrationMonth", "2018-12", "2018-13"),
        ("seller.dateOfBirth", "2000-02-29", "2001-02-29"),
        ("seller.email", "erika@example.org", "erika@example"),
        ("seller.phone", "+49 (0)151 234-5678", "015"),
        ("handover.handedOverAt", "2027-01-13T17:30", "2027-01-13"),
        ("condition.hasKnownDefects", "no", "unknown"),
        ("payment.method", "cash", "cash,transfer"),
    ],
)
def test_format_is_validated(key, valid_text, invalid_text):
    assert get_format_error(FIELD_BY_KEY[key], valid_text) is None
    assert get_format_error(FIELD_BY_KEY[key], invalid_text) is not None


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-06-30T22:30Z", "01.07.2027, 00:30 Uhr (MESZ)"),
        ("2027-01-10T23:30Z", "11.01.2027, 00:30 Uhr (MEZ)"),
    ],
)
def test_signing_time_is_printed_in_berlin_time(timestamp, expected):
    assert format_berlin_time(datetime.fromisoformat(timestamp)) == expected


def test_catalogue_defines_every_field_key_once():
    assert sorted(field.key for field in FIELDS) == sorted(get_args(ContractFieldKey.__value__))


def test_every_choice_has_a_label():
    assert set(CHOICE_LABELS) == set(get_args(ContractChoiceKey.__value__))
