from collections.abc import Callable
from functools import cache
from typing import TypeVar

import bcrypt
from gevent import monkey
from gevent.threadpool import ThreadPool

from damson.core.settings import get_settings

ResultT = TypeVar("ResultT")


@cache
def get_hashing_pool() -> ThreadPool:
    """One thread a process, so that a burst of sign-ins leaves processor time for the tills."""
    return ThreadPool(1)


def run_off_event_loop(function: Callable[[], ResultT]) -> ResultT:
    """bcrypt would otherwise block every other request of a gevent worker."""
    return get_hashing_pool().apply(function) if monkey.is_module_patched("socket") else function()


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return run_off_event_loop(lambda: bcrypt.hashpw(password.encode(), salt)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so that the response time does not reveal an account.
        hash_password(password)
        return False
    return run_off_event_loop(lambda: bcrypt.checkpw(password.encode(), password_hash.encode()))
