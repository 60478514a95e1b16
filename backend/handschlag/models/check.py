import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from handschlag.models.base import Base, Record
from handschlag.models.user import User

CheckStatus = Literal["inProgress", "finished"]
CheckCategory = Literal["papers", "body", "underbody", "engineBay", "interior", "testDrive"]
CheckItemStatus = Literal["unchecked", "ok", "notice", "defect", "notApplicable"]
Drivetrain = Literal["petrol", "diesel", "hybrid", "plugInHybrid", "electric"]
Gearbox = Literal["manual", "automatic"]


class UsedCarCheck(Record):
    __tablename__ = "checks"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    title: Mapped[str]
    date: Mapped[datetime.date]
    location: Mapped[str | None]
    status: Mapped[CheckStatus] = mapped_column(Text)
    make: Mapped[str]
    model: Mapped[str]
    drivetrain: Mapped[Drivetrain] = mapped_column(Text)
    gearbox: Mapped[Gearbox] = mapped_column(Text)
    asking_price_cents: Mapped[int | None]
    mileage_km: Mapped[int | None]
    first_registration_month: Mapped[str | None]
    vin: Mapped[str | None]
    seller_contact: Mapped[str | None]
    # The report of the current answers. No foreign key: its upload can arrive later.
    report_document_id: Mapped[UUID | None]

    items: Mapped[list["CheckItem"]] = relationship(
        lazy="raise", order_by="CheckItem.key", cascade="all, delete-orphan", passive_deletes=True
    )


class CheckItem(Base):
    """The answer to one checklist item. An item that was never edited has no row."""

    __tablename__ = "check_items"

    check_id: Mapped[UUID] = mapped_column(
        ForeignKey(UsedCarCheck.id, ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[CheckCategory] = mapped_column(Text)
    status: Mapped[CheckItemStatus] = mapped_column(Text)
    note: Mapped[str | None]
    # In display order. Each attachment's `check_id` is this check.
    attachment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
