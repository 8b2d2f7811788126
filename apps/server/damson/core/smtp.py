import smtplib

from flask_mail import Connection, Mail, Message

from damson.core.adapters import DeliveryError, Email


class SmtpMailer:
    def __init__(self, config: dict[str, object]) -> None:
        self.state = Mail().init_mail(config)

    def send_email(self, email: Email) -> None:
        message = Message(email.subject, [email.recipient], email.text, email.html)
        try:
            with Connection(self.state) as connection:
                connection.send(message)
        except smtplib.SMTPException as error:
            raise DeliveryError(type(error).__name__) from error
