from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from handschlag.errors import PayloadTooLargeError
from handschlag.lang.common import BODY_TOO_LARGE
from handschlag.services.file_content import (
    MAX_DOCUMENT_MEGABYTES,
    MAX_RECEIPT_PDF_MEGABYTES,
    MEGABYTE,
)

DEFAULT_LIMIT_MEGABYTES = 1
UPLOAD_LIMIT_MEGABYTES = {
    "/attachments": MAX_RECEIPT_PDF_MEGABYTES,
    "/documents": MAX_DOCUMENT_MEGABYTES,
}
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own middleware answers in plain text, without the limit or a translation.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        upload_limits = scope["app"].state.upload_limit_megabytes
        megabytes = upload_limits.get(scope["path"], DEFAULT_LIMIT_MEGABYTES)
        overhead_bytes = MULTIPART_OVERHEAD_BYTES if scope["path"] in upload_limits else 0
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > megabytes * MEGABYTE + overhead_bytes:
                raise PayloadTooLargeError(BODY_TOO_LARGE.format(megabytes=megabytes))

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
