import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from handschlag.database import open_transaction
from handschlag.models.user import User
from tests.sample_files import PDF_BYTES, create_image, list_stored_files, upload_document


@pytest.fixture
async def account(create_account):
    return await create_account("premium")


async def end_premium(context):
    async with open_transaction(context.engine) as session:
        await session.execute(update(User).values(premium_expires_at=None))


async def test_saved_document_is_listed(account):
    document = (await upload_document(account, title="Müller & Söhne <GmbH>")).json()

    response = await account.client.get("/documents")

    assert document["title"] == "Müller & Söhne <GmbH>"
    assert response.json() == {"items": [document], "nextCursor": None}


async def test_document_stays_readable_without_premium(account, context):
    document = (await upload_document(account)).json()
    await end_premium(context)

    response = await account.client.get(f"/documents/{document['id']}/file")

    assert response.content == PDF_BYTES


@pytest.mark.parametrize("kind", ["checkReport", "serviceHistory"])
async def test_report_and_history_need_premium(create_account, settings, kind):
    response = await upload_document(await create_account("lapsed"), kind=kind)

    assert response.json()["errorCode"] == "premiumRequired"
    assert list_stored_files(settings) == []


async def test_repeat_returns_the_first_result_even_after_a_lapse(account, context):
    document = (await upload_document(account)).json()
    await end_premium(context)

    response = await upload_document(account, id=document["id"], title="Anderer Titel")

    assert response.json() == document


async def test_each_export_of_a_history_is_its_own_document(account):
    fields = {"kind": "serviceHistory", "sourceId": str(uuid4())}

    await asyncio.gather(upload_document(account, **fields), upload_document(account, **fields))

    assert len((await account.client.get("/documents")).json()["items"]) == 2


async def test_file_that_is_no_pdf_is_refused(account, settings):
    response = await upload_document(account, create_image())

    assert response.json()["errorCode"] == "unsupportedFileType"
    assert list_stored_files(settings) == []


async def test_blank_title_is_refused(account):
    response = await upload_document(account, title="  ")

    assert response.json()["fieldErrors"] == {"title": "This is required."}


async def test_delete_removes_only_that_file(account, settings):
    document = (await upload_document(account)).json()
    await upload_document(account, PDF_BYTES + b"other")

    await account.client.delete(f"/documents/{document['id']}")

    assert [path.read_bytes() for path in list_stored_files(settings)] == [PDF_BYTES + b"other"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", "/file"), ("DELETE", "")])
async def test_another_users_document_is_not_found(account, create_account, method, suffix):
    document = (await upload_document(account)).json()
    stranger = await create_account("premium")

    response = await stranger.client.request(method, f"/documents/{document['id']}{suffix}")

    assert response.status_code == 404


async def test_list_omits_other_users_documents(account, create_account):
    await upload_document(account)

    response = await (await create_account()).client.get("/documents")

    assert response.json()["items"] == []
