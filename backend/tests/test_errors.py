async def test_error_message_follows_accept_language(guest_client):
    response = await guest_client.get("/account", headers={"Accept-Language": "de-DE,de;q=0.9"})

    assert response.json() == {
        "errorCode": "signInRequired",
        "message": "Bitte melde dich erneut an.",
    }


async def test_validation_error_names_the_field_and_its_limit(guest_client):
    body = {"email": "erika@example.org", "verificationCode": "1" * 201}

    response = await guest_client.post("/auth/verify", json=body)

    assert response.json()["fieldErrors"] == {"verificationCode": "Use at most 200 characters."}


async def test_unexpected_error_is_logged_without_its_message(app, guest_client, caplog):
    @app.get("/failure")
    async def parse_street(street: str):
        return int(street)

    response = await guest_client.get("/failure", params={"street": "Ahornweg"})

    assert (response.status_code, response.json()["errorCode"]) == (500, "internalError")
    assert "ValueError" in caplog.text
    assert "parse_street" in caplog.text
    assert "Ahornweg" not in caplog.text
