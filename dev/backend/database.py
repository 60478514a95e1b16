import asyncio

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.backend.settings import PROJECT_DIRECTORY


async def create_database(database_url: str, *, reset: bool) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    connection = await asyncpg.connect(maintenance_url)
    identifier = await connection.fetchval("SELECT quote_ident($1)", url.database)
    if reset:
        await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
    if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", url.database):
        await connection.execute(f"CREATE DATABASE {identifier}")
    await connection.close()


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is absent and migrate it. `reset` drops it first."""
    try:
        asyncio.run(create_database(database_url, reset=reset))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"PostgreSQL is not usable at {make_url(database_url)}: start it or set DATABASE_URL "
            f"({error})"
        ) from error
    config_path = PROJECT_DIRECTORY / "backend" / "alembic.ini"
    command.upgrade(Config(config_path, attributes={"database_url": database_url}), "head")
