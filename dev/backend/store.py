"""The server half of the billing stand-in in dev/standIns/billing.ts."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError

from handschlag.clock import get_current_time
from handschlag.errors import InvalidInputError
from handschlag.integrations.stores.base import StoreSubscription
from handschlag.lang.billing import RECEIPT_INVALID
from handschlag.schemas.base import Schema

BILLING_PERIOD = timedelta(days=365)


class StandInReceipt(Schema):
    account_id: UUID
    will_renew: bool = True


def build_subscription(account_id: UUID) -> StoreSubscription:
    return StoreSubscription(
        reference=str(account_id),
        account_id=account_id,
        expires_at=get_current_time() + BILLING_PERIOD,
        will_renew=True,
        is_test=True,
    )


class StandInStore:
    """Accepts an unsigned JSON receipt, and grants one billing period from now."""

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        try:
            content = StandInReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidInputError(RECEIPT_INVALID) from error
        return replace(build_subscription(content.account_id), will_renew=content.will_renew)

    async def fetch_subscription(self, reference: str, *, is_test: bool) -> StoreSubscription:
        return build_subscription(UUID(reference))

    async def acknowledge_purchase(self, reference: str) -> None:
        """The stand-in refunds no unacknowledged purchase."""
