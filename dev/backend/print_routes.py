"""Prints HTML with headless Chromium, in place of the phone's print service."""

import asyncio
import os
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import APIRouter, Request, Response

from handschlag.errors import UnavailableError
from handschlag.lang.message import Message

CHROMIUM_COMMANDS = ("chromium", "chromium-browser", "google-chrome", "google-chrome-stable")
PRINT_TIMEOUT_SECONDS = 120
MAX_HTML_MEGABYTES = 200
CHROMIUM_MISSING = Message(
    "chromiumMissing",
    de="Chromium fehlt. Installiere es oder setze CHROMIUM_PATH.",
    en="Chromium is missing. Install it or set CHROMIUM_PATH.",
)
# The page is a local file, and must not reach other files or the network.
CONTENT_POLICY = (
    b'<meta http-equiv="Content-Security-Policy" '
    b"content=\"default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:\">"
)

router = APIRouter(prefix="/dev")


def find_chromium() -> str:
    for command in (os.environ.get("CHROMIUM_PATH"), *CHROMIUM_COMMANDS):
        if command and (path := shutil.which(command)):
            return path
    raise UnavailableError(CHROMIUM_MISSING)


async def render_pdf(html: bytes) -> bytes:
    with TemporaryDirectory(prefix="handschlag-print-", ignore_cleanup_errors=True) as name:
        directory = Path(name)
        (directory / "page.html").write_bytes(b"<!doctype html>" + CONTENT_POLICY + html)
        process = await asyncio.create_subprocess_exec(
            find_chromium(),
            "--headless",
            "--disable-background-networking",
            "--disable-component-update",
            "--disable-gpu",
            "--no-first-run",
            "--no-pdf-header-footer",
            # Chromium refuses to start its sandbox as root.
            *(["--no-sandbox"] if os.name == "posix" and os.geteuid() == 0 else []),
            f"--user-data-dir={directory / 'profile'}",
            f"--print-to-pdf={directory / 'page.pdf'}",
            (directory / "page.html").as_uri(),
            stdout=asyncio.subprocess.DEVNULL,
            stderr=asyncio.subprocess.DEVNULL,
        )
        try:
            await asyncio.wait_for(process.wait(), PRINT_TIMEOUT_SECONDS)
        except TimeoutError:
            process.kill()
            raise
        return (directory / "page.pdf").read_bytes()


@router.post("/print")
async def print_html(request: Request) -> Response:
    return Response(await render_pdf(await request.body()), media_type="application/pdf")
