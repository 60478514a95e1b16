from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from handschlag.models.subscription import StoreName
from handschlag.schemas.base import Schema

# Apple's signed transaction includes three certificates and has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000


class ReceiptRequest(Schema):
    store: StoreName
    receipt: Annotated[str, StringConstraints(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class BillingStatus(Schema):
    is_premium: bool
    premium_expires_at: datetime | None
    # The store of the subscription that lasts longest.
    store: StoreName | None
    will_renew: bool
    # The app offers no purchase in a store whose receipts the server cannot verify.
    configured_stores: list[StoreName]
