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


def check_login(*arguments):
    return AuthResult(success=arguments[-1] == (b"damson", b"secret"))


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server's context whose certificate the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


@pytest.fixture
def server(tls_context):
    """Requires STARTTLS and a login."""
    controller = Controller(
        Handler(),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def implicit_tls_server(tls_context, monkeypatch):
    port = find_free_port()
    monkeypatch.setattr("damson.core.smtp.IMPLICIT_TLS_PORT", port)
    controller = Controller(
        Handler(),
        hostname=LOOPBACK_HOST,
        port=port,
        ssl_context=tls_context,
        # aiosmtpd counts only STARTTLS as encryption.
        auth_require_tls=False,
        authenticator=check_login,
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


def test_mail_is_sent_over_implicit_tls(implicit_tls_server):
    send_email(implicit_tls_server.port)

    assert implicit_tls_server.handler.recipients == [EMAIL.recipient]


@pytest.mark.parametrize("server_fixture", ["server", "implicit_tls_server"])
def test_untrusted_certificate_is_refused(request, server_fixture, monkeypatch):
    server = request.getfixturevalue(server_fixture)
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
