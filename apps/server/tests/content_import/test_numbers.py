from decimal import Decimal

import pytest

from damson.content_import.numbers import parse_euros, parse_pack_size


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2.99", "2.99"),
        ("2,99", "2.99"),
        ("€ 2,99", "2.99"),
        ("2,99 €", "2.99"),
        ("EUR 2.99", "2.99"),
        ("3,-", "3"),
        (".99", "0.99"),
        ("1.234,56", "1234.56"),
        ("1,234.56", "1234.56"),
        ("1 234,56 €", "1234.56"),
    ],
)
def test_parses_euro_amount(text, expected):
    assert parse_euros(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["1.234", "1,234", "€ 12,500"])
def test_rejects_separator_that_could_be_decimal_or_thousands(text):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_euros(text)


@pytest.mark.parametrize("text", ["free", "€", "-1", "NaN", "1e3", "$2.99", "1,2,3", "1.234.56"])
def test_rejects_text_that_is_not_an_amount(text):
    with pytest.raises(ValueError, match="not a non-negative number"):
        parse_euros(text)


@pytest.mark.parametrize(
    ("text", "expected_size", "expected_unit"),
    [
        ("250 Gram", "0.25", "kg"),
        ("250g", "0.25", "kg"),
        ("4.25 gr.", "0.00425", "kg"),
        ("1 000 g", "1", "kg"),
        ("2 Kilogram", "2", "kg"),
        ("per kg", "1", "kg"),
        ("1,5 l", "1.5", "l"),
        ("0,750 L", "0.75", "l"),
        ("75 cl", "0.75", "l"),
        ("6 x 330 ml", "1.98", "l"),
        ("6\N{MULTIPLICATION SIGN}0,33l", "1.98", "l"),
        ("4 pieces", "4", "piece"),
        ("2 x 10 pcs", "20", "piece"),
        ("each", "1", "piece"),
    ],
)
def test_parses_pack_size(text, expected_size, expected_unit):
    assert parse_pack_size(text) == (Decimal(expected_size), expected_unit)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("250", "not a pack size"),
        ("12 oz", "not a pack size"),
        ("400-500 g", "not a pack size"),
        ("ml", "no amount"),
        ("0 g", "less than"),
        ("1.000 g", "ambiguous"),
    ],
)
def test_rejects_unusable_pack_size(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_pack_size(text)
