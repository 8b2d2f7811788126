"""Runs the server's own services at a past time."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime, time, timedelta

from flask import current_app

from damson.core.adapters import get_adapters
from damson.core.clock import get_today
from damson.core.settings import get_settings


@dataclass(frozen=True)
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now


def build_past_time(days_ago: int) -> datetime:
    """Return a time within opening hours that varies from day to day."""
    local_time = time(10 + days_ago % 9, days_ago * 17 % 60, tzinfo=get_settings().retailer_timezone)
    return datetime.combine(get_today() - timedelta(days_ago), local_time).astimezone(UTC)


@contextmanager
def use_fixed_time(now: datetime) -> Iterator[None]:
    adapters = get_adapters()
    current_app.extensions["adapters"] = replace(adapters, clock=FixedClock(now))
    try:
        yield
    finally:
        current_app.extensions["adapters"] = adapters
