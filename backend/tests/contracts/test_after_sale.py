import pytest

from tests.contracts.sample_values import HANDOVER_VALUES
from tests.contracts.support import fill_fields, get_texts, sign_all
from tests.support.clients import get_error


@pytest.fixture
async def deregistered_sale(seller, buyer, filled_contract):
    await seller.edit({"vehicle.isRegistered": "no"})
    await sign_all(seller, buyer)


async def test_sold_vehicle_has_the_garages_formats(buyer, completed_contract):
    assert (await buyer.read())["soldVehicle"] == {
        "make": "Volkswagen",
        "model": "Polo",
        "vin": "WVWZZZ1KZAW123456",
        "plate": "L-SY 81",
        "hsn": None,
        "tsn": None,
        "firstRegistration": "2018-06-01",
        "mileageKm": 80_040,
        "inspectionDueDate": "2096-02-29",
        "reregistrationDueDate": "2027-01-20",
    }


async def test_sold_vehicle_ignores_an_unsigned_handover(seller, buyer, pending_handover):
    await fill_fields(HANDOVER_VALUES, seller, buyer)

    assert (await buyer.read())["soldVehicle"]["mileageKm"] == 80_000


@pytest.mark.parametrize("is_done", [True, False])
async def test_next_step_keeps_its_last_state(buyer, completed_contract, is_done):
    await buyer.request("PUT", "/next-steps/addVehicle", json={"isDone": True})

    await buyer.request("PUT", "/next-steps/addVehicle", json={"isDone": is_done})

    assert (await buyer.read())["nextSteps"][0] == {"key": "addVehicle", "isDone": is_done}


async def test_other_partys_step_cannot_be_set(seller, completed_contract):
    response = await seller.request("PUT", "/next-steps/addVehicle", json={"isDone": True})

    assert get_error(response) == (403, "wrongRole")


async def test_deregistered_vehicle_has_no_notice_steps(seller, deregistered_sale):
    steps = (await seller.read())["nextSteps"]

    assert [step["key"] for step in steps] == ["transferServiceHistory", "disableReminders"]


async def test_deregistered_vehicle_has_no_notice(seller, deregistered_sale):
    response = await seller.request("GET", "/notices/insurer")

    assert get_error(response) == (409, "vehicleNotRegistered")


async def test_notice_needs_a_completed_contract(seller):
    assert get_error(await seller.request("GET", "/notices/insurer")) == (409, "notCompleted")


@pytest.mark.parametrize("kind", ["registrationOffice", "insurer"])
async def test_notice_names_vehicle_buyer_and_handover(seller, completed_contract, kind):
    texts = get_texts(await seller.read(f"/notices/{kind}"))

    assert texts["vehicle.plate"] == "L-SY 81"
    assert (texts["buyer.street"], texts["buyer.city"]) == ("Hafenstraße 9", "18055 Rostock")
    assert texts["handover.handedOverAt"] == "13.01.2027, 17:30 Uhr"
    assert "clause.certificateReceipt" in texts


@pytest.mark.parametrize("kind", ["registrationOffice", "insurer"])
async def test_notice_has_no_payment_data(seller, completed_contract, kind):
    response = await seller.request("GET", f"/notices/{kind}")

    assert "€" not in response.text
    assert not any(key.startswith("payment.") for key in get_texts(response.json()))


async def test_notice_before_the_handover_has_lines_for_it(seller, pending_handover):
    texts = get_texts(await seller.read("/notices/insurer"))

    assert (texts["handover.handedOverAt"], texts["handover.odometerKm"]) == ("", "")
