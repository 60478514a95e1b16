from dataclasses import dataclass

import socketio
from limits.aio.strategies import RateLimiter
from sqlalchemy.ext.asyncio import AsyncEngine

from handschlag.integrations.mail import Mailer
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The process-wide resources that service functions use."""

    settings: Settings
    engine: AsyncEngine
    mailer: Mailer
    socket_server: socketio.AsyncServer
    rate_limiter: RateLimiter
    receipt_verifier: ReceiptVerifier
