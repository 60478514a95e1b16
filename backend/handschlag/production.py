"""The production entry point: `uvicorn handschlag.production:app`."""

import httpx
import socketio
from limits.aio.storage import RedisStorage

from handschlag.integrations.stores.verifier import create_receipt_verifier
from handschlag.main import create_app
from handschlag.settings import Settings
from handschlag.tasks.mail import QueuedMailer

settings = Settings()

app = create_app(
    settings,
    mailer=QueuedMailer(),
    socket_manager=socketio.AsyncRedisManager(settings.redis_url),
    rate_limit_storage=RedisStorage(f"async+{settings.redis_url}", implementation="redispy"),
    receipt_verifier=create_receipt_verifier(settings, httpx.AsyncClient()),
)
