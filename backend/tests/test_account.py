async def test_locale_is_stored_on_the_account(create_account):
    account = await create_account()

    await account.client.patch("/account", json={"locale": "de"})

    assert (await account.client.get("/account")).json()["locale"] == "de"


async def test_unsupported_locale_is_refused(create_account):
    account = await create_account()

    response = await account.client.patch("/account", json={"locale": "fr"})

    assert list(response.json()["fieldErrors"]) == ["locale"]
