"""A synchronous Socket.IO client, so that a test can assert that no event was sent."""

from socketio import packet
from websocket import create_connection

TIMEOUT_SECONDS = 30
ENGINE_IO_PING, ENGINE_IO_PONG, ENGINE_IO_MESSAGE = "2", "3", "4"


class StreamSocket:
    """Connects to `namespace`. `refusal` is the server's message, or None if it accepted the socket."""

    def __init__(self, server_url, namespace, auth):
        url = f"{server_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self._connection = create_connection(url, timeout=TIMEOUT_SECONDS, http_no_proxy=["127.0.0.1"])
        self._connection.recv()  # The Engine.IO handshake.
        self._send_connect(namespace, auth)
        reply = self._receive_packet()
        self.refusal = reply.data["message"] if reply.packet_type == packet.CONNECT_ERROR else None

    def wait_for_event(self):
        """Return the next event as [name, *arguments], or ["disconnect"]."""
        received = self._receive_packet()
        return ["disconnect"] if received.packet_type == packet.DISCONNECT else received.data

    def read_events(self):
        """Return the events that the server has sent so far."""
        # The server refuses this namespace, and its refusal queues behind every earlier event.
        self._send_connect("/unknown", auth=None)
        events = []
        while (received := self._receive_packet()).packet_type != packet.CONNECT_ERROR:
            events.append(received.data)
        return events

    def close(self):
        self._connection.shutdown()

    def _send_connect(self, namespace, auth):
        self._connection.send(ENGINE_IO_MESSAGE + packet.Packet(packet.CONNECT, auth, namespace).encode())

    def _receive_packet(self):
        while (message := self._connection.recv()) == ENGINE_IO_PING:
            self._connection.send(ENGINE_IO_PONG)
        return packet.Packet(encoded_packet=message.removeprefix(ENGINE_IO_MESSAGE))
