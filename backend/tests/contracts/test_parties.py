"""Removing the guest and switching from one phone to two."""

import pytest

from tests.contracts.support import add_guest, post_join
from tests.support.clients import get_error


async def test_removal_clears_the_guests_fields_and_all_signatures(seller, filled_contract):
    await seller.sign()

    contract = (await seller.request("DELETE", "/guest")).json()

    assert {field["role"] for field in contract["fields"].values()} == {"seller"}
    assert (contract["status"], contract["signatures"], contract["guestId"]) == ("draft", [], None)


async def test_removed_guest_cannot_read_the_contract(seller, buyer):
    await seller.request("DELETE", "/guest")

    assert get_error(await buyer.request("GET")) == (404, "notFound")


async def test_removed_guest_cannot_rejoin(seller, account):
    invite_code = await seller.create_invite_code()
    (await post_join(account, invite_code)).raise_for_status()

    await seller.request("DELETE", "/guest")

    assert get_error(await post_join(account, invite_code)) == (404, "inviteInvalid")


async def test_record_does_not_identify_a_removed_guest(seller, buyer, non_party, filled_contract):
    await buyer.sign()
    await seller.request("DELETE", "/guest")
    new_guest = await add_guest(seller, non_party.account)

    record_text = (await new_guest.request("GET", "/record")).text

    assert buyer.account.email not in record_text
    assert "Żak" not in record_text


HOST_REQUESTS = [("POST", "/invite"), ("DELETE", "/guest"), ("POST", "/live")]


@pytest.mark.parametrize(("method", "path"), HOST_REQUESTS)
async def test_guest_cannot_act_as_the_host(buyer, method, path):
    assert get_error(await buyer.request(method, path)) == (403, "hostOnly")


@pytest.mark.parametrize(("method", "path"), [*HOST_REQUESTS, ("POST", "/cancel")])
async def test_parties_are_fixed_once_a_signed_version_exists(
    seller, completed_contract, method, path
):
    await seller.request("POST", "/amendment")

    assert get_error(await seller.request(method, path)) == (409, "alreadySigned")


async def test_solo_contract_cannot_invite(solo_host):
    assert get_error(await solo_host.request("POST", "/invite")) == (409, "contractIsSolo")


async def test_switching_to_live_clears_the_signatures(solo_host):
    await solo_host.sign(role="buyer")

    contract = (await solo_host.request("POST", "/live")).json()

    assert contract["signatures"] == []


async def test_switching_to_live_limits_the_host_to_their_role(solo_host):
    contract = (await solo_host.request("POST", "/live")).json()

    assert contract["editableRoles"] == ["seller"]


async def test_live_contract_cannot_be_signed_before_the_guest_joins(solo_host):
    await solo_host.request("POST", "/live")

    assert get_error(await solo_host.sign()) == (409, "guestMissing")
