"""Parses dates as people and spreadsheets write them."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime
from functools import lru_cache

# Spreadsheets append midnight to date cells. Any other time of day is rejected, not dropped.
_MIDNIGHT_SUFFIX = re.compile(r"[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$")
_SERIAL_NUMBER = re.compile(r"[0-9]{5}([.,]0+)?")
_MIN_YEAR = 2000

# Day-first and month-first formats both appear wherever both are in use, which exposes ambiguous values.
_DATE_FORMATS = (
    *("%Y-%m-%d", "%Y/%m/%d", "%Y.%m.%d"),
    *("%d.%m.%Y", "%d.%m.%y"),
    *("%d/%m/%Y", "%m/%d/%Y", "%d/%m/%y", "%m/%d/%y", "%d-%m-%Y", "%m-%d-%Y"),
    *("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%d-%b-%y", "%b %d, %Y", "%B %d, %Y"),
)


@lru_cache(maxsize=4096)
def parse_date(text: str) -> date:
    """Parse a date that has exactly one reading. Cached, because a file repeats a few dates in every row."""
    date_text = _MIDNIGHT_SUFFIX.sub("", text)
    candidates = set()
    for date_format in _DATE_FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(date_text, date_format).replace(tzinfo=UTC).date())
    if len(candidates) > 1:
        readings = " or ".join(candidate.isoformat() for candidate in sorted(candidates))
        raise ValueError(f"{text!r} is ambiguous: the order of day and month is unknown; write {readings}")
    if _SERIAL_NUMBER.fullmatch(text):
        raise ValueError(f"{text!r} is a spreadsheet serial number; format the column as a date")
    if not candidates or min(candidates).year < _MIN_YEAR:
        raise ValueError(f"{text!r} is not a date from {_MIN_YEAR} on, such as 2027-01-17 or 17.01.2027")
    return candidates.pop()
