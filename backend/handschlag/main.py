"""The application factory. Each entry point passes its own integrations."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from limits.aio.storage import Storage
from limits.aio.strategies import MovingWindowRateLimiter

from handschlag.context import AppContext
from handschlag.database import create_database_engine
from handschlag.integrations.mail import Mailer
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.realtime.contracts import renew_presence_periodically
from handschlag.realtime.server import create_socket_server, register_socket_handlers
from handschlag.routes.body_limit import UPLOAD_LIMIT_MEGABYTES, BodyLimitMiddleware
from handschlag.routes.error_handlers import register_error_handlers
from handschlag.routes.no_store import NoStoreMiddleware
from handschlag.routes.registry import ROUTERS
from handschlag.schemas.base import ErrorResponse
from handschlag.settings import Settings

GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Keeps the modules loaded so far out of full collections, which block the event loop.
    gc.freeze()
    # At the default threshold, one long list or signature starts dozens of collections.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    presence_task = asyncio.create_task(renew_presence_periodically(app.state.context))
    yield
    presence_task.cancel()
    await app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without their resources, which is enough to describe the API."""
    api = FastAPI(
        title="Handschlag API",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    api.state.upload_limit_megabytes = dict(UPLOAD_LIMIT_MEGABYTES)
    api.add_middleware(BodyLimitMiddleware)
    register_error_handlers(api)
    api.add_middleware(NoStoreMiddleware)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_context(
    settings: Settings,
    *,
    mailer: Mailer,
    socket_manager: socketio.AsyncManager,
    rate_limit_storage: Storage,
    receipt_verifier: ReceiptVerifier,
) -> AppContext:
    return AppContext(
        settings=settings,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        mailer=mailer,
        socket_server=create_socket_server(socket_manager),
        rate_limiter=MovingWindowRateLimiter(rate_limit_storage),
        receipt_verifier=receipt_verifier,
    )


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    socket_manager: socketio.AsyncManager,
    rate_limit_storage: Storage,
    receipt_verifier: ReceiptVerifier,
) -> FastAPI:
    context = create_context(
        settings,
        mailer=mailer,
        socket_manager=socket_manager,
        rate_limit_storage=rate_limit_storage,
        receipt_verifier=receipt_verifier,
    )
    register_socket_handlers(context)
    app = create_api()
    app.state.context = context
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server))
    return app
