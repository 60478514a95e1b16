from uuid import UUID

from fastapi import UploadFile

from handschlag.models.attachment import AttachmentKind, AttachmentMime
from handschlag.schemas.base import Schema, SingleLineText


class AttachmentUpload(Schema):
    id: UUID
    kind: AttachmentKind
    file_name: SingleLineText | None = None
    file: UploadFile


class AttachmentResponse(Schema):
    id: UUID
    kind: AttachmentKind
    mime: AttachmentMime
    size_bytes: int
    file_name: str | None
