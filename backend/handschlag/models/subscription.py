from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.base import Record
from handschlag.models.user import User

StoreName = Literal["appStore", "playStore"]


class Subscription(Record):
    """Binds a store subscription to one user. The columns mirror `StoreSubscription`."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "reference"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    store: Mapped[StoreName] = mapped_column(Text)
    reference: Mapped[str]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    is_test: Mapped[bool]
    # A later purchase superseded this one. The row stays, so that its receipt is not accepted anew.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    refreshed_at: Mapped[datetime]
