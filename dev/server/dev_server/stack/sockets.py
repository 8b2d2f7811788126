"""A synchronous Socket.IO client, so that a test can assert that no event was sent."""

import time
from typing import Any

from socketio import packet
from websocket import create_connection

TIMEOUT_SECONDS = 30
ENGINE_IO_PING, ENGINE_IO_PONG, ENGINE_IO_MESSAGE = "2", "3", "4"


def convert_to_event(received: packet.Packet) -> list[Any]:
    return ["disconnect"] if received.packet_type == packet.DISCONNECT else received.data


class StreamSocket:
    """Connects to `namespace`. `refusal` is the server's message, or None if it accepted the socket."""

    def __init__(self, server_url: str, namespace: str, auth: object) -> None:
        url = f"{server_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self._connection = create_connection(url, timeout=TIMEOUT_SECONDS, http_no_proxy=["127.0.0.1"])
        self._connection.recv()  # The Engine.IO handshake.
        self._send_connect(namespace, auth)
        reply = self._receive_packet()
        self.refusal = reply.data["message"] if reply.packet_type == packet.CONNECT_ERROR else None

    def wait_for_event(self, name: str) -> list[Any]:
        """Skip to the next event called `name`, and return it as [name, *arguments]."""
        while (event := convert_to_event(self._receive_packet()))[0] != name:
            if event == ["disconnect"]:
                raise ConnectionError(f"the socket was disconnected before event {name!r}")
        return event

    def read_events(self) -> list[list[Any]]:
        """Return the events that the server has sent so far."""
        # The server refuses this namespace, and its refusal queues behind every earlier event.
        self._send_connect("/unknown", auth=None)
        events = []
        while (received := self._receive_packet()).packet_type != packet.CONNECT_ERROR:
            events.append(convert_to_event(received))
        return events

    def close(self) -> None:
        self._connection.shutdown()

    def _send_connect(self, namespace: str, auth: object) -> None:
        self._connection.send(ENGINE_IO_MESSAGE + packet.Packet(packet.CONNECT, auth, namespace).encode())

    def _receive_packet(self) -> packet.Packet:
        # The server's pings would otherwise restart the connection's timeout forever.
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while (message := self._connection.recv()) == ENGINE_IO_PING:
            if time.monotonic() > deadline:
                raise TimeoutError(f"no packet within {TIMEOUT_SECONDS} s")
            self._connection.send(ENGINE_IO_PONG)
        return packet.Packet(encoded_packet=str(message).removeprefix(ENGINE_IO_MESSAGE))
