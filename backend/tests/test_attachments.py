import asyncio
import random
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from handschlag.models.attachment import Attachment
from tests.support.rows import execute_statement
from tests.support.sample_files import PDF_BYTES, create_image, list_stored_files, upload_attachment

MEGABYTE = 1024 * 1024


async def upload_and_download(account, content, **fields):
    attachment = (await upload_attachment(account, content, **fields)).json()
    return await account.client.get(f"/attachments/{attachment['id']}")


async def test_image_with_exif_orientation_6_is_stored_upright(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await upload_and_download(account, create_image((400, 300), exif=exif))

    assert Image.open(BytesIO(response.content)).size == (300, 400)


async def test_image_metadata_is_stripped(account):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"secret"
    content = create_image(exif=exif, comment="secret", xmp=b"secret") + b"secret"

    response = await upload_and_download(account, content)

    assert content.count(b"secret") == 4
    assert b"secret" not in response.content


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
async def test_other_image_types_become_jpeg(account, image_format, mode):
    response = await upload_and_download(
        account, create_image(image_format=image_format, mode=mode)
    )

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


async def test_transparent_pixels_become_white(account):
    content = create_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    response = await upload_and_download(account, content)

    assert Image.open(BytesIO(response.content)).getpixel((0, 0)) == (255, 255, 255)


async def test_image_that_grows_when_encoded_stays_within_2_mb(account):
    noise = Image.frombytes("1", (2400, 2400), random.Random(1).randbytes(2400 * 300))
    content = BytesIO()
    noise.save(content, "PNG")

    response = await upload_attachment(account, content.getvalue())

    assert response.json()["sizeBytes"] <= 2 * MEGABYTE


async def test_pdf_receipt_is_stored_unchanged(account):
    response = await upload_and_download(account, PDF_BYTES, kind="receipt")

    assert response.headers["content-type"] == "application/pdf"
    assert response.content == PDF_BYTES


async def test_file_name_is_returned_as_sent(account):
    response = await upload_attachment(account, PDF_BYTES, kind="receipt", fileName="../Öl.pdf")

    assert response.json()["fileName"] == "../Öl.pdf"


async def test_storage_path_omits_the_file_name(account, settings):
    await upload_attachment(account, PDF_BYTES, kind="receipt", fileName="../Öl.pdf")

    [path] = list_stored_files(settings)
    assert path.parent.name == str(account.user_id)
    assert path.name.isalnum()


@pytest.mark.parametrize(
    ("kind", "content", "status_code", "expected_text"),
    [
        pytest.param("photo", b"", 422, "JPEG", id="empty"),
        pytest.param("photo", b"<svg></svg>", 422, "JPEG", id="svg"),
        pytest.param("photo", PDF_BYTES, 422, "JPEG", id="pdf as photo"),
        pytest.param("photo", create_image()[:1000], 422, "JPEG", id="truncated"),
        pytest.param("receipt", b"Rechnung", 422, "PDF", id="text"),
        pytest.param("photo", create_image() + bytes(2 * MEGABYTE), 413, "2 MB", id="large image"),
        pytest.param("receipt", PDF_BYTES + bytes(10 * MEGABYTE), 413, "10 MB", id="large pdf"),
        pytest.param(
            "photo", create_image((5001, 5000), "PNG", "1"), 413, "25 megapixels", id="many pixels"
        ),
    ],
)
async def test_bad_file_is_refused_and_leaves_nothing_on_disk(
    account, settings, kind, content, status_code, expected_text
):
    response = await upload_attachment(account, content, kind=kind)

    assert response.status_code == status_code
    assert expected_text in response.json()["message"]
    assert list_stored_files(settings) == []


async def test_concurrent_repeats_store_one_file(account, settings):
    attachment_id = str(uuid4())

    responses = await asyncio.gather(
        *(upload_attachment(account, id=attachment_id) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(list_stored_files(settings)) == 1


async def test_id_of_another_user_is_refused(account, create_account):
    attachment = (await upload_attachment(account)).json()

    response = await upload_attachment(await create_account(), id=attachment["id"])

    assert response.status_code == 409


async def test_another_user_cannot_download(account, create_account):
    attachment = (await upload_attachment(account)).json()

    response = await (await create_account()).client.get(f"/attachments/{attachment['id']}")

    assert response.status_code == 404


async def test_upload_beyond_the_account_quota_is_refused(account, context, settings):
    await upload_attachment(account)
    await execute_statement(context, update(Attachment).values(size_bytes=2 * 1024**3 - 1))

    response = await upload_attachment(account)

    assert response.status_code == 413
    assert "2 GB" in response.json()["message"]
    assert len(list_stored_files(settings)) == 1


@pytest.mark.parametrize("path", ["/attachments", "/documents"])
async def test_body_of_a_guest_is_not_read(guest_client, path):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--x")
        yield b"--x"

    response = await guest_client.post(
        path, content=stream_body(), headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert response.status_code == 401
    assert sent_chunks == []


async def test_no_database_connection_is_held_while_the_body_arrives(account, context):
    connection_counts = []

    async def stream_body():
        connection_counts.append(context.engine.pool.checkedout())
        yield b"--x--\r\n"

    await account.client.post(
        "/attachments",
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert connection_counts == [0]
