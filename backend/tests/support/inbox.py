"""An SMTP server on loopback that offers neither STARTTLS nor SMTPUTF8."""

import asyncio
import email.policy
import re
from collections import defaultdict
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP

from tests.support.polling import TIMEOUT_SECONDS


class Inbox:
    """An aiosmtpd handler that queues the mails of each recipient."""

    def __init__(self):
        self.queues = defaultdict(asyncio.Queue)
        self.pending_refusal_count = 0

    @asynccontextmanager
    async def serve_smtp(self, port=0):
        """Yield the port on which the server listens."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", port
        )
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            server.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.pending_refusal_count:
            self.pending_refusal_count -= 1
            return "451 Try again later"
        mail = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.queues[envelope.rcpt_tos[0]].put_nowait(mail)
        return "250 OK"

    async def wait_for_mail(self, recipient):
        return await asyncio.wait_for(self.queues[recipient].get(), TIMEOUT_SECONDS)

    async def wait_for_code(self, recipient):
        return re.search(r"\d{6}", (await self.wait_for_mail(recipient)).get_content())[0]
