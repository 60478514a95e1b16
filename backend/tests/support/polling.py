import asyncio

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition):
    """Await `check_condition` repeatedly and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
