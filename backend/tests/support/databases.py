"""Temporary databases on the PostgreSQL server that TEST_DATABASE_URL names."""

import asyncio
import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic.config import Config
from sqlalchemy import make_url

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/postgres")


def get_alembic_config(database_url):
    config_path = Path(__file__).parents[2] / "alembic.ini"
    return Config(config_path, attributes={"database_url": database_url})


async def execute_on_server(statement):
    connection = await asyncpg.connect(SERVER_URL)
    await connection.execute(statement)
    await connection.close()


@contextmanager
def create_temporary_database():
    name = f"handschlag_test_{uuid4().hex}"
    asyncio.run(execute_on_server(f"CREATE DATABASE {name}"))
    try:
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        asyncio.run(execute_on_server(f"DROP DATABASE {name} WITH (FORCE)"))
