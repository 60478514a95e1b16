"""Google Play, through the REST resources of the Play Developer API v3."""

import logging
import re
from datetime import timedelta
from typing import Any

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, SecretStr

from handschlag.clock import get_current_time
from handschlag.errors import InvalidInputError, UnavailableError
from handschlag.integrations.stores.base import StoreSubscription, parse_account_id
from handschlag.lang.billing import (
    PURCHASE_PENDING,
    RECEIPT_INVALID,
    STORE_UNAVAILABLE,
    TEST_PURCHASE_REFUSED,
)
from handschlag.schemas.base import Schema
from handschlag.settings import Settings

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
# The token becomes a path segment, so it must not be a dot segment or hold a separator.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
# A cancelled subscription only stops renewing; access lasts until its expiry time.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
)


class ServiceAccount(BaseModel):
    """The JSON key file of a Google Cloud service account."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessTokenGrant(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    expires_in: int


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    """The used fields of the `SubscriptionPurchaseV2` resource."""

    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = []  # noqa: RUF012
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    # An empty object for a license tester's purchase, else absent.
    test_purchase: dict[str, Any] | None = None


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        logger.warning("%s returned status %s", response.url.host, response.status_code)
        raise UnavailableError(STORE_UNAVAILABLE)


class PlayStore:
    def __init__(
        self, settings: Settings, service_account: ServiceAccount, http_client: httpx.AsyncClient
    ) -> None:
        self.settings = settings
        self.service_account = service_account
        self.http_client = http_client
        self.access_token = ""
        self.access_token_expires_at = get_current_time()

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """`receipt` is a purchase token. Google resolves it only under the app's package name."""
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidInputError(RECEIPT_INVALID)
        response = await self.call_api("GET", f"subscriptionsv2/tokens/{receipt}")
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidInputError(RECEIPT_INVALID)
        require_success(response)
        return self.convert_purchase(receipt, SubscriptionPurchase.model_validate(response.json()))

    async def fetch_subscription(self, reference: str, *, is_test: bool) -> StoreSubscription:
        return await self.verify_receipt(reference)

    async def acknowledge_purchase(self, reference: str) -> None:
        """Google refunds a purchase that stays unacknowledged for three days."""
        path = f"subscriptions/{self.settings.premium_product_id}/tokens/{reference}:acknowledge"
        require_success(await self.call_api("POST", path, json={}))

    def convert_purchase(self, token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
        is_test = purchase.test_purchase is not None
        if is_test and not self.settings.accept_test_purchases:
            raise InvalidInputError(TEST_PURCHASE_REFUSED)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise InvalidInputError(PURCHASE_PENDING)
        item_by_product_id = {item.product_id: item for item in purchase.line_items}
        item = item_by_product_id.get(self.settings.premium_product_id)
        if item is None or item.expiry_time is None:
            raise InvalidInputError(RECEIPT_INVALID)

        is_entitled = purchase.subscription_state in ENTITLED_STATES
        is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
        account_id = purchase.external_account_identifiers.obfuscated_external_account_id
        return StoreSubscription(
            reference=token,
            account_id=parse_account_id(account_id),
            expires_at=(
                item.expiry_time if is_entitled else min(item.expiry_time, get_current_time())
            ),
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            is_test=is_test,
            needs_acknowledgement=is_entitled and not is_acknowledged,
            replaced_reference=purchase.linked_purchase_token,
        )

    async def call_api(self, method: str, path: str, json: object = None) -> httpx.Response:
        """`path` is relative to the app's `purchases` resource."""
        url = (
            f"{self.settings.google_play_api_url}/androidpublisher/v3/applications/"
            f"{self.settings.android_package_name}/purchases/{path}"
        )
        try:
            headers = {"Authorization": f"Bearer {await self.get_access_token()}"}
            return await self.http_client.request(method, url, headers=headers, json=json)
        except httpx.HTTPError as error:
            logger.warning("Play Developer API request failed: %s", type(error).__name__)
            raise UnavailableError(STORE_UNAVAILABLE) from error

    async def get_access_token(self) -> str:
        """Return the cached OAuth token, or exchange a signed assertion for one (RFC 7523)."""
        now = get_current_time()
        if now < self.access_token_expires_at - ACCESS_TOKEN_MARGIN:
            return self.access_token
        account = self.service_account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": OAUTH_GRANT_TYPE,
            "assertion": jwt.encode(claims, signing_key, "RS256"),
        }
        response = await self.http_client.post(account.token_uri, data=form)
        require_success(response)
        grant = AccessTokenGrant.model_validate(response.json())
        self.access_token = grant.access_token
        self.access_token_expires_at = now + timedelta(seconds=grant.expires_in)
        return self.access_token
