from typing import cast

from flask import Flask, current_app
from flask_socketio import SocketIO
from werkzeug.exceptions import ServiceUnavailable
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from damson.core.adapters import Adapters, get_adapters
from damson.core.socket_manager import RedisSocketManager

# A client sends nothing but its access token.
MAX_CLIENT_MESSAGE_BYTES = 4096


def init_realtime(app: Flask, adapters: Adapters) -> SocketIO:
    return SocketIO(  # type: ignore[call-arg]  # The stubs omit `namespaces` and `transports`.
        app,
        client_manager=adapters.socket_manager,
        async_mode=adapters.socket_async_mode,
        namespaces="*",
        transports=["websocket"],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # A socket authenticates with a token and never with a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


def refuse_sockets(app: Flask) -> None:
    """Answer every WebSocket handshake with 503. One open socket would block a synchronous worker."""
    app.wsgi_app = DispatcherMiddleware(app.wsgi_app, {"/socket.io": ServiceUnavailable()})  # type: ignore[method-assign]


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def can_receive_events() -> bool:
    """Return False while this process is cut off from the events of the other processes."""
    manager = get_adapters().socket_manager
    return not isinstance(manager, RedisSocketManager) or manager.wait_until_subscribed()
