import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask
from flask_mail import Mail

from damson.core.adapters import DeliveryError, Email
from damson.core.smtp import SmtpMailer, SmtpSettings
from dev_server.stack.processes import LOOPBACK_HOST, find_free_port

EMAIL = Email("anna@example.com", "Subject", "Text", "<p>HTML</p>")


class Handler:
    def __init__(self):
        self.recipient_reply = "250 OK"
        self.recipients = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's name)
        if self.recipient_reply.startswith("250"):
            envelope.rcpt_tos.append(address)
            self.recipients.append(address)
        return self.recipient_reply


@pytest.fixture
def server(tmp_path, monkeypatch):
    """Requires STARTTLS and a login. The client trusts its certificate."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    controller = Controller(
        Handler(),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"damson", b"secret")),
    )
    controller.start()
    yield controller
    controller.stop()


def send_email(port):
    settings = SmtpSettings(
        mail_server=LOOPBACK_HOST,
        mail_port=port,
        mail_use_tls=True,
        mail_default_sender="Damson <hello@damson.example>",
        mail_username="damson",
        mail_password="secret",
    )
    app = Flask(__name__)
    Mail(app)
    with app.app_context():
        SmtpMailer(settings).send_email(EMAIL)


def test_mail_is_sent_with_starttls_and_a_login(server):
    send_email(server.port)

    assert server.handler.recipients == [EMAIL.recipient]


def test_untrusted_certificate_is_refused(server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(DeliveryError, match="SSLCertVerificationError"):
        send_email(server.port)


def test_deferred_recipient_is_a_delivery_error(server):
    server.handler.recipient_reply = "450 Try again later"

    with pytest.raises(DeliveryError, match="deferred"):
        send_email(server.port)


def test_permanently_refused_recipient_is_logged_instead_of_retried(server, caplog):
    server.handler.recipient_reply = "550 No such mailbox"

    send_email(server.port)

    assert "refused a recipient permanently" in caplog.text
