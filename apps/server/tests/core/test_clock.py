from datetime import UTC, date, datetime

import pytest

from damson.core.clock import get_today


@pytest.mark.parametrize(
    ("now", "expected_date"),
    [
        (datetime(2027, 3, 28, 21, 59, 59, tzinfo=UTC), date(2027, 3, 28)),
        (datetime(2027, 3, 28, 22, tzinfo=UTC), date(2027, 3, 29)),
    ],
)
def test_today_is_the_date_in_the_retailers_timezone(app, clock, now, expected_date):
    clock.now = now

    with app.app_context():
        assert get_today() == expected_date
