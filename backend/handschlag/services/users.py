from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.lang.message import Locale
from handschlag.models.user import User


async def get_or_create_user(session: AsyncSession, email: str, locale: Locale) -> User:
    await session.execute(insert(User).values(email=email, locale=locale).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()
