from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import StringConstraints

from handschlag.models.document import DocumentKind
from handschlag.schemas.base import Schema, SingleLineText


class DocumentUpload(Schema):
    id: UUID
    kind: DocumentKind
    source_id: UUID
    title: Annotated[SingleLineText, StringConstraints(strip_whitespace=True, min_length=1)]
    file: UploadFile


class DocumentResponse(Schema):
    id: UUID
    kind: DocumentKind
    source_id: UUID
    title: str
    size_bytes: int
    created_at: datetime
