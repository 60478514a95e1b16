"""Who may call each route. `placeholders.py` creates the values in braces."""

from dataclasses import dataclass

from tests.contracts.sample_values import STROKES
from tests.support.sample_files import PDF_BYTES, create_image
from tests.support.sample_records import APPOINTMENT_FIELDS, CHECK_FIELDS

# The refusal that each tier receives. A tier that is not named is admitted.
PUBLIC = {}
ACCOUNT = {"guest": 401}
PREMIUM = {"guest": 401, "free": 403, "lapsed": 403}


@dataclass
class Rule:
    route: str
    refusal_by_tier: dict
    admitted_status: int
    body: dict | None = None
    # Makes the request multipart, with `body` as its other parts.
    file_content: bytes | None = None


NEW_RECORD = {"id": "{new_id}"}
NEW_VEHICLE = NEW_RECORD | {"make": "VW", "model": "Golf", "mileageKm": 50_000}
NEW_APPOINTMENT = NEW_RECORD | {"vehicleId": "{vehicle_id}"} | APPOINTMENT_FIELDS
NEW_ENTRY = NEW_RECORD | {
    "vehicleId": "{vehicle_id}",
    "date": "2026-03-01",
    "mileageKm": 80_000,
    "description": "Inspektion",
}
NEW_DOCUMENT = NEW_RECORD | {"sourceId": "{new_id}", "title": "Golf"}
CONTRACT_DOCUMENT = NEW_DOCUMENT | {"kind": "contract", "sourceId": "{signed_version_id}"}
NEW_TRANSFER = {"vehicleId": "{serviced_vehicle_id}", "includeCostsAndReceipts": True}
TRANSFER_CODE = {"transferCode": "{received_transfer_code}"}
VERIFICATION = {"email": "erika@example.org", "verificationCode": "{sign_in_code}"}
SIGNATURE = {
    "stage": "purchase",
    "role": "seller",
    "contentHash": "{content_hash}",
    "strokes": STROKES,
}

# Well-formed, so that the 422 comes from the handler and proves that the caller was admitted.
UNVERIFIABLE_RECEIPT = {"store": "appStore", "receipt": "AAAA"}
UNVERIFIABLE_PASSKEY = {
    "deviceName": "iPhone",
    "credential": {
        "id": "AAAA",
        "rawId": "AAAA",
        "type": "public-key",
        "response": dict.fromkeys(
            ["clientDataJSON", "attestationObject", "authenticatorData", "signature"], "AAAA"
        ),
    },
}

