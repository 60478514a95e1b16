import math
import time

from limits import RateLimitItem, parse

from handschlag.context import AppContext
from handschlag.errors import RateLimitedError
from handschlag.lang.common import RATE_LIMITED

ACCOUNT_LIMIT = parse("10 per 15 minutes")
# Mobile carriers put many customers behind one address.
ADDRESS_LIMIT = parse("100 per 15 minutes")


async def enforce_limit(context: AppContext, limit: RateLimitItem, *identifiers: str) -> None:
    if await context.rate_limiter.hit(limit, *identifiers):
        return
    window = await context.rate_limiter.get_window_stats(limit, *identifiers)
    minutes = max(1, math.ceil((window.reset_time - time.time()) / 60))
    raise RateLimitedError(RATE_LIMITED.format(attempt_count=limit.amount, minutes=minutes))


async def enforce_rate_limits(
    context: AppContext, action: str, *, account: str, client_address: str
) -> None:
    """Count one attempt at `action` against `account` (user ID or email) and the IP address."""
    await enforce_limit(context, ADDRESS_LIMIT, action, "address", client_address)
    await enforce_limit(context, ACCOUNT_LIMIT, action, "account", account)
