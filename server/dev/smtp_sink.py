"""An SMTP server on loopback that keeps every mail in memory."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, Envelope

from ippuku.notifications.mail import Mail


class SmtpSink:
    def __init__(self) -> None:
        self.port = 0
        self.mails: list[Mail] = []

    @asynccontextmanager
    async def run_server(self) -> AsyncIterator[None]:
        """Listen on `port`, or on a free port if it is 0."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", self.port
        )
        self.port = server.sockets[0].getsockname()[1]
        async with server:
            yield

    def get_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient]

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        body = message.get_content().replace("\r\n", "\n")
        self.mails.append(Mail(envelope.rcpt_tos[0], str(message["Subject"]), body))
        return "250 OK"
