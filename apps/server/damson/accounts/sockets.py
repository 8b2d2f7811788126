from flask_socketio import SocketIO

from damson.accounts.streams import SHOPPER_NAMESPACE, accept_socket


def register_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", accept_socket, namespace=SHOPPER_NAMESPACE)
