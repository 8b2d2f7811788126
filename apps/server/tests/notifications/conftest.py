from dataclasses import replace

import pytest

from damson.core.adapters import DeliveryError


class RecordingRelay:
    def __init__(self):
        self.requests = []
        self.is_refused = lambda _payload: False

    def send_notification(self, idempotency_key, payload):
        self.requests.append((idempotency_key, payload))
        if self.is_refused(payload):
            raise DeliveryError("the relay answered with status 503")


@pytest.fixture
def relay(app):
    relay = RecordingRelay()
    app.extensions["adapters"] = replace(app.extensions["adapters"], push_relay=relay)
    return relay


@pytest.fixture
def subscriber(create_shopper):
    return create_shopper(notify_consent=True)
