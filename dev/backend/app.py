import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.aio.storage import MemoryStorage

from dev.backend import account_routes, contract_routes, print_routes
from dev.backend.mailer import ConsoleMailer
from dev.backend.settings import DevSettings
from dev.backend.store import StandInStore
from handschlag.integrations.stores.base import ReceiptVerifier
from handschlag.main import create_app


def create_dev_app(settings: DevSettings) -> FastAPI:
    mailer = ConsoleMailer()
    app = create_app(
        settings,
        mailer=mailer,
        socket_manager=socketio.AsyncManager(),
        rate_limit_storage=MemoryStorage(),
        receipt_verifier=ReceiptVerifier({"appStore": StandInStore(), "playStore": StandInStore()}),
    )
    app.state.mailer = mailer
    app.include_router(account_routes.router)
    app.include_router(contract_routes.router)
    app.include_router(print_routes.router)
    app.state.upload_limit_megabytes["/dev/print"] = print_routes.MAX_HTML_MEGABYTES
    # The browser preview is served from another local port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
