"""HTTP clients of the app under test."""

import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

import httpx
import uvicorn


@dataclass
class Account:
    user_id: UUID
    email: str
    token: str
    client: httpx.AsyncClient


def create_client(app, headers=None):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test", headers=headers
    )


@asynccontextmanager
async def serve_app(app):
    """Serves `app` on a loopback port, for clients that need a real socket."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", lifespan="off"))
    serve_task = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serve_task


def get_error(response):
    return response.status_code, response.json()["errorCode"]
