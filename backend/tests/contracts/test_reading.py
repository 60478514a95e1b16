import pytest

from tests.contracts.support import post_contract
from tests.support.clients import get_error


async def test_catalogue_lists_the_seven_sections(seller):
    catalogue = (await seller.account.client.get("/contracts/catalogue")).json()

    assert catalogue["sections"] == [
        "seller",
        "buyer",
        "vehicle",
        "payment",
        "condition",
        "agreements",
        "handover",
    ]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("DELETE", ""),
        ("POST", "/invite"),
        ("DELETE", "/guest"),
        ("POST", "/live"),
        ("POST", "/cancel"),
        ("GET", "/content"),
        ("GET", "/content?version=1"),
        ("POST", "/signatures"),
        ("POST", "/amendment"),
        ("DELETE", "/amendment"),
        ("GET", "/record"),
        ("PUT", "/next-steps/addVehicle"),
        ("GET", "/notices/insurer"),
    ],
)
async def test_non_party_is_refused(seller, non_party, completed_contract, method, path):
    state_before = await seller.read_state()

    response = await non_party.request(method, path)

    assert get_error(response) == (404, "notFound")
    assert await seller.read_state() == state_before


async def test_list_summarizes_the_contract_for_the_caller(buyer, filled_contract):
    [summary] = (await buyer.account.client.get("/contracts")).json()["items"]

    assert summary["vehicleTitle"] == "Volkswagen Polo"
    assert summary["counterpartyName"] == "Şeyma Yıldız"
    assert summary["priceCents"] == 1_250_000
    assert summary["progress"]["completedCount"] == summary["progress"]["requiredCount"]


async def test_list_omits_other_users_contracts(non_party):
    assert (await non_party.account.client.get("/contracts")).json()["items"] == []


async def test_list_needs_two_statements_for_any_number_of_contracts(seller, record_statements):
    for _ in range(4):
        await post_contract(seller.account)

    with record_statements() as statements:
        response = await seller.account.client.get("/contracts")

    assert (len(response.json()["items"]), len(statements)) == (5, 2)
