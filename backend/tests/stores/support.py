async def redeem_receipt(account, store, receipt):
    body = {"store": store.name, "receipt": receipt}
    return await account.client.post("/billing/receipts", json=body)


async def subscribe(account, store):
    receipt = store.purchase(account.user_id)
    (await redeem_receipt(account, store, receipt)).raise_for_status()
    return receipt


async def has_premium(account):
    return (await account.client.get("/account")).json()["isPremium"]
