import json

import httpx
import pytest

from damson.core.adapters import DeliveryError
from damson.core.push_relay import HttpPushRelay


def create_relay(handle_request):
    relay = HttpPushRelay("https://relay.example/push")
    relay.client = httpx.Client(transport=httpx.MockTransport(handle_request))
    return relay


def test_request_is_json_with_an_idempotency_key():
    requests = []
    relay = create_relay(lambda request: requests.append(request) or httpx.Response(202))

    relay.send_notification("key-1", {"title": "Winter stamps"})

    [request] = requests
    assert (request.method, request.headers["Idempotency-Key"]) == ("POST", "key-1")
    assert json.loads(request.content) == {"title": "Winter stamps"}


@pytest.mark.parametrize("status_code", [302, 401, 429, 503])
def test_status_outside_2xx_is_a_delivery_error(status_code):
    with pytest.raises(DeliveryError, match=str(status_code)):
        create_relay(lambda _request: httpx.Response(status_code)).send_notification("key-1", {})


def test_timeout_is_a_delivery_error():
    def time_out(_request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(DeliveryError, match="ReadTimeout"):
        create_relay(time_out).send_notification("key-1", {})
