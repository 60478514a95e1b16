"""The production entry points with a PostgreSQL cluster, Redis and an SMTP server of their own."""

import asyncio
import json
import os
import re
import secrets
import shutil
import signal
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import asyncpg
from redis.asyncio import Redis

from tests.production.processes import ServerProcess, find_free_ports, find_postgres_directory
from tests.support.inbox import Inbox
from tests.support.polling import TIMEOUT_SECONDS, wait_until

BACKEND_DIRECTORY = Path(__file__).parents[2]
HOST = "127.0.0.1"
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "handschlag.tasks.celery_app"]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def build_api_command(port):
    """Return the Dockerfile's command, so that its options are tested too."""
    dockerfile = (BACKEND_DIRECTORY / "Dockerfile").read_text()
    image_command = json.loads(re.search(r"^CMD (.+)$", dockerfile, re.MULTILINE)[1])
    return [sys.executable, "-m", *image_command, "--host", HOST, "--port", str(port)]


class Deployment:
    """Every process is stopped as by a crash: none gets the chance to finish its work."""

    def __init__(self, directory):
        postgres_port, redis_port, self.smtp_port, *api_ports = find_free_ports(5)
        self.directory = directory
        self.storage_directory = directory / "storage"
        self.database_url = f"postgresql://handschlag@{HOST}:{postgres_port}/postgres"
        self.api_urls = [f"http://{HOST}:{port}" for port in api_ports]
        self.inbox = Inbox()
        self.environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "STORAGE_DIRECTORY": str(self.storage_directory),
            "JWT_SECRET": secrets.token_hex(32),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_START_TLS": "false",
        }
        postgres_options = ["-D", "cluster", "-k", "", "-h", HOST, "-p", str(postgres_port)]
        self.postgres = self.create_process(
            "postgres",
            [find_postgres_directory() / "postgres", *postgres_options],
            "ready to accept connections",
            stop_signal=signal.SIGQUIT,
            user=POSTGRES_USER,
        )
        self.redis = self.create_process(
            "redis",
            ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""],
            "Ready to accept connections",
        )
        self.worker = self.create_process(
            "worker", [*CELERY_COMMAND, "worker", "--pool=solo", "--loglevel=INFO"], " ready."
        )
        self.apis = [
            self.create_process(f"api-{port}", build_api_command(port), "Uvicorn running")
            for port in api_ports
        ]
        self.processes = [*self.apis, self.worker, self.redis, self.postgres]

    def create_process(self, name, command, ready_text, **options):
        log_path = self.directory / f"{name}.log"
        return ServerProcess(
            command, log_path, ready_text, cwd=self.directory, env=self.environment, **options
        )

    async def run_command(self, command, environment=None, **options):
        return await asyncio.to_thread(
            subprocess.run,
            command,
            cwd=self.directory,
            env=environment or self.environment,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
            **options,
        )

    async def create_database(self):
        if POSTGRES_USER:
            shutil.chown(self.directory, POSTGRES_USER)
        initdb_command = [find_postgres_directory() / "initdb", "cluster", "--no-sync"]
        initdb_options = ["--username=handschlag", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        await self.run_command(initdb_command + initdb_options, user=POSTGRES_USER, check=True)
        await self.postgres.start()
        alembic_command = [sys.executable, "-m", "alembic", "-c", BACKEND_DIRECTORY / "alembic.ini"]
        await self.run_command([*alembic_command, "upgrade", "head"], check=True)

    async def start_processes(self):
        await asyncio.gather(self.postgres.start(), self.redis.start())
        await asyncio.gather(self.worker.start(), *(api.start() for api in self.apis))

    @asynccontextmanager
    async def run(self):
        async with self.inbox.serve_smtp(self.smtp_port):
            try:
                await self.create_database()
                yield self
            finally:
                for process in self.processes:
                    await process.stop()

    @asynccontextmanager
    async def connect_database(self):
        connection = await asyncpg.connect(self.database_url)
        try:
            yield connection
        finally:
            await connection.close()

    async def fetch_value(self, statement, *arguments):
        async with self.connect_database() as connection:
            return await connection.fetchval(statement, *arguments)

    async def wait_for_subscribers(self):
        """Wait until both API processes receive broadcasts. Each subscribes at its first socket."""
        async with Redis.from_url(self.environment["REDIS_URL"]) as redis:

            async def are_subscribed():
                return await redis.pubsub_numsub("socketio") == [(b"socketio", len(self.apis))]

            await wait_until(are_subscribed)
