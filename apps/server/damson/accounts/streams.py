"""Socket streams addressed to shoppers.

A socket joins the room of its session, and each event names the sessions that are live when it is
published. A session that has ended therefore receives nothing more, whichever server holds its socket.
"""

import logging
from collections.abc import Callable, Iterable, Mapping, Sequence
from functools import partial
from uuid import UUID

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import bindparam, select

from damson.accounts.authentication import Shopper, authenticate_access_token
from damson.accounts.models import Session
from damson.core.clock import get_now
from damson.core.database import db, run_after_commit
from damson.core.errors import ApiError, UnauthorizedError
from damson.core.realtime import can_receive_events, get_socketio

logger = logging.getLogger(__name__)

SHOPPER_NAMESPACE = "/me/stream"

SELECT_LIVE_SESSION_IDS = select(Session.id).where(Session.expires_at > bindparam("now"))


def list_live_session_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(SELECT_LIVE_SESSION_IDS.filter_by(user_id=user_id), {"now": get_now()}).all()


def get_room_name(session_id: UUID | str) -> str:
    return f"session:{session_id}"


def publish_after_commit(
    session_ids: Iterable[UUID | str],
    namespace: str,
    event: str,
    payload: Mapping[str, object] | None = None,
) -> None:
    """Emit `event` to the sockets of `session_ids` once the transaction commits."""
    rooms = [get_room_name(session_id) for session_id in session_ids]
    # Socket.IO treats an empty room list as a broadcast to the namespace.
    if rooms:
        # The stubs type `to` as one room, while Socket.IO also takes a list.
        emit = partial(get_socketio().emit, event, payload, to=rooms, namespace=namespace)  # type: ignore[arg-type]
        run_after_commit(emit)


def publish_receipt(session_ids: Iterable[UUID | str], receipt_id: UUID) -> None:
    publish_after_commit(session_ids, SHOPPER_NAMESPACE, "receipt", {"receiptId": str(receipt_id)})


def accept_socket(auth: object, authorize: Callable[[Shopper], object] | None = None) -> None:
    """Subscribe the connecting socket, or refuse it with the code of the ApiError that `authorize` raises."""
    if not can_receive_events():
        raise SocketRefusedError("service_unavailable")
    try:
        shopper = authenticate_socket(auth)
        if authorize:
            authorize(shopper)
        join_room(get_room_name(shopper.session_id))
    except ApiError as error:
        raise SocketRefusedError(error.code) from None
    except Exception:
        # Any other exception would leave the socket open without an answer.
        logger.exception("socket connection failed")
        raise SocketRefusedError("service_unavailable") from None


def authenticate_socket(auth: object) -> Shopper:
    token = auth.get("token") if isinstance(auth, dict) else None
    shopper = authenticate_access_token(token) if isinstance(token, str) else None
    if shopper is None:
        raise UnauthorizedError
    return shopper
