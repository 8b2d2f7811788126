from collections.abc import Mapping

import httpx

from damson.core.adapters import DeliveryError

RELAY_TIMEOUT_SECONDS = 5


class HttpPushRelay:
    """Posts to the retailer's relay. docs/operations.md describes the request."""

    def __init__(self, url: str) -> None:
        self.url = url
        self.client = httpx.Client(timeout=RELAY_TIMEOUT_SECONDS)

    def send_notification(self, idempotency_key: str, payload: Mapping[str, object]) -> None:
        try:
            response = self.client.post(self.url, json=payload, headers={"Idempotency-Key": idempotency_key})
        except httpx.HTTPError as error:
            raise DeliveryError(f"the relay request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise DeliveryError(f"the relay answered with status {response.status_code}")
