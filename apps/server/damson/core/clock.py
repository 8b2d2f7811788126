from datetime import UTC, date, datetime

from damson.core.adapters import get_adapters
from damson.core.settings import get_settings


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    return get_adapters().clock.get_now()


def get_retailer_date(timestamp: datetime) -> date:
    """Return the calendar date of `timestamp` in RETAILER_TIMEZONE."""
    return timestamp.astimezone(get_settings().retailer_timezone).date()


def get_today() -> date:
    return get_retailer_date(get_now())
