"""The limits that no area's own tests show. Each refusal names its limit."""

from uuid import uuid4

import pytest

from tests.contracts.support import create_host
from tests.support.sample_records import create_vehicle
from tests.support.service_histories import post_entry

MEGABYTE = 1024 * 1024
MULTIPART_TYPE = "multipart/form-data; boundary=x"
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

body_limits = pytest.mark.parametrize(
    ("path", "content_type", "megabytes"),
    [
        ("/vehicles", "application/json", 1),
        ("/attachments", MULTIPART_TYPE, 10),
        ("/documents", MULTIPART_TYPE, 100),
    ],
)


class OversizedBody:
    """A stream of `megabytes` that counts how many of them the server has read."""

    def __init__(self, megabytes):
        self.megabytes = megabytes
        self.read_megabytes = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while self.read_megabytes < self.megabytes:
            self.read_megabytes += 1
            yield bytes(MEGABYTE)


@body_limits
async def test_declared_oversized_body_is_refused_unread(owner, path, content_type, megabytes):
    body = OversizedBody(megabytes + 1)
    headers = {"Content-Type": content_type, "Content-Length": str(body.megabytes * MEGABYTE)}

    response = await owner.client.post(path, content=body, headers=headers)

    assert (response.status_code, body.read_megabytes) == (413, 0)
    assert f" {megabytes} MB" in response.json()["message"]


@body_limits
async def test_chunked_body_is_read_only_up_to_the_limit(owner, path, content_type, megabytes):
    body = OversizedBody(megabytes + 10)

    response = await owner.client.post(path, content=body, headers={"Content-Type": content_type})

    assert response.status_code == 413
    assert body.read_megabytes <= megabytes + 1


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"workshop": "x" * 201}, "at most 200 characters"),
        ({"description": "x" * 10_001}, "at most 10000 characters"),
        ({"attachmentIds": [str(uuid4()) for _ in range(21)]}, "at most 20 items"),
    ],
    ids=["single-line text", "multi-line text", "attachments"],
)
async def test_service_entry_above_a_limit_is_refused(owner, fields, expected_text):
    response = await post_entry(owner, await create_vehicle(owner), **fields)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


async def test_signature_above_the_point_limit_is_refused(context, owner):
    host = await create_host(context, owner, mode="solo")

    response = await host.sign(strokes=[[[index, 0] for index in range(10_001)]])

    assert response.status_code == 422
    assert "10000 points" in response.json()["message"]


async def test_page_size_above_the_limit_is_refused(owner):
    response = await owner.client.get("/vehicles", params={"limit": 2001})

    assert (response.status_code, response.json()["message"]) == (422, "The maximum is 2000.")
