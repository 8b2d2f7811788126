from datetime import UTC, datetime, timedelta

from damson.core.adapters import DeliveryError

START_TIME = datetime(2027, 1, 11, 10, 0, tzinfo=UTC)


class FakeClock:
    """Stands still until a test assigns `now` or calls `advance`."""

    def __init__(self):
        self.now = START_TIME

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.emails = []
        self.is_down = False

    def send_email(self, email):
        if self.is_down:
            raise DeliveryError("ConnectionRefusedError")
        self.emails.append(email)
