"""The production entry points, as real processes with their own Redis and SMTP server."""

import os
import subprocess
import sys
from contextlib import closing
from email import message_from_bytes, policy

import httpx
import pytest
from aiosmtpd.controller import Controller

from dev_server.stack.processes import LOOPBACK_HOST, wait_until
from dev_server.stack.production import run_production_stack
from tests.support.sign_in import EMAIL, PASSWORD, extract_code
from tests.support.sockets import StreamSocket


class Inbox:
    def __init__(self):
        self.messages = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages[envelope.rcpt_tos[0]] = message_from_bytes(envelope.content, policy=policy.default)
        return "250 OK"

    def wait_for_message(self, recipient):
        return wait_until(lambda: self.messages.get(recipient), "the sign-in mail arrives")


@pytest.fixture(scope="module")
def stack():
    with run_production_stack("damson_test_production") as stack:
        stack.start_celery_worker()
        yield stack


@pytest.fixture(scope="module")
def inbox(stack):
    controller = Controller(Inbox(), hostname=LOOPBACK_HOST, port=int(stack.environment["MAIL_PORT"]))
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture(scope="module")
def api(stack):
    with httpx.Client(base_url=stack.start_api().url, trust_env=False, timeout=60) as client:
        yield client


@pytest.fixture(scope="module")
def message(api, inbox):
    api.post("/auth/code/request", json={"email": EMAIL})
    return inbox.wait_for_message(EMAIL)


@pytest.fixture(scope="module")
def tokens(api, message):
    code = extract_code(message.get_body("plain").get_content())
    return api.post("/auth/code/verify", json={"email": EMAIL, "code": code, "password": PASSWORD}).json()


def test_start_without_configuration_names_every_missing_variable():
    command = [sys.executable, "-c", "import damson.wsgi"]

    result = subprocess.run(command, env={"PATH": os.environ["PATH"]}, capture_output=True, text=True)

    assert result.returncode == 1
    assert [line.split(":")[0].strip() for line in sorted(result.stderr.splitlines()[1:])] == [
        "DATABASE_URL",
        "MAIL_DEFAULT_SENDER",
        "MAIL_PORT",
        "MAIL_SERVER",
        "MAIL_USE_TLS",
        "MEDIA_DIRECTORY",
        "PUBLIC_URL",
        "REDIS_URL",
        "SECRET_KEY",
    ]


def test_code_arrives_over_smtp_as_text_and_html(message):
    assert (message["From"], message["To"]) == ("hello@damson.example", EMAIL)
    assert extract_code(message.get_body("plain").get_content()) in message.get_body("html").get_content()


def test_gunicorn_serves_websockets(api, tokens):
    auth = {"token": tokens["accessToken"]}

    with closing(StreamSocket(str(api.base_url).rstrip("/"), "/me/stream", auth)) as socket:
        assert socket.refusal is None


def test_oversized_chunked_body_is_413(api):
    response = api.post("/auth/code/request", content=iter([b" " * 1024] * 1025))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_logs_hold_no_address_or_token(stack, tokens):
    logs = "".join(process.read_log() for process in stack.processes)

    assert '"route":"/auth/code/verify"' in logs
    assert EMAIL not in logs
    assert tokens["accessToken"] not in logs


@pytest.mark.usefixtures("tokens")
def test_sign_in_routes_work_while_redis_is_down(stack, api):
    stack.redis.kill()
    try:
        assert api.post("/auth/password", json={"email": EMAIL, "password": PASSWORD}).status_code == 200
        assert api.post("/auth/code/request", json={"email": EMAIL}).status_code == 204
    finally:
        stack.redis.start()
