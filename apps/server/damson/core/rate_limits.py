from ipaddress import ip_address

from flask import Flask, request
from flask_limiter import Limiter

from damson.core.settings import get_settings


def is_trusted_proxy(address: str) -> bool:
    try:
        parsed_address = ip_address(address)
    except ValueError:
        return False
    return any(parsed_address in network for network in get_settings().trusted_proxies)


def get_client_address() -> str:
    """Return the nearest hop that is not in TRUSTED_PROXIES. A client can forge every hop before it."""
    hops = [hop.strip() for hop in request.headers.get("X-Forwarded-For", "").split(",") if hop.strip()]
    address = request.remote_addr or ""
    while hops and is_trusted_proxy(address):
        address = hops.pop()
    return address


# While Redis is unreachable, each process counts in its own memory.
limiter = Limiter(key_func=get_client_address, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, storage_url: str) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = storage_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"socket_connect_timeout": 1, "socket_timeout": 1}
    limiter.init_app(app)
