"""The first API process is killed, and the phone repeats its write on the second."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest

from tests.contracts.support import build_update, sign_all
from tests.production.deployment import CELERY_COMMAND
from tests.production.support import switch_api
from tests.support.polling import wait_until
from tests.support.sample_files import PDF_BYTES, upload_attachment, upload_document
from tests.support.sample_records import create_vehicle, list_items
from tests.support.service_histories import post_entry


async def kill_api_before_write(deployment, table_name, write):
    """Kill the process in the transaction of the coroutine `write`, as it reaches `table_name`."""
    async with deployment.connect_database() as connection, connection.transaction():
        await connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        write_task = asyncio.create_task(write)
        await wait_until(lambda: connection.fetchval("SELECT 1 FROM pg_locks WHERE NOT granted"))
        await deployment.apis[0].stop()
    return write_task


async def run_file_cleanup(deployment):
    task_name = "handschlag.tasks.cleanup.remove_orphaned_files"
    result = await deployment.run_command([*CELERY_COMMAND, "call", task_name], check=True)

    async def has_succeeded():
        return f"[{result.stdout.strip()}] succeeded" in deployment.worker.read_log()

    await wait_until(has_succeeded)


def list_user_files(deployment, account):
    return list((deployment.storage_directory / str(account.user_id)).iterdir())


async def test_write_whose_response_was_lost_is_stored_once(deployment, account):
    vehicle_id, entry_id, document_id = str(uuid4()), str(uuid4()), str(uuid4())

    # The phone reads none of the first process's responses.
    for phone in (account, switch_api(deployment, account, api_index=1)):
        await create_vehicle(phone, id=vehicle_id)
        (await post_entry(phone, vehicle_id, id=entry_id)).raise_for_status()
        (await upload_document(phone, id=document_id)).raise_for_status()

    for path in ("/vehicles", "/service-entries", "/documents"):
        assert len(await list_items(account, path)) == 1
    assert len(list_user_files(deployment, account)) == 1


async def test_crash_during_typing_loses_no_edit(
    deployment, seller, buyer, seller_peer, buyer_peer, connect_peer
):
    await seller_peer.update("seller.street", "Ahorn")
    update = build_update(seller.contract_id, "seller.street", "Ahornweg 2")
    write = seller_peer.socket.emit("field:update", update)
    await kill_api_before_write(deployment, "contracts", write)

    await (await connect_peer(seller, api_index=1)).call("field:update", **update)

    # The edit is one autocommitted statement, so the unacknowledged attempt may have been stored.
    assert (await buyer.read())["fields"]["seller.street"]["value"] == "Ahornweg 2"
    assert await buyer_peer.wait_for_event(
        "field:updated", lambda event: event["value"] == "Ahornweg 2"
    )


async def test_crash_during_an_upload_leaves_no_orphaned_file(deployment, account):
    fields = {"id": str(uuid4()), "kind": "receipt"}
    write = upload_attachment(account, PDF_BYTES, **fields)
    with pytest.raises(httpx.TransportError):
        await (await kill_api_before_write(deployment, "attachments", write))
    account = switch_api(deployment, account, api_index=1)
    await upload_attachment(account, PDF_BYTES, **fields)
    assert len(list_user_files(deployment, account)) == 2

    await run_file_cleanup(deployment)

    assert len(list_user_files(deployment, account)) == 1
    assert (await account.client.get(f"/attachments/{fields['id']}")).content == PDF_BYTES


async def test_crash_during_the_second_signature_gives_one_signed_version(
    deployment, seller, buyer, filled_contract
):
    await sign_all(buyer)
    with pytest.raises(httpx.TransportError):
        await (await kill_api_before_write(deployment, "signed_versions", seller.sign()))
    contract_after_crash = await buyer.read()

    await sign_all(replace(seller, account=switch_api(deployment, seller.account, api_index=1)))

    contract = await buyer.read()
    assert [signature["role"] for signature in contract_after_crash["signatures"]] == ["buyer"]
    assert (len(contract["signatures"]), len(contract["signedVersions"])) == (2, 1)
