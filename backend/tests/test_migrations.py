from concurrent.futures import ThreadPoolExecutor

from alembic import command
from sqlalchemy import select, text

from handschlag.models.auth import SocketConnection
from tests.support.databases import get_alembic_config
from tests.support.rows import execute_statement, fetch_scalar


def run_alembic(database_url, alembic_command, *arguments):
    """Return the finished future. The migrations need a thread without a running event loop."""
    with ThreadPoolExecutor(1) as executor:
        return executor.submit(alembic_command, get_alembic_config(database_url), *arguments)


def test_migrations_produce_the_schema_of_the_models(database_url):
    assert run_alembic(database_url, command.check).exception() is None


async def test_socket_that_predates_its_age_column_gets_a_creation_time(
    context, account, database_url
):
    run_alembic(database_url, command.downgrade, "service_book").result()
    try:
        await execute_statement(
            context, text("INSERT INTO socket_connections SELECT 'socket', id FROM auth_sessions")
        )
    finally:
        run_alembic(database_url, command.upgrade, "head").result()

    assert await fetch_scalar(context, select(SocketConnection.created_at)) is not None
