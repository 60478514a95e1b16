"""What the billing service needs from a store."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from handschlag.errors import InvalidInputError
from handschlag.lang.billing import STORE_NOT_CONFIGURED
from handschlag.models.subscription import StoreName


@dataclass(frozen=True)
class StoreSubscription:
    """A subscription's current state, as its store reports it."""

    # Constant across renewals: Apple's original transaction ID or Google's purchase token.
    reference: str
    # The user ID that the app attached to the purchase. A purchase outside the app has none.
    account_id: UUID | None
    # The end of access: it includes a grace period, and is in the past after a refund.
    expires_at: datetime
    will_renew: bool
    is_test: bool
    needs_acknowledgement: bool = False
    # The reference of an earlier subscription that this one supersedes.
    replaced_reference: str | None = None


class Store(Protocol):
    """Each method raises `UnavailableError` for a failure that a retry can resolve.

    A purchase that is unknown, or is for another app, product or environment, raises
    `InvalidInputError`.
    """

    async def verify_receipt(self, receipt: str) -> StoreSubscription: ...

    async def fetch_subscription(self, reference: str, *, is_test: bool) -> StoreSubscription: ...

    async def acknowledge_purchase(self, reference: str) -> None: ...


@dataclass(frozen=True)
class ReceiptVerifier:
    """The stores that this deployment has credentials for."""

    store_by_name: Mapping[StoreName, Store]

    def get_store(self, name: StoreName) -> Store:
        if name not in self.store_by_name:
            raise InvalidInputError(STORE_NOT_CONFIGURED)
        return self.store_by_name[name]


def parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value or "")
    except ValueError:
        return None
