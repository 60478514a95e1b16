"""Child processes on free loopback ports, which a test may stop and start again."""

import asyncio
import shutil
import signal
import socket
import subprocess
from contextlib import suppress
from pathlib import Path

from tests.support.polling import wait_until


def find_free_ports(port_count):
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


def find_postgres_directory():
    """Return the directory of `initdb` and `postgres`, which Debian keeps out of PATH."""
    candidates = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    if initdb_path := shutil.which("initdb"):
        candidates.insert(0, Path(initdb_path).resolve().parent)
    if shutil.which("pg_config"):
        output = subprocess.check_output(["pg_config", "--bindir"], text=True)
        candidates.insert(0, Path(output.strip()))
    for directory in candidates:
        if (directory / "initdb").exists():
            return directory
    raise FileNotFoundError("initdb was not found; install the PostgreSQL server")


class ServerProcess:
    """It is ready once its output, which goes to `log_path`, contains `ready_text`."""

    def __init__(self, command, log_path, ready_text, stop_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None
        log_path.touch()

    def read_log(self):
        return self.log_path.read_text()

    async def start(self):
        """Does nothing while the process is running."""
        if self.process and self.process.returncode is None:
            return
        log_offset = len(self.read_log())
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.command, stdout=log_file, stderr=log_file, **self.popen_options
            )

        async def is_ready():
            output = self.read_log()[log_offset:]
            if self.process.returncode is not None:
                raise RuntimeError(f"{self.log_path.stem} exited during startup:\n{output}")
            return self.ready_text in output

        await wait_until(is_ready)

    async def stop(self):
        if self.process:
            with suppress(ProcessLookupError):
                self.process.send_signal(self.stop_signal)
            await self.process.wait()
