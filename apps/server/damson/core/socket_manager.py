"""Relays socket events between server processes through Redis publish/subscribe."""

import logging
import queue
import threading
import time
from collections.abc import Iterator

import redis
import socketio
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUT_SECONDS = 2
RETRY_INTERVAL_SECONDS = 0.5
MAX_QUEUED_MESSAGES = 10_000

logger = logging.getLogger(__name__)


class RedisSocketManager(socketio.PubSubManager):
    """Differs from `socketio.RedisManager` in how it handles an outage.

    Messages are published from a background queue, so a request never waits for Redis. While the
    subscription is down, sockets are disconnected and refused: an open socket would miss the other
    processes' events, whereas a client without one polls.
    """

    name = "redis"
    server: socketio.Server

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel="damson-sockets")  # type: ignore[no-untyped-call]
        # Without NoBackoff and 0 retries, redis-py would resubscribe silently and hide a gap.
        self._redis = redis.Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        self._subscribed = threading.Event()
        self._outgoing_messages: queue.Queue[str] = queue.Queue(MAX_QUEUED_MESSAGES)
        self._publisher_started = threading.Lock()

    def wait_until_subscribed(self) -> bool:
        """Return whether events arrive. A process subscribes on its first connection, hence the wait."""
        return self._subscribed.wait(REDIS_TIMEOUT_SECONDS)

    def _publish(self, data: object) -> None:
        # Started on first use, so that the thread belongs to the worker and not to a forking parent.
        if self._publisher_started.acquire(blocking=False):
            threading.Thread(target=self._publish_queued_messages, daemon=True).start()
        try:
            self._outgoing_messages.put_nowait(self.json.dumps(data))
        except queue.Full:
            logger.warning("socket event dropped: %d messages are queued", MAX_QUEUED_MESSAGES)

    def _publish_queued_messages(self) -> None:
        while True:
            self._publish_with_retries(self._outgoing_messages.get())

    def _publish_with_retries(self, message: str) -> None:
        while True:
            try:
                self._redis.publish(self.channel, message)
            except redis.RedisError:
                time.sleep(RETRY_INTERVAL_SECONDS)
            else:
                return

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._receive_messages()
            except redis.RedisError as error:
                if self._subscribed.is_set():
                    logger.warning("Redis subscription lost; disconnecting sockets", exc_info=error)
                    self._subscribed.clear()
                    self._disconnect_all_sockets()
                time.sleep(RETRY_INTERVAL_SECONDS)

    def _receive_messages(self) -> Iterator[bytes]:
        """Yield published messages until the connection fails or a PING goes unanswered."""
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            is_reply_pending = True
            while True:
                message = subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                if message is None:
                    if is_reply_pending:
                        raise redis.TimeoutError(f"no reply within {REDIS_TIMEOUT_SECONDS} s")
                    subscription.ping()
                elif message["type"] == "subscribe":
                    self._subscribed.set()
                elif message["type"] == "message":
                    yield message["data"]
                is_reply_pending = message is None

    def _disconnect_all_sockets(self) -> None:
        for namespace in list(self.get_namespaces()):
            for socket_id, _ in self.get_participants(namespace, room=None):
                self.server.disconnect(socket_id, namespace, ignore_queue=True)
