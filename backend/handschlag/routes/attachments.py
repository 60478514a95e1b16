from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import FileResponse

from handschlag.models.attachment import Attachment
from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Session
from handschlag.routes.file_transfer import UploadRoute, build_file_response
from handschlag.schemas.attachment import AttachmentResponse, AttachmentUpload
from handschlag.services.attachments import create_attachment
from handschlag.services.storage import get_owned_file

router = APIRouter(
    prefix="/attachments",
    tags=["attachments"],
    dependencies=[AUTHENTICATED],
    route_class=UploadRoute,
)


@router.post("", status_code=201)
async def upload_attachment(
    upload: Annotated[AttachmentUpload, File()],
    context: Context,
    session: Session,
    user: CurrentUser,
) -> AttachmentResponse:
    attachment = await create_attachment(context, session, user.id, upload)
    return AttachmentResponse.model_validate(attachment)


@router.get("/{attachment_id}", response_class=FileResponse)
async def download_attachment(
    attachment_id: UUID, context: Context, session: Session, user: CurrentUser
) -> FileResponse:
    attachment = await get_owned_file(session, Attachment, user.id, attachment_id)
    return build_file_response(context, attachment, attachment.mime)
