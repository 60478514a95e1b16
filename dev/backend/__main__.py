"""The dev entry point: creates, migrates and seeds the database, then serves the API."""

import argparse
import asyncio

import uvicorn

from dev.backend.app import create_dev_app
from dev.backend.database import prepare_database
from dev.backend.seed import seed_database
from dev.backend.settings import DevSettings

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--reset", action="store_true", help="drop the database first")
arguments = parser.parse_args()

settings = DevSettings()
prepare_database(settings.database_url, reset=arguments.reset)
app = create_dev_app(settings)
asyncio.run(seed_database(app.state.context))
uvicorn.run(
    app,
    host=settings.api_host,
    port=settings.api_port,
    access_log=False,
    log_level=settings.log_level,
)
