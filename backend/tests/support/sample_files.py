"""Generated uploads, and requests that send them."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

PDF_BYTES = b"%PDF-1.7\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n"


def create_image(size=(400, 300), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def upload_attachment(account, content=None, **fields):
    """Uploads a JPEG photo unless `content` and `fields` say otherwise."""
    return await account.client.post(
        "/attachments",
        data={"id": str(uuid4()), "kind": "photo"} | fields,
        files={"file": ("photo.jpg", create_image() if content is None else content, "image/jpeg")},
    )


async def upload_document(account, content=PDF_BYTES, **fields):
    defaults = {"kind": "checkReport", "sourceId": str(uuid4()), "title": "Prüfbericht Golf"}
    return await account.client.post(
        "/documents",
        data={"id": str(uuid4())} | defaults | fields,
        files={"file": ("document.pdf", content, "application/pdf")},
    )


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


async def upload_photos(account, photo_count):
    return [(await upload_attachment(account)).json()["id"] for _ in range(photo_count)]
