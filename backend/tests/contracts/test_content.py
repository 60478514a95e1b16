import hashlib
import json

import pytest

from handschlag.content.contracts.catalogue import FIELDS
from handschlag.services.contracts import templates
from tests.contracts.support import get_texts
from tests.support.clients import get_error

HASHED_PROPERTIES = ["title", "subtitle", "reference", "soloNote", "parties", "sections"]

pytestmark = pytest.mark.usefixtures("filled_contract")


async def test_hash_is_the_sha256_of_the_canonical_body(seller):
    content = await seller.read("/content")

    body = {name: content[name] for name in HASHED_PROPERTIES}
    canonical_json = json.dumps(body, sort_keys=True, separators=(",", ":"), ensure_ascii=False)
    assert content["contentHash"] == hashlib.sha256(canonical_json.encode()).hexdigest()


async def test_content_is_the_same_in_both_languages(seller, buyer):
    response = await seller.request("GET", "/content", headers={"Accept-Language": "de"})

    assert response.json() == await buyer.read("/content")


@pytest.mark.parametrize(
    "text",
    ["Олена Приклад", "Müller & Söhne <GmbH> {deadline}", "Zeile\n" * 333 + "ENDE"],
    ids=["cyrillic", "markup", "long"],
)
async def test_text_is_printed_exactly(seller, text):
    await seller.edit({"agreements.additionalTerms": text})

    assert get_texts(await seller.read("/content"))["agreements.additionalTerms"] == text


async def test_names_are_printed_exactly(seller):
    parties = (await seller.read("/content"))["parties"]

    assert [party["name"] for party in parties] == ["Şeyma Yıldız", "Łucja Żak"]


async def test_hidden_field_is_not_printed(seller):
    await seller.edit({"condition.knownDefectsDescription": "Rost"})

    assert "condition.knownDefectsDescription" not in get_texts(await seller.read("/content"))


def test_every_vehicle_condition_and_handover_field_has_one_row():
    row_keys = [
        *templates.VEHICLE_KEYS,
        *templates.GUARANTEED_KEYS,
        *templates.KNOWLEDGE_KEYS,
        *templates.HANDOVER_KEYS,
        *templates.HANDOVER_NOTE_KEYS,
    ]
    expected_keys = [
        field.key for field in FIELDS if field.section in ("vehicle", "condition", "handover")
    ]

    assert sorted(key for key in row_keys if not key.startswith("seller.")) == sorted(expected_keys)


async def test_guarantees_hold_only_ownership_and_own_accidents(seller):
    sections = {section["key"]: section for section in (await seller.read("/content"))["sections"]}

    assert [block["key"] for block in sections["guarantees"]["blocks"]] == [
        "clause.guarantees",
        "condition.isSoleOwner",
        "condition.hadAccidentDuringOwnership",
    ]


@pytest.mark.parametrize(
    "phrase",
    [
        "Verletzung des Lebens, des Körpers oder der Gesundheit",
        "grob fahrlässigen",
        "Erfüllungsgehilfen",
        "§ 444 BGB",
        "vereinbarte Beschaffenheit",
        "Abtretung",
        "§ 449 BGB",
        "unverzüglich, spätestens 7 Tage",
    ],
)
async def test_contract_has_the_required_clause(seller, phrase):
    assert phrase in " ".join(get_texts(await seller.read("/content")).values())


async def test_contract_has_no_written_form_clause(seller):
    text = " ".join(get_texts(await seller.read("/content")).values()).lower()

    assert "schrift" not in text.replace("anschrift", "")


async def test_deregistered_vehicle_has_no_reregistration_duty(seller):
    await seller.edit({"vehicle.isRegistered": "no"})

    assert "clause.reregistration" not in get_texts(await seller.read("/content"))


async def test_commercial_sale_is_not_printed_as_private(seller):
    await seller.edit({"seller.isPrivateSale": "no"})

    assert "nicht geeignet" in get_texts(await seller.read("/content"))["clause.sale"]


async def test_every_clause_has_an_english_summary(seller):
    content = await seller.read("/content")

    assert set(content["summaries"]) == {
        key for key in get_texts(content) if key.startswith("clause.")
    }


async def test_unsigned_content_is_a_draft_with_lines_for_ink(seller):
    content = await seller.read("/content")

    assert (content["isDraft"], content["sourceId"]) == (True, None)
    assert [signature["strokes"] for signature in content["signatures"]] == [None, None]


async def test_unknown_version_is_not_found(seller):
    assert get_error(await seller.request("GET", "/content?version=1")) == (404, "notFound")


async def test_handover_at_signing_has_no_content_of_its_own(seller):
    response = await seller.request("GET", "/content?stage=handover")

    assert get_error(response) == (409, "noSeparateHandover")
