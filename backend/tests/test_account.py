async def test_locale_is_stored_on_the_account(account):
    await account.client.patch("/account", json={"locale": "de"})

    assert (await account.client.get("/account")).json()["locale"] == "de"


async def test_unsupported_locale_is_refused(account):
    response = await account.client.patch("/account", json={"locale": "fr"})

    assert list(response.json()["fieldErrors"]) == ["locale"]


async def test_account_data_is_not_cacheable(account):
    response = await account.client.get("/account")

    assert response.headers["Cache-Control"] == "no-store"
