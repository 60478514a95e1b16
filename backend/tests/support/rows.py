"""Direct database access, for states that no request can produce or show."""

from sqlalchemy import func, select

from handschlag.database import open_transaction


async def execute_statement(context, statement):
    async with open_transaction(context.engine) as session:
        await session.execute(statement)


async def insert_row(context, row):
    async with open_transaction(context.engine) as session:
        session.add(row)


async def fetch_scalar(context, statement):
    async with open_transaction(context.engine) as session:
        return await session.scalar(statement)


async def count_rows(context, table):
    return await fetch_scalar(context, select(func.count()).select_from(table))
