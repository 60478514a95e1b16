"""Authenticates sockets and records them for revocation."""

from socketio import exceptions as socket_exceptions

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.failures import convert_to_api_error, log_failure
from handschlag.lang.message import parse_locale
from handschlag.realtime.handlers import SocketClient
from handschlag.services.auth_sessions import authenticate_token, register_socket, unregister_socket
from handschlag.services.contracts.presence import clear_socket_presence


def register_connection_handlers(context: AppContext) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        handshake = auth if isinstance(auth, dict) else {}
        try:
            async with open_transaction(context.engine) as session:
                auth_session = await authenticate_token(
                    context, session, str(handshake.get("token"))
                )
                await register_socket(session, auth_session, socket_id)
        except Exception as error:
            raise socket_exceptions.ConnectionRefusedError(
                convert_to_api_error("connect", error).message.code
            ) from error
        locale = parse_locale(str(handshake.get("locale") or auth_session.user.locale))
        client = SocketClient(socket_id, auth_session.user_id, locale)
        await context.socket_server.save_session(socket_id, {"client": client})

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        try:
            async with open_transaction(context.engine) as session:
                await unregister_socket(session, socket_id)
                await clear_socket_presence(context, session, socket_id)
        except Exception as error:
            # After an exception Socket.IO would keep the socket, and its presence would be renewed.
            log_failure("disconnect", error)

    context.socket_server.on("connect", handle_connect)
    context.socket_server.on("disconnect", handle_disconnect)
