from datetime import date

import pytest

from damson.content_import.dates import parse_date


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-17",
        "2027/01/17",
        "17.01.2027",
        "17.1.27",
        "17/01/2027",
        "1/17/2027",
        "17-01-2027",
        "17 Jan 2027",
        "January 17, 2027",
        "2027-01-17 00:00:00",
    ],
)
def test_parses_date_with_one_reading(text):
    assert parse_date(text) == date(2027, 1, 17)


def test_reads_dotted_date_day_first():
    assert parse_date("03.04.2027") == date(2027, 4, 3)


def test_names_both_readings_of_an_ambiguous_date():
    with pytest.raises(ValueError, match=r"ambiguous.*2027-03-04 or 2027-04-03"):
        parse_date("03/04/2027")


def test_names_a_serial_number():
    with pytest.raises(ValueError, match="serial number"):
        parse_date("46404")


@pytest.mark.parametrize("text", ["30.02.2027", "next week", "2027-01-17 14:30", "17.01.0027"])
def test_rejects_text_that_is_not_a_date(text):
    with pytest.raises(ValueError, match="not a date"):
        parse_date(text)
