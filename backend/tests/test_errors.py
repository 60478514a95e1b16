OVERSIZED_BODY = b" " * (1024 * 1024 + 1)


async def test_health_reports_success_when_the_database_answers(guest_client):
    response = await guest_client.get("/health")

    assert response.status_code == 200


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


async def test_oversized_body_is_refused_with_its_limit(guest_client):
    response = await guest_client.post("/auth/code", content=OVERSIZED_BODY)

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


async def test_oversized_chunked_body_is_refused(guest_client):
    async def stream_body():
        yield OVERSIZED_BODY

    response = await guest_client.post("/auth/code", content=stream_body())

    assert response.status_code == 413


async def test_unexpected_error_is_logged_without_its_message(app, guest_client, caplog):
    @app.get("/failure")
    async def parse_street(street: str):
        return int(street)

    response = await guest_client.get("/failure", params={"street": "Ahornweg"})

    assert (response.status_code, response.json()["errorCode"]) == (500, "internalError")
    assert "ValueError" in caplog.text
    assert "parse_street" in caplog.text
    assert "Ahornweg" not in caplog.text
