import pytest

from tests.contracts.sample_values import COMPLETE_VALUES, LATER_HANDOVER_VALUES
from tests.contracts.support import Party, Peer, add_guest, create_host, fill_fields, sign_all


@pytest.fixture
async def seller(context, create_account):
    """The premium host of a live contract."""
    return await create_host(context, await create_account("premium"))


@pytest.fixture
async def buyer(seller, create_account):
    """The free guest of the seller's contract."""
    return await add_guest(seller, await create_account())


@pytest.fixture
async def non_party(context, seller, create_account):
    return Party(context, await create_account("premium"), seller.contract_id, "buyer")


@pytest.fixture
async def solo_host(context, create_account):
    host = await create_host(context, await create_account("premium"), mode="solo")
    await host.edit(COMPLETE_VALUES)
    return host


@pytest.fixture
async def filled_contract(seller, buyer):
    await fill_fields(COMPLETE_VALUES, seller, buyer)


@pytest.fixture
async def completed_contract(seller, buyer, filled_contract):
    await sign_all(seller, buyer)


@pytest.fixture
async def pending_handover(seller, buyer):
    """A signed purchase with a deposit, whose handover is later."""
    await fill_fields(LATER_HANDOVER_VALUES, seller, buyer)
    await sign_all(seller, buyer)


@pytest.fixture
def connect_peer(connect_socket):
    async def connect_party(party, **options):
        peer = Peer(await connect_socket(party.account.token, **options), party.contract_id)
        await peer.call("contract:join")
        return peer

    return connect_party
