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


async def create_user_directory(root: Path, user_id: UUID) -> None:
    await aiofiles.os.makedirs(root / str(user_id), mode=0o700, exist_ok=True)


def generate_storage_path(user_id: UUID) -> str:
    return f"{user_id}/{uuid4().hex}"


def sync_to_disk(paths: list[Path]) -> None:
    """Make files and their directory entries survive a power loss, as their committed rows will."""
    for path in (*paths, *{path.parent for path in paths}):
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def write_file(root: Path, user_id: UUID, content: BinaryIO) -> str:
    """Write `content` from its start and return the storage path, relative to `root`."""
    await create_user_directory(root, user_id)
    storage_path = generate_storage_path(user_id)
    content.seek(0)
    async with aiofiles.open(root / storage_path, "xb") as file:
        while chunk := await asyncio.to_thread(content.read, CHUNK_BYTES):
            await file.write(chunk)
    await asyncio.to_thread(sync_to_disk, [root / storage_path])
    return storage_path


async def copy_files(root: Path, user_id: UUID, source_paths: list[str]) -> list[str]:
    """Return the storage paths of the copies, in the order of `source_paths`."""
    storage_paths = [generate_storage_path(user_id) for _ in source_paths]

    def copy_all() -> None:
        for source_path, storage_path in zip(source_paths, storage_paths, strict=True):
            shutil.copyfile(root / source_path, root / storage_path)
        sync_to_disk([root / storage_path for storage_path in storage_paths])

    if source_paths:
        await create_user_directory(root, user_id)
        await asyncio.to_thread(copy_all)
    return storage_paths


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


def delete_files(root: Path, storage_paths: set[str]) -> None:
    for storage_path in storage_paths:
        (root / storage_path).unlink()


async def delete_files_except(root: Path, user_id: UUID, retained_paths: set[str]) -> None:
    """Delete the user's other files, and the directory if `retained_paths` is empty."""
    stored_paths = {f"{user_id}/{name}" for name in await list_names(root / str(user_id))}
    await asyncio.to_thread(delete_files, root, stored_paths - retained_paths)
    if not retained_paths:
        with suppress(FileNotFoundError):
            await aiofiles.os.rmdir(root / str(user_id))
