"""The types of CSV cells: each parses the cell's text, then constrains the value."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from damson.content_import.dates import parse_date
from damson.content_import.numbers import SCIENTIFIC_NOTATION, parse_euros, parse_number

_FORMATTED_INTEGER = re.compile(r"[0-9]+[.,]00?|[0-9]{1,3}([.,][0-9]{3}){2,}")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
_SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#+)")


def check_text(text: str) -> str:
    if _SPREADSHEET_ERROR.fullmatch(text):
        raise ValueError(f"{text!r} is a spreadsheet's error value")
    if _CONTROL_CHARACTER.search(text):
        raise ValueError(f"{text!r} contains a control character")
    return text


def check_reference(text: str) -> str:
    """Reject an identifier that a spreadsheet has rewritten as a number, since it would match nothing."""
    advice = "format the column as text and enter the value again"
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(f"{text!r} is in scientific notation, which has lost digits; {advice}")
    if _FORMATTED_INTEGER.fullmatch(text):
        raise ValueError(f"{text!r} is formatted as a number; {advice}")
    if not text.isprintable():
        raise ValueError(f"{text!r} contains an invisible character")
    return text


def split_list(text: str) -> list[str]:
    """Return the distinct items of a list separated by `,`, `;` or `|`, or of a PostgreSQL array."""
    items = (item.strip(' "') for item in re.split(r"[,;|]", text.strip("{}")))
    return list(dict.fromkeys(item for item in items if item))


def split_references(text: str) -> list[str]:
    # Checked whole first, because "4,00638E+12" would otherwise be split at its decimal comma.
    try:
        check_reference(text)
    except ValueError as error:
        raise ValueError(f"{error}, with semicolons between several references") from error
    return split_list(text)


Text = Annotated[str, StringConstraints(max_length=300), AfterValidator(check_text)]
TextList = Annotated[list[Text], BeforeValidator(split_list)]
Reference = Annotated[
    str, StringConstraints(max_length=100), AfterValidator(check_text), AfterValidator(check_reference)
]
ReferenceList = Annotated[list[Reference], BeforeValidator(split_references)]
Date = Annotated[date, BeforeValidator(parse_date)]
Amount = Annotated[Decimal, Field(le=100_000, decimal_places=2)]
Euros = Annotated[Amount, BeforeValidator(parse_euros)]
Count = Annotated[int, Field(ge=1, le=1_000_000), BeforeValidator(parse_number)]
