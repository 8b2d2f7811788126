import re

from damson.core.adapters import Email


class ConsoleMailer:
    """Prints sign-in codes and keeps them for the /dev routes, instead of sending mail."""

    def __init__(self) -> None:
        # In the order of sending, so the last entry is the newest.
        self.codes_by_recipient: dict[str, str] = {}

    def send_email(self, email: Email) -> None:
        [code] = re.findall(r"\b\d{6}\b", email.text)
        self.codes_by_recipient.pop(email.recipient, None)
        self.codes_by_recipient[email.recipient] = code
        print(f"Sign-in code for {email.recipient}: {code}", flush=True)
