from datetime import date

import pytest

from handschlag.services.contracts.evaluation import calculate_age, evaluate_values, find_warnings
from tests.contracts.sample_values import COMPLETE_VALUES, LATER_HANDOVER_VALUES


def evaluate_purchase(overrides):
    return evaluate_values(COMPLETE_VALUES | overrides, "purchase", locked_stages=[])


def test_complete_values_have_no_findings():
    evaluation = evaluate_purchase({})

    assert (evaluation.missing_keys, evaluation.errors, evaluation.warnings) == ([], {}, {})
    assert evaluation.progress.completed_count == evaluation.progress.required_count


@pytest.mark.parametrize(
    ("key", "answer", "revealed_key"),
    [
        ("seller.isRegisteredKeeper", "no", "seller.keeperExplanation"),
        ("vehicle.mileageAccuracy", "differs", "vehicle.totalMileageKm"),
        ("vehicle.fuelType", "electric", "vehicle.batteryOwnership"),
        ("condition.isSoleOwner", "no", "condition.ownershipDescription"),
        ("condition.hasKnownDefects", "yes", "condition.knownDefectsDescription"),
        ("condition.hasOriginalEngine", "no", "condition.engineDescription"),
        ("agreements.handoverTiming", "later", "agreements.plannedHandoverDate"),
    ],
)
def test_answer_reveals_a_required_field(key, answer, revealed_key):
    assert revealed_key not in evaluate_purchase({}).visible_keys
    assert evaluate_purchase({key: answer}).missing_keys == [revealed_key]


@pytest.mark.parametrize(
    ("key", "value", "error_code"),
    [
        ("seller.isPrivateSale", "no", "notPrivateSale"),
        ("payment.deposit", "12.500,01", "depositAbovePrice"),
        ("payment.price", "0", "priceIsZero"),
        ("payment.iban", "DE89 3704", "ibanInvalid"),
        ("buyer.postalCode", "1010", "postalCodeInvalid"),
        ("buyer.dateOfBirth", "2099-01-01", "dateInFuture"),
        ("vehicle.firstRegistrationMonth", "2099-01", "dateInFuture"),
    ],
)
def test_error_blocks_signing(key, value, error_code):
    evaluation = evaluate_purchase({key: value})

    assert evaluation.errors[key].code == error_code
    assert evaluation.missing_keys == [key]


def test_foreign_postal_code_is_accepted_with_a_country():
    assert (
        evaluate_purchase({"buyer.postalCode": "1010", "buyer.country": "Österreich"}).errors == {}
    )


def test_invalid_value_of_a_hidden_field_is_ignored():
    assert evaluate_purchase({"vehicle.totalMileageKm": "viel"}).missing_keys == []


@pytest.mark.parametrize(
    ("key", "value", "warning_code"),
    [
        ("vehicle.nextInspectionMonth", "2020-01", "inspectionExpired"),
        ("handover.receivedAmount", "12.000", "receivedBelowPrice"),
        ("handover.odometerKm", "79.999", "handoverMileageLower"),
    ],
)
def test_warning_does_not_block_signing(key, value, warning_code):
    evaluation = evaluate_purchase({key: value})

    assert evaluation.warnings[key].code == warning_code
    assert evaluation.missing_keys == []


def test_party_under_18_gets_a_warning():
    warnings = dict(find_warnings({"buyer.dateOfBirth": "2009-01-11"}, today=date(2027, 1, 10)))

    assert warnings["buyer.dateOfBirth"].code == "partyUnderAge"


def test_age_increases_on_the_birthday():
    assert calculate_age(date(2009, 1, 10), today=date(2027, 1, 10)) == 18


def test_inspection_is_valid_to_the_end_of_its_month():
    values = {"vehicle.nextInspectionMonth": "2027-01"}

    assert list(find_warnings(values, today=date(2027, 1, 31))) == []


def test_later_handover_fields_do_not_block_the_purchase():
    assert evaluate_values(LATER_HANDOVER_VALUES, "purchase", locked_stages=[]).missing_keys == []
