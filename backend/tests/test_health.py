async def test_health_reports_success_when_the_database_answers(guest_client):
    response = await guest_client.get("/health")

    assert response.status_code == 200
