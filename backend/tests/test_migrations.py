from concurrent.futures import ThreadPoolExecutor

from alembic import command

from tests.support.databases import get_alembic_config


def test_migrations_produce_the_schema_of_the_models(database_url):
    with ThreadPoolExecutor(1) as executor:
        check = executor.submit(command.check, get_alembic_config(database_url))

    assert check.exception() is None
