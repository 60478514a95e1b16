import asyncio
import re

import pytest
from sqlalchemy import select, update

from handschlag.clock import get_current_time
from handschlag.models.auth import SignInCode
from tests.support.rows import execute_statement, fetch_scalar

EMAIL = "erika@example.org"


@pytest.fixture
def request_code(guest_client, mailer):
    async def request_mailed_code(email=EMAIL):
        await guest_client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", mailer.mails[-1].body).group()

    return request_mailed_code


@pytest.fixture
def verify_code(guest_client):
    async def post_verification(code, email=EMAIL):
        body = {"email": email, "verificationCode": code}
        return await guest_client.post("/auth/verify", json=body)

    return post_verification


async def test_mailed_code_yields_a_working_token(guest_client, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    response = await guest_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_email_case_and_spaces_select_the_same_account(request_code, verify_code):
    first_sign_in = await verify_code(await request_code())
    typed_email = " Erika@Example.org "

    second_sign_in = await verify_code(await request_code(typed_email), typed_email)

    assert second_sign_in.json()["user"]["id"] == first_sign_in.json()["user"]["id"]


async def test_code_is_accepted_with_spaces(request_code, verify_code):
    code = await request_code()

    response = await verify_code(f" {code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_code_is_stored_hashed(context, request_code):
    await request_code()

    code_hash = await fetch_scalar(context, select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_code_works_once(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_expired_code_is_refused(context, request_code, verify_code):
    code = await request_code()
    await execute_statement(context, update(SignInCode).values(expires_at=get_current_time()))

    response = await verify_code(code)

    assert response.json()["errorCode"] == "verificationCodeExpired"


async def test_five_concurrent_failures_invalidate_the_code(request_code, verify_code):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(5)))

    response = await verify_code(code)

    assert response.json()["errorCode"] == "verificationCodeExpired"


async def test_code_request_does_not_reveal_an_account(guest_client, create_account):
    account = await create_account()

    known = await guest_client.post("/auth/code", json={"email": account.email})
    unknown = await guest_client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_requests_are_rate_limited(guest_client, request_code):
    for _ in range(10):
        await request_code()

    response = await guest_client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429


async def test_code_requests_of_one_address_are_rate_limited(guest_client):
    responses = [
        await guest_client.post("/auth/code", json={"email": f"user{index}@example.org"})
        for index in range(101)
    ]

    assert [response.status_code for response in responses] == [204] * 100 + [429]
