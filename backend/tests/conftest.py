import secrets
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import pytest
import socketio
from alembic import command
from hypothesis import settings as hypothesis_settings
from limits.aio.storage import MemoryStorage
from sqlalchemy import event

from handschlag.database import open_transaction
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.main import create_app
from handschlag.models.base import Base
from handschlag.services.auth_sessions import create_auth_session
from handschlag.services.users import get_or_create_user
from handschlag.settings import Settings
from tests.support.clients import Account, create_client, serve_app
from tests.support.databases import create_temporary_database, get_alembic_config
from tests.support.tiers import get_premium_expiry

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class RecordingMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)


@pytest.fixture(scope="session")
def database_url():
    # asyncio.run would replace the main thread's event loop, so these calls use another thread.
    with ThreadPoolExecutor(1) as executor:
        stack = ExitStack()
        url = executor.submit(stack.enter_context, create_temporary_database()).result()
        try:
            executor.submit(command.upgrade, get_alembic_config(url), "head").result()
            yield url
        finally:
            executor.submit(stack.close).result()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret=secrets.token_hex(32),
        storage_directory=tmp_path / "storage",
        passkey_domain="handschlag.test",
    )


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def receipt_verifier():
    """No store is configured, unless a test module overrides this fixture."""
    return ReceiptVerifier({})


@pytest.fixture
def socket_manager():
    return socketio.AsyncManager()


@pytest.fixture
async def app(settings, mailer, socket_manager, receipt_verifier):
    app = create_app(
        settings,
        mailer=mailer,
        socket_manager=socket_manager,
        rate_limit_storage=MemoryStorage(),
        receipt_verifier=receipt_verifier,
    )
    yield app
    engine = app.state.context.engine
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    await engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def guest_client(app):
    return create_client(app)


@pytest.fixture
def create_account(app, context):
    async def create_account_of_tier(tier="free"):
        """`tier` is "free", "premium" or "lapsed"."""
        async with open_transaction(context.engine) as session:
            user = await get_or_create_user(session, f"{uuid4().hex}@example.org", "en")
            user.premium_expires_at = get_premium_expiry(tier)
            token = (await create_auth_session(context, session, user)).token
        client = create_client(app, {"Authorization": f"Bearer {token}"})
        return Account(user.id, user.email, token, client)

    return create_account_of_tier


@pytest.fixture
async def account(create_account):
    """A free user."""
    return await create_account()


@pytest.fixture
async def owner(create_account):
    """A premium user."""
    return await create_account("premium")


@pytest.fixture
def record_statements(context):
    """`with record_statements() as statements:` collects the SQL that the block executes."""

    @contextmanager
    def collect_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)

    return collect_statements


@pytest.fixture
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    clients = []

    async def connect_client(token, url=server_url, **handshake):
        client = socketio.AsyncClient(reconnection=False)
        clients.append(client)
        await client.connect(url, auth={"token": token, **handshake}, transports=["websocket"])
        return client

    yield connect_client
    for client in clients:
        await client.disconnect()
