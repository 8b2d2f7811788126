import logging
import smtplib
import ssl

from flask_mail import Connection, Mail, Message
from pydantic import BaseModel, SecretStr

from damson.core.adapters import DeliveryError, Email

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
# On this port a connection starts with the TLS handshake instead of STARTTLS (RFC 8314).
IMPLICIT_TLS_PORT = 465


class SmtpSettings(BaseModel):
    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr | None = None


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        host = self._open_connection()
        if self.settings.mail_username and self.settings.mail_password:
            host.login(self.settings.mail_username, self.settings.mail_password.get_secret_value())
        return host

    def _open_connection(self) -> smtplib.SMTP:
        address = (self.settings.mail_server, self.settings.mail_port)
        if self.settings.mail_port == IMPLICIT_TLS_PORT:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if self.settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        return host


class SmtpMailer:
    """Requires `Mail(app)` and an application context."""

    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_email(self, email: Email) -> None:
        message = Message(
            email.subject, [email.recipient], email.text, email.html, sender=self.settings.mail_default_sender
        )
        try:
            with VerifiedConnection(Mail(), self.settings) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            if any(status_code < 500 for status_code, _reason in error.recipients.values()):
                raise DeliveryError("the mail server deferred the recipient") from error
            logger.warning("the mail server refused a recipient permanently")
        except OSError as error:
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error
