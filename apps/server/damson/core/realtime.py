from typing import cast

from flask import Flask, current_app
from flask_socketio import SocketIO

from damson.core.adapters import Adapters


def init_realtime(app: Flask, adapters: Adapters) -> SocketIO:
    return SocketIO(
        app,
        client_manager=adapters.socket_manager,
        async_mode=adapters.socket_async_mode,
        namespaces="*",
        transports=["websocket"],
        # A socket authenticates with a token and never with a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])
