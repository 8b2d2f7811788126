"""Requests to the running servers. A failed request raises, unless the function returns the response."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

import httpx

from dev_server.stack.processes import wait_until
from tests.support.lists import build_item_edit
from tests.support.tills import build_line

http_client = httpx.Client(timeout=60, trust_env=False)


@dataclass(frozen=True)
class Shopper:
    id: str
    email: str
    access_token: str
    refresh_token: str
    qr_payload: str


def send_request(server, method, path, token=None, body=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return http_client.request(method, server.url + path, headers=headers, json=body)


def call_api(server, method, path, token=None, body=None):
    response = send_request(server, method, path, token, body).raise_for_status()
    return response.json() if response.content else None


def request_code(server):
    """Request a code for a new address, and return the address."""
    email = f"{uuid4().hex}@example.com"
    call_api(server, "POST", "/auth/code/request", body={"email": email})
    return email


def verify_code(server, email, code):
    tokens = call_api(server, "POST", "/auth/code/verify", body={"email": email, "code": code})
    card = call_api(server, "GET", "/me/token", tokens["accessToken"])
    return Shopper(tokens["userId"], email, tokens["accessToken"], tokens["refreshToken"], card["qrPayload"])


def create_list(server, owner):
    return call_api(server, "POST", "/lists", owner.access_token, {"id": str(uuid4()), "name": "Weekly"})[
        "id"
    ]


def create_invite(server, owner, list_id):
    return call_api(server, "POST", f"/lists/{list_id}/invites", owner.access_token)["code"]


def add_member(server, owner, list_id, member):
    call_api(
        server, "POST", "/lists/join", member.access_token, {"code": create_invite(server, owner, list_id)}
    )


def add_item(server, shopper, list_id):
    return call_api(
        server, "PUT", f"/lists/{list_id}/items/{uuid4()}", shopper.access_token, build_item_edit()
    )


def build_basket(shopper):
    """One pack of the product that is on offer: € 4.99, of which € 1.00 is saved."""
    return {
        "tillTxnId": uuid4().hex,
        "qrPayload": shopper.qr_payload,
        "scannedAt": datetime.now(UTC).isoformat(),
        "lines": [build_line(499)],
    }


@dataclass
class RetryingTill:
    """Repeats a report after a connection failure or a 503, as a real till must."""

    server: object
    key: str
    retry_count: int = 0

    def report_basket(self, basket):
        return wait_until(lambda: self._attempt_report(basket), "the report is accepted")

    def _attempt_report(self, basket):
        try:
            response = send_request(self.server, "POST", "/till/report", self.key, basket)
        except httpx.TransportError:
            response = None
        if response is None or response.status_code == 503:
            self.retry_count += 1
            return None
        return response.raise_for_status().json()
