from uuid import uuid4


def build_vehicle_body(**overrides):
    body = {
        "id": str(uuid4()),
        "make": "VW",
        "model": "Golf",
        "plate": "M AB 1234",
        "vin": "WVWZZZ1KZAW123456",
        "hsn": "0603",
        "tsn": "BJM",
        "mileageKm": 84_200,
    }
    return body | overrides


def build_appointment_body(vehicle_id, **overrides):
    body = {
        "id": str(uuid4()),
        "vehicleId": vehicle_id,
        "type": "inspection",
        "dueDate": "2027-04-02",
        "remindDaysBefore": 7,
    }
    return body | overrides


async def post_vehicle(client, **overrides):
    response = await client.post("/vehicles", json=build_vehicle_body(**overrides))
    return response.raise_for_status().json()


async def post_appointment(client, vehicle_id, **overrides):
    body = build_appointment_body(vehicle_id, **overrides)
    return (await client.post("/appointments", json=body)).raise_for_status().json()


async def list_items(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()["items"]
