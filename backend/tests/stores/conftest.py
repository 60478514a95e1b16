import pytest
from sqlalchemy import update

from handschlag.database import open_transaction
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.models.subscription import Subscription
from handschlag.models.user import User
from tests.stores.mock_app_store import MockAppStore
from tests.stores.mock_play_store import MockPlayStore


@pytest.fixture
def app_store():
    return MockAppStore()


@pytest.fixture
def play_store(tmp_path):
    return MockPlayStore(tmp_path)


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def accept_test_purchases():
    return False


@pytest.fixture
def receipt_verifier(settings, app_store, play_store, accept_test_purchases):
    settings = settings.model_copy(update={"accept_test_purchases": accept_test_purchases})
    return ReceiptVerifier(
        {store.name: store.create_store(settings) for store in (app_store, play_store)}
    )


@pytest.fixture
def advance_time(context):
    async def backdate_subscriptions(duration):
        """Move the stored times back by `duration`. The mock stores keep their state."""
        async with open_transaction(context.engine) as session:
            await session.execute(
                update(Subscription).values(
                    expires_at=Subscription.expires_at - duration,
                    refreshed_at=Subscription.refreshed_at - duration,
                )
            )
            await session.execute(
                update(User).values(premium_expires_at=User.premium_expires_at - duration)
            )

    return backdate_subscriptions
