"""Immutable files under `<root>/<user ID>/<random name>`. A path never contains user text."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

CHUNK_BYTES = 1024 * 1024


async def create_storage_path(root: Path, user_id: UUID) -> str:
    await aiofiles.os.makedirs(root / str(user_id), mode=0o700, exist_ok=True)
    return f"{user_id}/{uuid4().hex}"


def sync_to_disk(path: Path) -> None:
    """Make the file and its directory entry survive a power loss, as its committed row will."""
    for entry in (path, path.parent):
        descriptor = os.open(entry, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def write_file(root: Path, user_id: UUID, content: BinaryIO) -> str:
    """Write `content` from its start and return the storage path, relative to `root`."""
    storage_path = await create_storage_path(root, user_id)
    content.seek(0)
    async with aiofiles.open(root / storage_path, "xb") as file:
        while chunk := await asyncio.to_thread(content.read, CHUNK_BYTES):
            await file.write(chunk)
    await asyncio.to_thread(sync_to_disk, root / storage_path)
    return storage_path


async def copy_file(root: Path, user_id: UUID, source_path: str) -> str:
    storage_path = await create_storage_path(root, user_id)
    await asyncio.to_thread(shutil.copyfile, root / source_path, root / storage_path)
    await asyncio.to_thread(sync_to_disk, root / storage_path)
    return storage_path


async def list_names(directory: Path) -> list[str]:
    try:
        return await aiofiles.os.listdir(directory)
    except FileNotFoundError:
        return []


async def list_user_ids(root: Path) -> list[UUID]:
    """Return the users who have a directory. Other entries, such as lost+found, are skipped."""
    user_ids = []
    for name in await list_names(root):
        with suppress(ValueError):
            user_ids.append(UUID(name))
    return user_ids


async def delete_files_except(root: Path, user_id: UUID, retained_paths: set[str]) -> None:
    """Delete the user's other files, and the directory if `retained_paths` is empty."""
    for name in await list_names(root / str(user_id)):
        if f"{user_id}/{name}" not in retained_paths:
            await aiofiles.os.remove(root / str(user_id) / name)
    if not retained_paths:
        with suppress(FileNotFoundError):
            await aiofiles.os.rmdir(root / str(user_id))
