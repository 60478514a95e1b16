from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.stored_file import StoredFile

AttachmentKind = Literal["receipt", "photo"]
AttachmentMime = Literal["image/jpeg", "application/pdf"]


class Attachment(StoredFile):
    """An uploaded photo or receipt. At most one parent column is set; none until it is claimed."""

    __tablename__ = "attachments"

    kind: Mapped[AttachmentKind] = mapped_column(Text)
    mime: Mapped[AttachmentMime] = mapped_column(Text)
    # The name of a picked PDF, for display only.
    file_name: Mapped[str | None]
    # The index in the parent's list of attachments.
    position: Mapped[int] = mapped_column(default=0)

    # The check that lists the photo in one of its items.
    check_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("checks.id", ondelete="CASCADE"), index=True
    )

    # The entry that lists the receipt or photo.
    service_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_entries.id", ondelete="CASCADE"), index=True
    )

    # The transfer whose snapshot holds this copy.
    transfer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("history_transfers.id", ondelete="CASCADE"), index=True
    )


PARENT_COLUMNS = (Attachment.check_id, Attachment.service_entry_id, Attachment.transfer_id)
