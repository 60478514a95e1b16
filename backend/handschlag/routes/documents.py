from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import FileResponse
from sqlalchemy import select

from handschlag.models.document import Document
from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Pagination, Session
from handschlag.routes.file_transfer import UploadRoute, build_file_response
from handschlag.schemas.base import Page
from handschlag.schemas.document import DocumentResponse, DocumentUpload
from handschlag.services import documents
from handschlag.services.pagination import fetch_page
from handschlag.services.storage import get_owned_file

router = APIRouter(
    prefix="/documents", tags=["documents"], dependencies=[AUTHENTICATED], route_class=UploadRoute
)


@router.post("", status_code=201)
async def upload_document(
    upload: Annotated[DocumentUpload, File()], context: Context, session: Session, user: CurrentUser
) -> DocumentResponse:
    document = await documents.create_document(context, session, user, upload)
    return DocumentResponse.model_validate(document)


@router.get("")
async def list_documents(
    page: Pagination, session: Session, user: CurrentUser
) -> Page[DocumentResponse]:
    statement = select(Document).where(Document.owner_id == user.id)
    records, next_cursor = await fetch_page(session, statement, Document, page)
    items = [DocumentResponse.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{document_id}/file", response_class=FileResponse)
async def download_document(
    document_id: UUID, context: Context, session: Session, user: CurrentUser
) -> FileResponse:
    document = await get_owned_file(session, Document, user.id, document_id)
    return build_file_response(context, document, "application/pdf")


@router.delete("/{document_id}", status_code=204)
async def delete_document(
    document_id: UUID, context: Context, session: Session, user: CurrentUser
) -> None:
    await documents.delete_document(context, session, user.id, document_id)
