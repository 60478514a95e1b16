from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.errors import InvalidInputError, NotFoundError
from handschlag.lang.contracts import CONTRACT_NOT_FOUND
from handschlag.lang.files import PDF_REQUIRED
from handschlag.models.document import Document
from handschlag.models.user import User
from handschlag.schemas.document import DocumentUpload
from handschlag.services.access import require_premium
from handschlag.services.contracts.access import is_party_to_signed_version
from handschlag.services.file_content import MAX_DOCUMENT_MEGABYTES, check_size, is_pdf
from handschlag.services.storage import (
    find_first_upload,
    get_owned_file,
    schedule_file_cleanup,
    store_file,
)


async def find_contract_document(
    session: AsyncSession, user_id: UUID, source_id: UUID
) -> Document | None:
    return await session.scalar(
        select(Document).where(
            Document.owner_id == user_id,
            Document.kind == "contract",
            Document.source_id == source_id,
        )
    )


async def create_document(
    context: AppContext, session: AsyncSession, user: User, upload: DocumentUpload
) -> Document:
    """A repeated ID, or a second save of one signed contract version, returns the first result."""
    document = await find_first_upload(session, Document, user.id, upload.id)
    if document is None and upload.kind == "contract":
        document = await find_contract_document(session, user.id, upload.source_id)
    if document is not None:
        return document

    # Nobody has to pay to keep a contract that they signed.
    if upload.kind != "contract":
        require_premium(user)
    elif not await is_party_to_signed_version(session, upload.source_id, user.id):
        raise NotFoundError(CONTRACT_NOT_FOUND)
    if not is_pdf(upload.file.file):
        raise InvalidInputError(PDF_REQUIRED)
    check_size(upload.file.file, MAX_DOCUMENT_MEGABYTES)

    document = Document(
        id=upload.id,
        owner_id=user.id,
        kind=upload.kind,
        source_id=upload.source_id,
        title=upload.title,
    )
    await store_file(context, session, document, upload.file.file)
    return document


async def delete_document(
    context: AppContext, session: AsyncSession, user_id: UUID, document_id: UUID
) -> None:
    await session.delete(await get_owned_file(session, Document, user_id, document_id))
    schedule_file_cleanup(context, session, user_id)
