import secrets
from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.clock import get_current_time
from handschlag.lang.message import Locale
from handschlag.models.base import Record


class User(Record):
    __tablename__ = "users"

    # The opaque WebAuthn user handle.
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_urlsafe(24))
    email: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale] = mapped_column(Text)
    # NULL if the user never subscribed; in the past after a lapse.
    premium_expires_at: Mapped[datetime | None]

    @property
    def is_premium(self) -> bool:
        return self.premium_expires_at is not None and self.premium_expires_at > get_current_time()
