from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.base import Record
from handschlag.models.user import User


class StoredFile(Record):
    """A row that keeps one file in the file storage alive."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    storage_path: Mapped[str]
    size_bytes: Mapped[int]
