import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.network import HOST

REFUSED_ADDRESS = "refused@karwan.test"


class SmtpServer:
    """A loopback SMTP server. Its port refuses connections until `start`."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.controller = None
        self.port_reservation = socket.socket()
        self.port_reservation.bind((HOST, 0))
        self.port = self.port_reservation.getsockname()[1]

    def start(self):
        self.port_reservation.close()
        self.controller = Controller(self, hostname=HOST, port=self.port)
        self.controller.start()

    def stop(self):
        self.port_reservation.close()
        if self.controller:
            self.controller.stop()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return "550 No such mailbox"
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
