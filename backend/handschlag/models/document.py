from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.stored_file import StoredFile

DocumentKind = Literal["contract", "checkReport", "serviceHistory"]


class Document(StoredFile):
    """A PDF that the owner's phone printed."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(
            "uq_documents_contract_source",
            "owner_id",
            "source_id",
            unique=True,
            postgresql_where=text("kind = 'contract'"),
        ),
    )

    kind: Mapped[DocumentKind] = mapped_column(Text)
    title: Mapped[str]
    # A signed contract version, a check or a vehicle. No foreign key: the document outlives it.
    source_id: Mapped[UUID]
