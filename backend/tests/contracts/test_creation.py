import asyncio
from uuid import uuid4

import pytest

from tests.contracts.support import add_guest, create_host, get_error, get_texts, post_contract


def get_values(contract):
    return {key: field["value"] for key, field in contract["fields"].items()}


@pytest.mark.parametrize("tier", ["free", "lapsed"])
async def test_hosting_requires_premium(create_account, tier):
    assert get_error(await post_contract(await create_account(tier))) == (403, "premiumRequired")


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


async def test_new_contract_preselects_no_declaration(seller):
    contract = await seller.read()

    assert contract["status"] == "draft"
    assert get_values(contract) == {"agreements.reregistrationDeadlineDays": "7"}


async def test_concurrently_repeated_create_makes_one_contract(create_account):
    account, contract_id = await create_account("premium"), str(uuid4())

    responses = await asyncio.gather(*(post_contract(account, id=contract_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [contract_id] * 3
    assert len((await account.client.get("/contracts")).json()["items"]) == 1


async def test_create_with_another_users_id_reveals_nothing(seller, stranger):
    response = await post_contract(stranger.account, id=seller.contract_id)

    assert get_error(response) == (404, "notFound")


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
async def test_stranger_is_refused(seller, stranger, completed_contract, method, path):
    state_before = await seller.read_state()

    response = await stranger.request(method, path)

    assert get_error(response) == (404, "notFound")
    assert await seller.read_state() == state_before


async def test_list_summarizes_the_contract_for_the_caller(buyer, filled_contract):
    [summary] = (await buyer.account.client.get("/contracts")).json()["items"]

    assert summary["vehicleTitle"] == "Volkswagen Polo"
    assert summary["counterpartyName"] == "Şeyma Yıldız"
    assert summary["priceCents"] == 1_250_000
    assert summary["progress"]["completedCount"] == summary["progress"]["requiredCount"]


async def test_list_omits_other_users_contracts(stranger):
    assert (await stranger.account.client.get("/contracts")).json()["items"] == []


async def test_list_needs_two_statements_for_any_number_of_contracts(seller, record_statements):
    for _ in range(4):
        await post_contract(seller.account)

    with record_statements() as statements:
        response = await seller.account.client.get("/contracts")

    assert (len(response.json()["items"]), len(statements)) == (5, 2)


async def test_initial_fields_are_stored(seller):
    response = await post_contract(seller.account, initialFields={"vehicle.make": "Škoda"})

    assert get_values(response.json())["vehicle.make"] == "Škoda"


async def test_initial_fields_of_the_other_role_are_refused(seller):
    response = await post_contract(seller.account, initialFields={"buyer.lastName": "Żak"})

    assert get_error(response) == (403, "wrongRole")


async def test_source_vehicle_is_returned_to_the_host_only(context, create_account):
    vehicle_id = str(uuid4())
    host = await create_host(context, await create_account("premium"), sourceVehicleId=vehicle_id)
    guest = await add_guest(host, await create_account())

    assert (await host.read())["sourceVehicleId"] == vehicle_id
    assert (await guest.read())["sourceVehicleId"] is None


async def test_suggestion_is_not_the_sellers_statement(context, create_account):
    host = await create_host(
        context,
        await create_account("premium"),
        hostRole="buyer",
        suggestions={"vehicle.make": "Opel"},
    )
    guest = await add_guest(host, await create_account())

    contract = await guest.read()

    assert contract["suggestions"]["vehicle.make"]["value"] == "Opel"
    assert "vehicle.make" in contract["missingFieldKeys"]
    assert get_texts(await guest.read("/content"))["vehicle.make"] == ""


async def test_seller_cannot_make_suggestions(seller):
    response = await post_contract(seller.account, suggestions={"buyer.lastName": "Żak"})

    assert get_error(response) == (422, "suggestionsNotAllowed")


async def test_create_copies_personal_details_into_the_new_role(seller, filled_contract):
    await seller.edit({"seller.identityDocumentNumber": "L01X00T47"})
    await post_contract(seller.account, initialFields={"seller.lastName": ""})

    response = await post_contract(seller.account, hostRole="buyer")

    assert get_values(response.json()) == {
        "buyer.firstName": "Şeyma",
        "buyer.lastName": "Yıldız",
        "buyer.street": "Ahornweg 2",
        "buyer.postalCode": "04109",
        "buyer.city": "Leipzig",
        "buyer.dateOfBirth": "1981-02-17",
        "agreements.reregistrationDeadlineDays": "7",
    }


async def test_join_copies_the_guests_personal_details(
    context, create_account, buyer, filled_contract
):
    host = await create_host(context, await create_account("premium"), hostRole="buyer")

    guest = await add_guest(host, buyer.account)

    assert get_values(await guest.read())["seller.lastName"] == "Żak"


async def test_solo_host_does_not_inherit_the_other_partys_details(solo_host):
    response = await post_contract(solo_host.account, hostRole="buyer")

    assert get_values(response.json())["buyer.lastName"] == "Yıldız"
