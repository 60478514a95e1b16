import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, update

from handschlag.clock import get_current_time
from handschlag.database import open_transaction
from handschlag.models.contract import Contract
from handschlag.services.contracts.invites import clear_expired_invites
from tests.contracts.support import add_guest, create_host, get_error, post_join


async def expire_invites(context):
    async with open_transaction(context.engine) as session:
        await session.execute(update(Contract).values(invite_expires_at=get_current_time()))


async def test_invite_shares_the_contract_for_24_hours(seller):
    invite_code = await seller.create_invite_code()

    contract = await seller.read()
    lifetime = datetime.fromisoformat(contract["inviteExpiresAt"]) - datetime.fromisoformat(
        contract["updatedAt"]
    )
    assert (contract["status"], contract["inviteCode"]) == ("shared", invite_code)
    assert round(lifetime / timedelta(hours=1)) == 24


async def test_code_is_accepted_in_lower_case_with_spaces(seller, create_account):
    invite_code = await seller.create_invite_code()

    response = await post_join(
        await create_account(), f" {invite_code[:3]} {invite_code[3:]}".lower()
    )

    assert response.json()["ownRole"] == "buyer"


async def test_host_sees_who_joined(seller, buyer):
    contract = await seller.read()

    assert (contract["counterpartyEmail"], contract["inviteCode"]) == (buyer.account.email, None)


async def test_repeated_join_changes_nothing(seller, create_account):
    account, invite_code = await create_account(), await seller.create_invite_code()
    first_response = await post_join(account, invite_code)

    second_response = await post_join(account, invite_code)

    assert second_response.json()["revision"] == first_response.json()["revision"]


async def test_third_joiner_is_refused(seller, stranger, create_account):
    invite_code = await seller.create_invite_code()
    await post_join(await create_account(), invite_code)
    state_before = await seller.read_state()

    response = await post_join(stranger.account, invite_code)

    assert get_error(response) == (409, "guestAlreadyJoined")
    assert await seller.read_state() == state_before


async def test_one_of_several_concurrent_joiners_succeeds(seller, create_account):
    invite_code = await seller.create_invite_code()
    accounts = [await create_account() for _ in range(4)]

    responses = await asyncio.gather(*(post_join(account, invite_code) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_expired_code_is_refused(context, seller, stranger):
    invite_code = await seller.create_invite_code()
    await expire_invites(context)
    state_before = await seller.read_state()

    response = await post_join(stranger.account, invite_code)

    assert response.json() == {
        "errorCode": "inviteExpired",
        "message": "This code has expired. Ask for a new one.",
    }
    assert await seller.read_state() == state_before


async def test_cleanup_clears_expired_codes_only(context, seller):
    await seller.create_invite_code()
    await expire_invites(context)
    valid_code = await (await create_host(context, seller.account)).create_invite_code()

    async with open_transaction(context.engine) as session:
        await clear_expired_invites(session)

        assert set(await session.scalars(select(Contract.invite_code))) == {None, valid_code}


async def test_new_invite_replaces_the_old_code(seller, stranger):
    old_code = await seller.create_invite_code()
    await seller.create_invite_code()

    assert get_error(await post_join(stranger.account, old_code)) == (404, "inviteInvalid")


async def test_cancelling_invalidates_the_code(seller, stranger):
    invite_code = await seller.create_invite_code()
    await seller.request("POST", "/cancel")

    assert get_error(await post_join(stranger.account, invite_code)) == (404, "inviteInvalid")


async def test_host_cannot_join_their_own_contract(seller):
    response = await post_join(seller.account, await seller.create_invite_code())

    assert get_error(response) == (409, "ownInvite")


async def test_code_guesses_are_rate_limited(seller, stranger):
    invite_code = await seller.create_invite_code()
    for _ in range(10):
        await post_join(stranger.account, "000000")

    assert get_error(await post_join(stranger.account, invite_code)) == (429, "rateLimited")


async def test_removal_clears_the_guests_fields_and_all_signatures(seller, filled_contract):
    await seller.sign()

    contract = (await seller.request("DELETE", "/guest")).json()

    assert {field["role"] for field in contract["fields"].values()} == {"seller"}
    assert (contract["status"], contract["signatures"], contract["guestId"]) == ("draft", [], None)


async def test_removed_guest_can_neither_read_nor_rejoin(seller, stranger):
    invite_code = await seller.create_invite_code()
    await post_join(stranger.account, invite_code)

    await seller.request("DELETE", "/guest")

    assert get_error(await stranger.request("GET")) == (404, "notFound")
    assert get_error(await post_join(stranger.account, invite_code)) == (404, "inviteInvalid")


async def test_record_does_not_identify_a_removed_guest(seller, buyer, stranger, filled_contract):
    await buyer.sign()
    await seller.request("DELETE", "/guest")
    new_guest = await add_guest(seller, stranger.account)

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
