"""Parses numbers and pack sizes as people and spreadsheets write them."""

import re
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import NamedTuple

_UNIT_SIZE_PRECISION = Decimal("0.00001")
_MAX_UNIT_SIZE = 100_000

SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?[eE][+-][0-9]+|[0-9][.,][0-9]+[eE][0-9]+")
_PLAIN_NUMBER = re.compile(r"[0-9]{1,12}|[0-9]{0,12}[.,][0-9]{1,20}")
_AMBIGUOUS_NUMBER = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
_GROUPED_NUMBER = re.compile(
    r"[1-9][0-9]{0,2}(?P<separator>[., '])[0-9]{3}((?P=separator)[0-9]{3}){0,2}"
    r"((?!(?P=separator))[.,][0-9]{1,20})?"
)
_EURO_AMOUNT = re.compile(r"(?:€|eur)? ?(?P<number>.*?)(?:[.,]-{1,2})? ?(?:€|euros?|eur)?", re.IGNORECASE)
_PACK_SIZE = re.compile(
    r"(?:(?P<count>[0-9]{1,4}) ?[x\N{MULTIPLICATION SIGN}*] ?)?"
    r"(?:(?P<amount>[0-9.,][0-9., ]*?) ?|per )?(?P<unit>[a-z]+)\.?"
)
_UNIT_SPELLINGS = {
    ("kg", "1"): "kg kilo kilos kilogram kilograms kilogramme kilogrammes",
    ("kg", "0.001"): "g gr gram grams gramme grammes",
    ("l", "1"): "l ltr liter liters litre litres",
    ("l", "0.1"): "dl deciliter deciliters decilitre decilitres",
    ("l", "0.01"): "cl centiliter centiliters centilitre centilitres",
    ("l", "0.001"): "ml milliliter milliliters millilitre millilitres",
    ("piece", "1"): "piece pieces pc pcs each",
}
_UNITS_BY_SPELLING = {
    spelling: (unit, Decimal(factor))
    for (unit, factor), spellings in _UNIT_SPELLINGS.items()
    for spelling in spellings.split()
}


class PackSize(NamedTuple):
    """The content of one pack in `kg`, `l` or `piece`."""

    unit_size: Decimal
    unit: str


def parse_number(text: str) -> Decimal:
    """Parse a non-negative number with a decimal point or comma and optional digit grouping."""
    if _AMBIGUOUS_NUMBER.fullmatch(text):
        raise ValueError(
            f"{text!r} is ambiguous: {text[-4]!r} could be a decimal or a thousands separator; "
            f"write {text[:-4]}{text[-3:]}, or use other than three decimals"
        )
    if _PLAIN_NUMBER.fullmatch(text):
        return Decimal(text.replace(",", "."))
    if match := _GROUPED_NUMBER.fullmatch(text):
        return Decimal(text.replace(match["separator"], "").replace(",", "."))
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(
            f"{text!r} is in scientific notation, which may be rounded; change the cell's format"
        )
    raise ValueError(f"{text!r} is not a non-negative number such as 2.99 or 2,99")


def parse_euros(text: str) -> Decimal:
    """Parse an amount such as `2.99`, `€ 2,99` or `3,- EUR`."""
    match = _EURO_AMOUNT.fullmatch(text)
    return parse_number(match["number"] if match and match["number"] else text)


@lru_cache(maxsize=4096)
def parse_pack_size(text: str) -> PackSize:
    """Parse a size such as `250 Gram`, `1,5 l`, `6 x 330 ml`, `4 pieces` or `per kg`."""
    match = _PACK_SIZE.fullmatch(text.lower())
    if match is None or match["unit"] not in _UNITS_BY_SPELLING:
        raise ValueError(f"{text!r} is not a pack size such as 250 g, 1.5 l, 6 x 330 ml or 4 pieces")
    unit, factor = _UNITS_BY_SPELLING[match["unit"]]
    if match["amount"] is None and factor != 1:
        raise ValueError(f"{text!r} has a unit but no amount")
    total = int(match["count"] or 1) * parse_number(match["amount"] or "1") * factor
    if total > _MAX_UNIT_SIZE:
        raise ValueError(f"{text!r} is more than {_MAX_UNIT_SIZE} {unit}")
    unit_size = total.quantize(_UNIT_SIZE_PRECISION, ROUND_HALF_UP)
    if unit_size == 0:
        raise ValueError(f"{text!r} is less than {_UNIT_SIZE_PRECISION} {unit}")
    return PackSize(unit_size, unit)
