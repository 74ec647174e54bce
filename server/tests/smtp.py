import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from tests.network import HOST, reserve_port

REFUSED_ADDRESS = "refused@karwan.test"


class SmtpServer:
    """A loopback SMTP server in the test's event loop. It refuses connections until `start`."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.server = None
        self.socket = reserve_port()
        self.port = self.socket.getsockname()[1]

    async def start(self):
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname=HOST), sock=self.socket
        )

    def stop(self):
        if self.server:
            self.server.close()
        self.socket.close()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return "550 No such mailbox"
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
