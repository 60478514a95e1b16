import asyncio
from datetime import datetime, timedelta

from sqlalchemy import select, update

from handschlag.clock import get_current_time
from handschlag.database import open_transaction
from handschlag.models.contract import Contract
from handschlag.services.contracts.invites import clear_expired_invites
from tests.contracts.support import create_host, post_join
from tests.support.clients import get_error
from tests.support.rows import execute_statement


async def expire_invites(context):
    await execute_statement(context, update(Contract).values(invite_expires_at=get_current_time()))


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


async def test_third_joiner_is_refused(seller, non_party, create_account):
    invite_code = await seller.create_invite_code()
    await post_join(await create_account(), invite_code)
    state_before = await seller.read_state()

    response = await post_join(non_party.account, invite_code)

    assert get_error(response) == (409, "guestAlreadyJoined")
    assert await seller.read_state() == state_before


async def test_one_of_several_concurrent_joiners_succeeds(seller, create_account):
    invite_code = await seller.create_invite_code()
    accounts = [await create_account() for _ in range(4)]

    responses = await asyncio.gather(*(post_join(account, invite_code) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_expired_code_is_refused(context, seller, non_party):
    invite_code = await seller.create_invite_code()
    await expire_invites(context)
    state_before = await seller.read_state()

    response = await post_join(non_party.account, invite_code)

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


async def test_new_invite_replaces_the_old_code(seller, non_party):
    old_code = await seller.create_invite_code()
    await seller.create_invite_code()

    assert get_error(await post_join(non_party.account, old_code)) == (404, "inviteInvalid")


async def test_cancelling_invalidates_the_code(seller, non_party):
    invite_code = await seller.create_invite_code()
    await seller.request("POST", "/cancel")

    assert get_error(await post_join(non_party.account, invite_code)) == (404, "inviteInvalid")


async def test_host_cannot_join_their_own_contract(seller):
    response = await post_join(seller.account, await seller.create_invite_code())

    assert get_error(response) == (409, "ownInvite")


async def test_code_guesses_are_rate_limited(seller, non_party):
    invite_code = await seller.create_invite_code()
    for _ in range(10):
        await post_join(non_party.account, "000000")

    assert get_error(await post_join(non_party.account, invite_code)) == (429, "rateLimited")
