import asyncio
from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy import update

from handschlag.content.contracts import clauses
from handschlag.database import open_transaction
from handschlag.models.user import User
from handschlag.services.contracts.access import is_party_to_signed_version
from tests.contracts.sample_values import STROKES
from tests.contracts.support import sign_all
from tests.support.clients import get_error
from tests.support.rows import execute_statement

pytestmark = pytest.mark.usefixtures("filled_contract")


@pytest.fixture
def change_template(monkeypatch):
    new_clause = replace(clauses.PAYMENT, text="Ein neuer Wortlaut.")
    return lambda: monkeypatch.setattr(clauses, "PAYMENT", new_clause)


async def test_first_signature_starts_signing(seller):
    contract = (await seller.sign()).json()

    assert contract["status"] == "signing"
    assert [signature["role"] for signature in contract["signatures"]] == ["seller"]


async def test_second_signature_stores_the_reviewed_content(seller, buyer):
    draft = await buyer.read("/content")

    await sign_all(seller, buyer)

    contract, content = await buyer.read(), await buyer.read("/content")
    assert (contract["status"], content["isDraft"]) == ("completed", False)
    assert (content["contentHash"], content["sections"]) == (
        draft["contentHash"],
        draft["sections"],
    )
    assert [signature["strokes"] for signature in content["signatures"]] == [STROKES, STROKES]
    assert [version["id"] for version in contract["signedVersions"]] == [content["sourceId"]]


async def test_concurrent_and_repeated_signatures_make_one_version(seller, buyer):
    content_hash = (await seller.read("/content"))["contentHash"]

    responses = await asyncio.gather(
        *(party.sign(contentHash=content_hash) for party in (seller, buyer, seller, buyer))
    )

    contract = await seller.read()
    assert [response.status_code for response in responses] == [200] * 4
    assert (len(contract["signatures"]), len(contract["signedVersions"])) == (2, 1)


async def test_stale_hash_is_refused(seller, buyer):
    stale_hash = (await buyer.read("/content"))["contentHash"]
    await seller.edit({"payment.price": "13.000"})
    state_before = await seller.read_state()

    response = await buyer.sign(contentHash=stale_hash)

    assert get_error(response) == (409, "contentChanged")
    assert await seller.read_state() == state_before


async def test_signing_for_the_other_role_is_refused(seller):
    state_before = await seller.read_state()

    response = await seller.sign(role="buyer")

    assert get_error(response) == (403, "wrongRole")
    assert await seller.read_state() == state_before


async def test_blank_field_of_the_other_role_blocks_signing(seller, buyer):
    await buyer.edit({"buyer.lastName": "  "})

    assert get_error(await seller.sign()) == (409, "fieldsMissing")


@pytest.mark.parametrize(
    ("strokes", "error_code"),
    [
        ([], "signatureTooShort"),
        ([[[5, 5]], [[200, 90]]], "signatureTooShort"),
        ([[[5, 5], [6, 7]]], "signatureTooShort"),
        ([[[index, 0] for index in range(5001)]] * 2, "signatureTooLong"),
        ([[[0, 0], ["NaN", 50]]], "valueInvalid"),
        ([[[0, 0, 0]]], "listTooLong"),
    ],
)
async def test_invalid_strokes_are_refused(seller, strokes, error_code):
    assert get_error(await seller.sign(strokes=strokes)) == (422, error_code)


async def test_changed_value_clears_the_signature(seller, buyer):
    await buyer.sign()

    await seller.edit({"payment.price": "13.000"})

    contract = await buyer.read()
    assert (contract["status"], contract["signatures"]) == ("signing", [])


async def test_unchanged_value_keeps_the_signature(seller, buyer):
    await buyer.sign()

    await seller.edit({"payment.price": "12,500", "payment.deposit": ""})

    assert len((await buyer.read())["signatures"]) == 1


async def test_template_change_between_signatures_clears_the_first(seller, buyer, change_template):
    await seller.sign()
    change_template()

    contract = (await buyer.sign()).json()

    assert [signature["role"] for signature in contract["signatures"]] == ["buyer"]


async def test_template_change_leaves_a_signed_version(seller, completed_contract, change_template):
    signed_content = await seller.read("/content")

    change_template()

    assert await seller.read("/content") == signed_content


async def test_completion_needs_no_premium(context, seller, buyer):
    await execute_statement(context, update(User).values(premium_expires_at=None))

    await sign_all(seller, buyer)

    assert (await seller.read())["status"] == "completed"


async def test_solo_host_signs_both_roles_under_a_note(solo_host):
    await solo_host.sign(role="seller")
    await solo_host.sign(role="buyer")

    content = await solo_host.read("/content")
    assert content["isDraft"] is False
    assert "auf demselben Gerät" in content["soloNote"]


async def test_cancelled_contract_cannot_be_signed(seller, buyer):
    await buyer.request("POST", "/cancel")

    assert get_error(await seller.sign()) == (409, "contractCancelled")


async def test_record_lists_who_joined_and_signed(seller, buyer, completed_contract):
    record = await buyer.read("/record")

    assert [(entry["kind"], entry["name"]) for entry in record["entries"]] == [
        ("created", "Şeyma Yıldız"),
        ("invited", "Şeyma Yıldız"),
        ("joined", "Łucja Żak"),
        ("signed", "Şeyma Yıldız"),
        ("signed", "Łucja Żak"),
        ("completed", "Łucja Żak"),
    ]
    assert record["entries"][-1]["contentHash"] == record["signedVersions"][0]["contentHash"]


@pytest.mark.parametrize("path", ["/content", "/notices/insurer", "/notices/registrationOffice"])
async def test_source_id_belongs_to_the_parties_only(
    context, seller, buyer, non_party, completed_contract, path
):
    source_id = UUID((await seller.read(path))["sourceId"])

    async with open_transaction(context.engine) as session:
        results = [
            await is_party_to_signed_version(session, source_id, party.account.user_id)
            for party in (seller, buyer, non_party)
        ]

    assert results == [True, True, False]
