import orjson
import socketio
from socketio.packet import Packet

from handschlag.context import AppContext
from handschlag.realtime.connections import register_connection_handlers
from handschlag.realtime.contracts import register_contract_handlers

MAX_MESSAGE_BYTES = 1024 * 1024


class SocketJson:
    """Encodes with orjson. Its parser would drop a packet with a lone surrogate unacknowledged."""

    loads = staticmethod(Packet.json.loads)

    @staticmethod
    def dumps(content: object, **_options: object) -> str:
        return orjson.dumps(content).decode()


class JsonPacket(Packet):
    """No event holds bytes, so the library need not search every payload for them."""

    uses_binary_events = False
    json = SocketJson  # type: ignore[assignment]  # The stubs accept only a module.


def create_socket_server(manager: socketio.AsyncManager) -> socketio.AsyncServer:
    # The handshake carries a token and no cookie, so the Origin header grants nothing.
    return socketio.AsyncServer(
        client_manager=manager,
        serializer=JsonPacket,
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )


def register_socket_handlers(context: AppContext) -> None:
    register_connection_handlers(context)
    register_contract_handlers(context)
