from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.base import Base, Record
from handschlag.models.user import User


class Passkey(Record):
    __tablename__ = "passkeys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    # An unsigned 32-bit counter. A synced passkey always reports 0.
    sign_count: Mapped[int] = mapped_column(BigInteger)
    device_name: Mapped[str]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """An issued challenge that no response has used yet."""

    __tablename__ = "passkey_challenges"

    challenge: Mapped[bytes] = mapped_column(primary_key=True)
    # The user who may register with this challenge; NULL for a sign-in challenge.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
