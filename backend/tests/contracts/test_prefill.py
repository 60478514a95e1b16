from uuid import uuid4

from tests.contracts.support import add_guest, create_host, get_texts, get_values, post_contract
from tests.support.clients import get_error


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