RULES = [
    Rule("GET /health", PUBLIC, 200),
    Rule("GET /articles", PUBLIC, 200),
    Rule("GET /.well-known/apple-app-site-association", PUBLIC, 200),
    Rule("GET /.well-known/assetlinks.json", PUBLIC, 200),
    Rule("POST /auth/code", PUBLIC, 204, {"email": "erika@example.org"}),
    Rule("POST /auth/verify", PUBLIC, 200, VERIFICATION),
    Rule("POST /auth/passkey/options", PUBLIC, 200),
    Rule("POST /auth/passkey", PUBLIC, 422, UNVERIFIABLE_PASSKEY),
    # Account
    Rule("DELETE /auth/session", ACCOUNT, 204),
    Rule("GET /account", ACCOUNT, 200),
    Rule("PATCH /account", ACCOUNT, 200, {"locale": "de"}),
    Rule("DELETE /account", ACCOUNT, 204),
    Rule("GET /passkeys", ACCOUNT, 200),
    Rule("POST /passkeys/options", ACCOUNT, 200),
    Rule("POST /passkeys", ACCOUNT, 422, UNVERIFIABLE_PASSKEY),
    Rule("DELETE /passkeys/{passkey_id}", ACCOUNT, 204),
    Rule("GET /billing/status", ACCOUNT, 200),
    Rule("POST /billing/receipts", ACCOUNT, 422, UNVERIFIABLE_RECEIPT),
    # Garage and calendar
    Rule("GET /vehicles", ACCOUNT, 200),
    Rule("POST /vehicles", ACCOUNT, 201, NEW_VEHICLE),
    Rule("GET /vehicles/{vehicle_id}", ACCOUNT, 200),
    Rule("PATCH /vehicles/{vehicle_id}", ACCOUNT, 200, {"model": "Polo"}),
    Rule("DELETE /vehicles/{vehicle_id}", ACCOUNT, 204),
    Rule("GET /appointments", ACCOUNT, 200),
    Rule("POST /appointments", ACCOUNT, 201, NEW_APPOINTMENT),
    Rule("GET /appointments/{appointment_id}", ACCOUNT, 200),
    Rule("PATCH /appointments/{appointment_id}", ACCOUNT, 200, {"done": True}),
    Rule("DELETE /appointments/{appointment_id}", ACCOUNT, 204),
    # Service book and transfers
    Rule("GET /service-entries", ACCOUNT, 200),
    Rule("POST /service-entries", PREMIUM, 201, NEW_ENTRY),
    Rule("GET /service-entries/{entry_id}", ACCOUNT, 200),
    Rule("PATCH /service-entries/{entry_id}", ACCOUNT, 200, {"mileageKm": 81_000}),
    Rule("DELETE /service-entries/{entry_id}", ACCOUNT, 204),
    Rule("GET /transfers", ACCOUNT, 200),
    Rule("POST /transfers", PREMIUM, 201, NEW_TRANSFER),
    Rule("POST /transfers/requests", ACCOUNT, 201),
    Rule("POST /transfers/preview", ACCOUNT, 200, TRANSFER_CODE),
    Rule("POST /transfers/redeem", ACCOUNT, 200, TRANSFER_CODE),
    Rule("DELETE /transfers/{transfer_id}", ACCOUNT, 204),
    # Checks
    Rule("GET /checks", ACCOUNT, 200),
    Rule("POST /checks", PREMIUM, 201, NEW_RECORD | CHECK_FIELDS),
    Rule("GET /checks/{check_id}", ACCOUNT, 200),
    Rule("PATCH /checks/{check_id}", ACCOUNT, 200, {"title": "Fabia"}),
    Rule("PATCH /checks/{check_id}/items/{item_key}", ACCOUNT, 200, {"category": "body"}),
    Rule("DELETE /checks/{check_id}", ACCOUNT, 204),
    # Files
    Rule("POST /attachments", ACCOUNT, 201, NEW_RECORD | {"kind": "photo"}, create_image()),
    Rule("GET /attachments/{attachment_id}", ACCOUNT, 200),
    Rule("GET /documents", ACCOUNT, 200),
    Rule("POST /documents", ACCOUNT, 201, CONTRACT_DOCUMENT, PDF_BYTES),
    Rule("POST /documents", PREMIUM, 201, NEW_DOCUMENT | {"kind": "checkReport"}, PDF_BYTES),
    Rule("POST /documents", PREMIUM, 201, NEW_DOCUMENT | {"kind": "serviceHistory"}, PDF_BYTES),
    Rule("GET /documents/{document_id}/file", ACCOUNT, 200),
    Rule("DELETE /documents/{document_id}", ACCOUNT, 204),
    # Contracts
    Rule("GET /contracts/catalogue", ACCOUNT, 200),
    Rule("GET /contracts", ACCOUNT, 200),
    Rule("POST /contracts", PREMIUM, 201, NEW_RECORD | {"hostRole": "seller", "mode": "live"}),
    Rule("POST /contracts/join", ACCOUNT, 200, {"inviteCode": "{received_invite_code}"}),
    Rule("GET /contracts/{draft_id}", ACCOUNT, 200),
    Rule("DELETE /contracts/{draft_id}", ACCOUNT, 204),
    Rule("POST /contracts/{draft_id}/invite", ACCOUNT, 200),
    Rule("POST /contracts/{draft_id}/cancel", ACCOUNT, 200),
    Rule("POST /contracts/{solo_draft_id}/live", ACCOUNT, 200),
    Rule("DELETE /contracts/{filled_contract_id}/guest", ACCOUNT, 200),
    Rule("GET /contracts/{filled_contract_id}/content", ACCOUNT, 200),
    Rule("POST /contracts/{filled_contract_id}/signatures", ACCOUNT, 200, SIGNATURE),
    Rule("POST /contracts/{signed_contract_id}/amendment", ACCOUNT, 200),
    Rule("DELETE /contracts/{amended_contract_id}/amendment", ACCOUNT, 200),
    Rule("GET /contracts/{signed_contract_id}/record", ACCOUNT, 200),
    Rule("GET /contracts/{signed_contract_id}/notices/{notice_kind}", ACCOUNT, 200),
    Rule(
        "PUT /contracts/{signed_contract_id}/next-steps/{step_key}", ACCOUNT, 200, {"isDone": True}
    ),
]
