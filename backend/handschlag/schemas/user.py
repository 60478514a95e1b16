from datetime import datetime
from uuid import UUID

from handschlag.lang.message import Locale
from handschlag.schemas.base import Schema


class UserResponse(Schema):
    id: UUID
    email: str
    locale: Locale
    is_premium: bool
    premium_expires_at: datetime | None
    created_at: datetime


class AccountUpdate(Schema):
    locale: Locale
