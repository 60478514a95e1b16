"""An in-process App Store Server API, built from the models of Apple's library."""

from datetime import timedelta

import httpx
import jwt
from appstoreserverlibrary.api_client import APIError
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec

from handschlag.clock import get_current_time
from handschlag.integrations.stores.app_store import ENVIRONMENTS, AppStore
from handschlag.integrations.stores.verifier import create_apple_api_client
from tests.stores.certificates import CertificateChain, encode_private_key

REFERENCE = "2000000123456789"


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


class MockAppStore:
    """Holds one subscription. Its methods mirror those of `MockPlayStore`."""

    name = "appStore"

    def __init__(self):
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.is_available = True
        self.status = Status.ACTIVE
        self.transaction = None
        self.renewal = {"autoRenewStatus": 1}

    def create_store(self, settings):
        settings = settings.model_copy(
            update={"apple_app_id": 1234567890, "apple_check_certificate_revocation": False}
        )
        # The library's LOCAL_TESTING environment addresses a placeholder host.
        api_client = create_apple_api_client(
            settings,
            encode_private_key(self.api_key),
            Environment.LOCAL_TESTING,
            httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request)),
        )
        root_certificate = self.chain.root.encode_certificate()
        return AppStore(settings, root_certificate, dict.fromkeys(ENVIRONMENTS, api_client))

    def purchase(
        self, account_id, *, product_id="premium_yearly", app_id="de.handschlag.app", is_test=False
    ):
        """Start a subscription of 30 days and return its receipt."""
        self.transaction = {
            "originalTransactionId": REFERENCE,
            "bundleId": app_id,
            "productId": product_id,
            "environment": "Sandbox" if is_test else "Production",
            "signedDate": convert_to_milliseconds(get_current_time()),
        }
        if account_id:
            self.transaction["appAccountToken"] = str(account_id)
        self.set_expiry(get_current_time() + timedelta(days=30))
        return self.chain.sign(self.transaction)

    def set_expiry(self, expires_at):
        self.transaction["expiresDate"] = convert_to_milliseconds(expires_at)
        self.status = Status.ACTIVE if expires_at > get_current_time() else Status.EXPIRED

    def cancel(self):
        self.renewal["autoRenewStatus"] = 0

    def refund(self):
        self.transaction["revocationDate"] = convert_to_milliseconds(get_current_time())
        self.status = Status.REVOKED

    def start_grace_period(self, ends_at):
        self.set_expiry(get_current_time() - timedelta(days=1))
        self.status = Status.BILLING_GRACE_PERIOD
        self.renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(ends_at)

    def delete_purchase(self):
        self.transaction = None

    def handle_request(self, request):
        if not self.is_available:
            return httpx.Response(503)
        token = request.headers["Authorization"].removeprefix("Bearer ")
        key = jwt.Key.load(self.api_key.public_key(), "ES256")
        jwt.decode(token, key, ["ES256"], audience="appstoreconnect-v1")
        if self.transaction is None or request.url.path != f"/inApps/v1/subscriptions/{REFERENCE}":
            error = {"errorCode": APIError.TRANSACTION_ID_NOT_FOUND, "errorMessage": "Not found."}
            return httpx.Response(404, json=error)
        renewal = self.renewal | {"environment": self.transaction["environment"]}
        item = {
            "status": self.status,
            "originalTransactionId": REFERENCE,
            "signedTransactionInfo": self.chain.sign(self.transaction),
            "signedRenewalInfo": self.chain.sign(renewal),
        }
        return httpx.Response(200, json={"data": [{"lastTransactions": [item]}]})
