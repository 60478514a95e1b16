from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.clock import get_current_time
from handschlag.models.base import Record
from handschlag.models.contract import Contract
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle

TransferStatus = Literal["requested", "open", "redeemed", "expired"]


class HistoryTransfer(Record):
    """A single-use code and the service history that it delivers."""

    __tablename__ = "history_transfers"

    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    redeemed_at: Mapped[datetime | None]
    # NULL while a buyer's request waits for a seller.
    from_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    # The only user who may redeem, and afterwards the one who did. NULL admits anyone.
    to_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Vehicle.id, ondelete="SET NULL"), index=True
    )
    received_vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Vehicle.id, ondelete="SET NULL"), index=True
    )
    contract_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Contract.id, ondelete="SET NULL"), index=True
    )
    # A `HistorySummary`.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # A list of `SnapshotEntry`, emptied by the redeem. Its files are the attachments whose
    # `transfer_id` is this row.
    snapshot_entries: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, deferred=True, deferred_raiseload=True
    )

    @property
    def status(self) -> TransferStatus:
        if self.redeemed_at is not None:
            return "redeemed"
        if self.expires_at <= get_current_time():
            return "expired"
        return "requested" if self.from_user_id is None else "open"
