from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev_server.stack.processes import LOOPBACK_HOST, wait_until
from tests.support.sign_in import extract_code


class MailServer:
    """An SMTP server that keeps the latest message to each address."""

    def __init__(self, port):
        self.port = port
        self.messages_by_address = {}
        self._controller = None

    def start(self):
        if self._controller is None:
            self._controller = Controller(self, LOOPBACK_HOST, self.port, ready_timeout=30)
            self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    def wait_for_code(self, address):
        message = wait_until(lambda: self.messages_by_address.get(address), f"a code is mailed to {address}")
        return extract_code(message.get_body("plain").get_content())

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages_by_address[envelope.rcpt_tos[0]] = message_from_bytes(
            envelope.content, policy=policy.default
        )
        return "250 OK"
