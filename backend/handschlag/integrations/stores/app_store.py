"""Apple's App Store, through Apple's App Store Server Library."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import UTC, datetime

import httpx
from appstoreserverlibrary.api_client import APIError, APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from handschlag.errors import ApiError, InvalidInputError, UnavailableError
from handschlag.integrations.stores.base import StoreSubscription, parse_account_id
from handschlag.lang.billing import RECEIPT_INVALID, STORE_UNAVAILABLE, TEST_PURCHASE_REFUSED
from handschlag.settings import Settings

logger = logging.getLogger(__name__)

ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
UNKNOWN_TRANSACTION_ERRORS = (
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
)


def convert_verification_error(error: VerificationException) -> ApiError:
    if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
        return UnavailableError(STORE_UNAVAILABLE)
    return InvalidInputError(RECEIPT_INVALID)


class AppStore:
    def __init__(
        self,
        settings: Settings,
        root_certificate: bytes,
        api_client_by_environment: Mapping[Environment, AsyncAppStoreServerAPIClient],
    ) -> None:
        """`root_certificate` is DER-encoded, as Apple publishes it."""
        self.settings = settings
        self.api_client_by_environment = api_client_by_environment
        self.verifier_by_environment = {
            environment: SignedDataVerifier(
                [root_certificate],
                settings.apple_check_certificate_revocation,
                environment,
                settings.ios_bundle_id,
                settings.apple_app_id,
            )
            for environment in ENVIRONMENTS
        }

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """`receipt` is a signed transaction. It predates any refund, so Apple is asked as well."""
        try:
            # The revocation check is a blocking request.
            transaction = await asyncio.to_thread(self.decode_transaction, receipt)
        except VerificationException as error:
            raise convert_verification_error(error) from error
        if transaction.originalTransactionId is None:
            raise InvalidInputError(RECEIPT_INVALID)
        return await self.fetch_subscription(
            transaction.originalTransactionId,
            is_test=transaction.environment == Environment.SANDBOX,
        )

    async def fetch_subscription(self, reference: str, *, is_test: bool) -> StoreSubscription:
        if is_test and not self.settings.accept_test_purchases:
            raise InvalidInputError(TEST_PURCHASE_REFUSED)
        environment = Environment.SANDBOX if is_test else Environment.PRODUCTION
        item = await self.fetch_last_transaction(reference, environment)
        try:
            return await asyncio.to_thread(self.decode_subscription, reference, item, environment)
        except VerificationException as error:
            # Apple sent this data, so the fault is in the settings and not in the purchase.
            logger.warning("App Store response failed verification: %s", error.status.name)
            raise UnavailableError(STORE_UNAVAILABLE) from error

    async def acknowledge_purchase(self, reference: str) -> None:
        """The App Store has no acknowledgement; the app finishes the transaction instead."""

    def decode_transaction(self, signed_transaction: str) -> JWSTransactionDecodedPayload:
        production, sandbox = (self.verifier_by_environment[name] for name in ENVIRONMENTS)
        try:
            return production.verify_and_decode_signed_transaction(signed_transaction)
        except VerificationException as error:
            if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                raise
        return sandbox.verify_and_decode_signed_transaction(signed_transaction)

    async def fetch_last_transaction(
        self, reference: str, environment: Environment
    ) -> LastTransactionsItem:
        api_client = self.api_client_by_environment[environment]
        try:
            response = await api_client.get_all_subscription_statuses(reference)
        except APIException as error:
            if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
                raise InvalidInputError(RECEIPT_INVALID) from error
            logger.warning("App Store Server API returned status %s", error.http_status_code)
            raise UnavailableError(STORE_UNAVAILABLE) from error
        except httpx.HTTPError as error:
            logger.warning("App Store Server API request failed: %s", type(error).__name__)
            raise UnavailableError(STORE_UNAVAILABLE) from error
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == reference:
                    return item
        raise InvalidInputError(RECEIPT_INVALID)

    def decode_subscription(
        self, reference: str, item: LastTransactionsItem, environment: Environment
    ) -> StoreSubscription:
        verifier = self.verifier_by_environment[environment]
        transaction = verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        if transaction.productId != self.settings.premium_product_id or not transaction.expiresDate:
            raise InvalidInputError(RECEIPT_INVALID)

        expiry_milliseconds = transaction.expiresDate
        if transaction.revocationDate:
            expiry_milliseconds = min(expiry_milliseconds, transaction.revocationDate)
        elif item.status == Status.BILLING_GRACE_PERIOD and renewal.gracePeriodExpiresDate:
            expiry_milliseconds = renewal.gracePeriodExpiresDate
        return StoreSubscription(
            reference=reference,
            account_id=parse_account_id(transaction.appAccountToken),
            expires_at=datetime.fromtimestamp(expiry_milliseconds / 1000, UTC),
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            is_test=environment == Environment.SANDBOX,
        )
