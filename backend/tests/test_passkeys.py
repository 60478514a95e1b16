import asyncio

import pytest
from sqlalchemy import update
from webauthn.helpers import bytes_to_base64url

from handschlag.clock import get_current_time
from handschlag.models.passkey import PasskeyChallenge
from handschlag.services import passkeys
from tests.support.authenticator import USER_PRESENT, Authenticator
from tests.support.rows import count_rows, execute_statement

ANDROID_FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


async def create_credential(account, authenticator):
    return authenticator.create_credential((await account.client.post("/passkeys/options")).json())


async def post_passkey(account, credential):
    body = {"credential": credential, "deviceName": "Pixel 9"}
    return await account.client.post("/passkeys", json=body)


async def list_passkeys(account):
    return (await account.client.get("/passkeys")).json()["items"]


async def create_assertion(client, authenticator):
    return authenticator.get_credential((await client.post("/auth/passkey/options")).json())


async def sign_in(client, assertion):
    return await client.post("/auth/passkey", json={"credential": assertion})


async def expire_challenges(context):
    await execute_statement(context, update(PasskeyChallenge).values(expires_at=get_current_time()))


@pytest.fixture
async def authenticator(account):
    """Holds a passkey of `account`."""
    authenticator = Authenticator()
    (
        await post_passkey(account, await create_credential(account, authenticator))
    ).raise_for_status()
    return authenticator


async def test_passkey_yields_a_working_token(account, authenticator, guest_client):
    assertion = await create_assertion(guest_client, authenticator)

    token = (await sign_in(guest_client, assertion)).json()["token"]

    response = await guest_client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["email"] == account.email


async def test_list_shows_the_device_and_the_last_use(account, authenticator, guest_client):
    await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    [passkey] = await list_passkeys(account)

    assert passkey["deviceName"] == "Pixel 9"
    assert passkey["lastUsedAt"] > passkey["createdAt"]


async def test_assertion_is_accepted_once(authenticator, guest_client):
    assertion = await create_assertion(guest_client, authenticator)

    responses = await asyncio.gather(*(sign_in(guest_client, assertion) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_failed_assertion_consumes_its_challenge(authenticator, guest_client):
    assertion = await create_assertion(guest_client, authenticator)
    await sign_in(guest_client, assertion | {"response": assertion["response"] | {"signature": ""}})

    response = await sign_in(guest_client, assertion)

    assert response.json()["errorCode"] == "passkeyChallengeExpired"


async def test_expired_challenge_is_refused(authenticator, guest_client, context):
    assertion = await create_assertion(guest_client, authenticator)
    await expire_challenges(context)

    response = await sign_in(guest_client, assertion)

    assert response.json()["errorCode"] == "passkeyChallengeExpired"


async def test_new_challenge_deletes_expired_ones(guest_client, context):
    await guest_client.post("/auth/passkey/options")
    await expire_challenges(context)

    await guest_client.post("/auth/passkey/options")

    assert await count_rows(context, PasskeyChallenge) == 1


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("key", Authenticator().key),
        ("origin", "https://other.test"),
        ("origin", ANDROID_ORIGIN),
        ("flags", USER_PRESENT),
        ("user_handle", "b3RoZXI"),
    ],
)
async def test_mismatching_assertion_is_refused(authenticator, guest_client, attribute, value):
    setattr(authenticator, attribute, value)

    response = await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    assert (response.status_code, response.json()["errorCode"]) == (422, "passkeyInvalid")


async def test_signature_counter_must_increase(authenticator, guest_client):
    authenticator.sign_count = 5
    await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    response = await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    assert response.json()["errorCode"] == "passkeyInvalid"


async def test_configured_android_origin_is_accepted(authenticator, guest_client, settings):
    settings.android_certificate_fingerprints = [ANDROID_FINGERPRINT]
    authenticator.origin = ANDROID_ORIGIN

    response = await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    assert response.status_code == 200


async def test_removed_passkey_cannot_sign_in(account, authenticator, guest_client):
    [passkey] = await list_passkeys(account)
    await account.client.delete(f"/passkeys/{passkey['id']}")

    response = await sign_in(guest_client, await create_assertion(guest_client, authenticator))

    assert response.json()["errorCode"] == "passkeyUnknown"


async def test_another_user_cannot_remove_a_passkey(account, authenticator, create_account):
    [passkey] = await list_passkeys(account)

    response = await (await create_account()).client.delete(f"/passkeys/{passkey['id']}")

    assert response.status_code == 404


async def test_another_user_cannot_list_a_passkey(authenticator, create_account):
    assert await list_passkeys(await create_account()) == []


async def test_registration_challenge_belongs_to_its_user(account, create_account):
    credential = await create_credential(account, Authenticator())

    response = await post_passkey(await create_account(), credential)

    assert response.json()["errorCode"] == "passkeyChallengeExpired"


async def test_registration_options_exclude_existing_passkeys(account, authenticator):
    options = (await account.client.post("/passkeys/options")).json()

    expected_id = bytes_to_base64url(authenticator.credential_id)
    assert options["excludeCredentials"] == [{"type": "public-key", "id": expected_id}]


async def test_credential_registers_once(authenticator, create_account):
    other_account = await create_account()

    response = await post_passkey(
        other_account, await create_credential(other_account, authenticator)
    )

    assert response.json()["errorCode"] == "passkeyExists"


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "AAAA", "W10", "oA", "MQ", "_w"])
async def test_malformed_registration_is_refused(account, field, value):
    credential = await create_credential(account, Authenticator())
    credential["response"][field] = value

    response = await post_passkey(account, credential)

    assert response.json()["errorCode"] == "passkeyInvalid"


async def test_passkey_count_is_limited(account, authenticator, monkeypatch):
    monkeypatch.setattr(passkeys, "MAX_PASSKEY_COUNT", 1)

    response = await account.client.post("/passkeys/options")

    assert response.json()["errorCode"] == "tooManyPasskeys"


async def test_passkeys_are_refused_without_a_domain(guest_client, settings):
    settings.passkey_domain = None

    response = await guest_client.post("/auth/passkey/options")

    assert response.json()["errorCode"] == "passkeysNotConfigured"
