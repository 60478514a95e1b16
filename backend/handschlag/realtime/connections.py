"""Authenticates sockets and records them for revocation."""

from socketio import exceptions as socket_exceptions

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.errors import UnauthorizedError
from handschlag.services.auth_sessions import authenticate_token, register_socket, unregister_socket


def register_connection_handlers(context: AppContext) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with open_transaction(context.engine) as session:
                auth_session = await authenticate_token(context, session, str(token))
                await register_socket(session, auth_session, socket_id)
        except UnauthorizedError as error:
            raise socket_exceptions.ConnectionRefusedError(error.message.code) from error
        await context.socket_server.save_session(socket_id, {"user_id": auth_session.user_id})

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        async with open_transaction(context.engine) as session:
            await unregister_socket(session, socket_id)

    context.socket_server.on("connect", handle_connect)
    context.socket_server.on("disconnect", handle_disconnect)
