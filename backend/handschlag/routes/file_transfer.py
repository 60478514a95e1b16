"""What the attachment and document routes share."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.responses import FileResponse
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.integrations.file_storage import CHUNK_BYTES
from handschlag.models.stored_file import StoredFile
from handschlag.routes.dependencies import get_auth_session, get_context


class UploadRoute(APIRoute):
    """Authenticates a POST before its body is read.

    FastAPI buffers a form before it resolves dependencies, so anybody could fill the disk. The
    check has its own transaction, so that a slow upload holds no database connection.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            if request.method == "POST":
                context = await get_context(request)
                bearer = await HTTPBearer(auto_error=False)(request)
                async with open_transaction(context.engine) as session:
                    await get_auth_session(context, session, bearer)
            return await handle_request(request)

        return handle_authenticated_request


class DownloadResponse(FileResponse):
    # Each chunk is read in a worker thread. Starlette's 64 KB make that the larger cost.
    chunk_size = CHUNK_BYTES


def build_file_response(context: AppContext, record: StoredFile, mime: str) -> FileResponse:
    return DownloadResponse(
        context.settings.storage_directory / record.storage_path,
        media_type=mime,
        headers={
            "Content-Disposition": "attachment",
            "X-Content-Type-Options": "nosniff",
        },
    )
