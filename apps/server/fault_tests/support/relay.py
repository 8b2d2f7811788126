import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from dev_server.stack.processes import LOOPBACK_HOST


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        relay = self.server
        state = relay.state
        payload = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        key = self.headers["Idempotency-Key"]
        if state in ("up", "losing_responses"):
            relay.payloads_by_key.setdefault(key, payload)
        relay.attempts.append((state, key))
        if state in ("up", "failing"):
            self.send_response(204 if state == "up" else 503)
            self.end_headers()


class PushRelay(ThreadingHTTPServer):
    """A relay that deduplicates by key.

    `state` is "up", "failing" (answers 503), "disconnecting" (closes the connection without
    accepting the notification) or "losing_responses" (accepts it, then closes the connection).
    """

    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/notifications"
        self.state = "up"
        self.payloads_by_key = {}
        self.attempts = []
        Thread(target=self.serve_forever, daemon=True).start()

    def get_attempted_keys(self, state):
        return {key for attempt_state, key in list(self.attempts) if attempt_state == state}

    def close(self):
        self.shutdown()
        self.server_close()
