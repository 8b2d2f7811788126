import re
from uuid import UUID

from flask import request
from flask_socketio import SocketIO

from damson.accounts.authentication import Shopper
from damson.accounts.streams import accept_socket
from damson.core.errors import NotFoundError
from damson.shopping_lists.access import require_member
from damson.shopping_lists.events import NAMESPACE_TEMPLATE

# Events are addressed to the lower-case, hyphenated form of the id, so no other form is accepted.
NAMESPACE_PATTERN = re.compile(
    NAMESPACE_TEMPLATE.format(list_id="([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
)


def authorize_list_stream(shopper: Shopper) -> None:
    match = NAMESPACE_PATTERN.fullmatch(request.namespace)  # type: ignore[attr-defined]  # Set by Flask-SocketIO.
    if match is None:
        raise NotFoundError("stream")
    require_member(UUID(match[1]), shopper.id)


def connect_list_stream(auth: object) -> None:
    accept_socket(auth, authorize_list_stream)


def register_handlers(socketio: SocketIO) -> None:
    # Socket.IO has no namespace parameters: "*" receives every namespace without a handler of its own.
    socketio.on_event("connect", connect_list_stream, namespace="*")
