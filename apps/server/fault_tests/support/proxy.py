import select
import socket
import socketserver
from contextlib import suppress
from threading import Thread
from urllib.parse import urlsplit

from dev_server.stack.processes import LOOPBACK_HOST

BUFFER_BYTES = 65536


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        if self.server.is_cut:
            return
        with suppress(OSError), socket.create_connection(self.server.upstream_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            for connection in peers:
                connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while True:
                [source, *_], _, _ = select.select(list(peers), [], [])
                if not (chunk := source.recv(BUFFER_BYTES)):
                    return
                peers[source].sendall(chunk)


class TcpProxy(socketserver.ThreadingTCPServer):
    """Forwards to the host of `upstream_url`, so that a test can cut one client off from a shared service."""

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, upstream_url, default_port):
        super().__init__((LOOPBACK_HOST, 0), ForwardingHandler)
        upstream = urlsplit(upstream_url)
        self.upstream_address = (upstream.hostname, upstream.port or default_port)
        credentials, separator, _ = upstream.netloc.rpartition("@")
        netloc = f"{credentials}{separator}{LOOPBACK_HOST}:{self.server_address[1]}"
        self.url = upstream._replace(netloc=netloc).geturl()
        self.is_cut = False
        self._connections = []
        Thread(target=self.serve_forever, daemon=True).start()

    def process_request(self, request, client_address):
        self._connections.append(request)
        super().process_request(request, client_address)

    def cut_connections(self):
        """Close the open connections, and close new ones at once until `restore_connections`."""
        self.is_cut = True
        while self._connections:
            with suppress(OSError):  # The client may have closed it already.
                self._connections.pop().shutdown(socket.SHUT_RDWR)

    def restore_connections(self):
        self.is_cut = False

    def close(self):
        self.shutdown()
        self.server_close()
