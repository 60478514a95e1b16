import asyncio
from uuid import uuid4

import pytest

from tests.support.sample_files import PDF_BYTES, create_image, list_stored_files, upload_document
from tests.support.tiers import set_tier


async def test_saved_document_is_listed(owner):
    document = (await upload_document(owner, title="Müller & Söhne <GmbH>")).json()

    response = await owner.client.get("/documents")

    assert document["title"] == "Müller & Söhne <GmbH>"
    assert response.json() == {"items": [document], "nextCursor": None}


async def test_document_stays_readable_without_premium(owner, context):
    document = (await upload_document(owner)).json()
    await set_tier(context, owner, "lapsed")

    response = await owner.client.get(f"/documents/{document['id']}/file")

    assert response.content == PDF_BYTES


@pytest.mark.parametrize("kind", ["checkReport", "serviceHistory"])
async def test_report_and_history_need_premium(create_account, settings, kind):
    response = await upload_document(await create_account("lapsed"), kind=kind)

    assert response.json()["errorCode"] == "premiumRequired"
    assert list_stored_files(settings) == []


async def test_repeat_returns_the_first_result_even_after_a_lapse(owner, context):
    document = (await upload_document(owner)).json()
    await set_tier(context, owner, "lapsed")

    response = await upload_document(owner, id=document["id"], title="Anderer Titel")

    assert response.json() == document


async def test_each_export_of_a_history_is_its_own_document(owner):
    fields = {"kind": "serviceHistory", "sourceId": str(uuid4())}

    await asyncio.gather(upload_document(owner, **fields), upload_document(owner, **fields))

    assert len((await owner.client.get("/documents")).json()["items"]) == 2


async def test_file_that_is_no_pdf_is_refused(owner, settings):
    response = await upload_document(owner, create_image())

    assert response.json()["errorCode"] == "unsupportedFileType"
    assert list_stored_files(settings) == []


async def test_blank_title_is_refused(owner):
    response = await upload_document(owner, title="  ")

    assert response.json()["fieldErrors"] == {"title": "This is required."}


async def test_delete_removes_only_that_file(owner, settings):
    document = (await upload_document(owner)).json()
    await upload_document(owner, PDF_BYTES + b"other")

    await owner.client.delete(f"/documents/{document['id']}")

    assert [path.read_bytes() for path in list_stored_files(settings)] == [PDF_BYTES + b"other"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", "/file"), ("DELETE", "")])
async def test_another_users_document_is_not_found(owner, create_account, method, suffix):
    document = (await upload_document(owner)).json()
    other_user = await create_account("premium")

    response = await other_user.client.request(method, f"/documents/{document['id']}{suffix}")

    assert response.status_code == 404


async def test_list_omits_other_users_documents(owner, create_account):
    await upload_document(owner)

    response = await (await create_account()).client.get("/documents")

    assert response.json()["items"] == []
