"""An in-process Play Developer API and OAuth token endpoint, built from their documentation."""

import json
import re
import secrets
from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from handschlag.clock import get_current_time
from handschlag.integrations.stores.verifier import create_receipt_verifier
from tests.stores.certificates import encode_private_key

API_URL = "http://play.test"
TOKEN_URL = "http://oauth.test/token"
ACCESS_TOKEN = "mock-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASES_PATH = r"/androidpublisher/v3/applications/(?P<app_id>[^/]+)/purchases"
PATH_PATTERN_BY_METHOD = {
    "GET": rf"{PURCHASES_PATH}/subscriptionsv2/tokens/(?P<token>[^/]+)",
    "POST": rf"{PURCHASES_PATH}/subscriptions/premium_yearly/tokens/(?P<token>[^/]+):acknowledge",
}


class MockPlayStore:
    """Its methods mirror those of `MockAppStore`, and change the latest purchase."""

    name = "playStore"

    def __init__(self, directory):
        self.is_available = True
        self.is_acknowledgement_available = True
        self.token_request_count = 0
        self.purchase_by_key = {}
        self.latest_purchase = None
        self.key_file = directory / "service-account.json"
        service_account = {
            "client_email": "billing@handschlag.test",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY).decode(),
            "token_uri": TOKEN_URL,
        }
        self.key_file.write_text(json.dumps(service_account))

    def create_store(self, settings):
        settings = settings.model_copy(
            update={"google_service_account_file": self.key_file, "google_play_api_url": API_URL}
        )
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        return create_receipt_verifier(settings, http_client).get_store(self.name)

    def purchase(
        self, account_id, *, product_id="premium_yearly", app_id="de.handschlag.app", is_test=False
    ):
        """Start a subscription of 30 days and return its receipt."""
        token = f"token.{secrets.token_urlsafe()}"
        self.latest_purchase = self.purchase_by_key[app_id, token] = {
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [
                {"productId": product_id, "autoRenewingPlan": {"autoRenewEnabled": True}}
            ],
        }
        if account_id:
            identifiers = {"obfuscatedExternalAccountId": str(account_id)}
            self.latest_purchase["externalAccountIdentifiers"] = identifiers
        if is_test:
            self.latest_purchase["testPurchase"] = {}
        self.set_expiry(get_current_time() + timedelta(days=30))
        return token

    def set_state(self, state):
        self.latest_purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    def set_expiry(self, expires_at):
        self.latest_purchase["lineItems"][0]["expiryTime"] = expires_at.isoformat()
        self.set_state("ACTIVE" if expires_at > get_current_time() else "EXPIRED")

    def cancel(self):
        self.latest_purchase["lineItems"][0]["autoRenewingPlan"] = {}
        self.set_state("CANCELED")

    def refund(self):
        self.set_state("EXPIRED")

    def start_grace_period(self, ends_at):
        self.set_expiry(ends_at)
        self.set_state("IN_GRACE_PERIOD")

    def delete_purchase(self):
        self.purchase_by_key.clear()

    def is_acknowledged(self):
        return self.latest_purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def issue_access_token(self, request):
        self.token_request_count += 1
        form = parse_qs(request.content.decode())
        key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        claims = jwt.decode(form["assertion"][0], key, ["RS256"], audience=TOKEN_URL)
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        assert claims["scope"].endswith("/auth/androidpublisher")
        return httpx.Response(200, json={"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def handle_request(self, request):
        if not self.is_available:
            raise httpx.ConnectError("The mock store is unavailable")
        if request.url == TOKEN_URL:
            return self.issue_access_token(request)
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return httpx.Response(401)
        match = re.fullmatch(PATH_PATTERN_BY_METHOD[request.method], request.url.path)
        purchase = self.purchase_by_key.get((match["app_id"], match["token"]))
        if purchase is None:
            return httpx.Response(400)
        if request.method == "GET":
            return httpx.Response(200, json=purchase)
        if not self.is_acknowledgement_available:
            return httpx.Response(503)
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return httpx.Response(204)
