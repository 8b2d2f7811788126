"""Reads a CSV file, as spreadsheets save it, into rows of named cells."""

import csv
import difflib
import io
import re
import sys
import unicodedata
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from damson.content_import.errors import FileProblem, ImportRejectedError

MAX_FILE_BYTES = 50_000_000
MAX_ROW_COUNT = 200_000
_HEADER_SEARCH_ROW_COUNT = 30
_DELIMITERS = ",;\t|"
_MISSPELLING_SIMILARITY = 0.8


@dataclass(frozen=True)
class Sheet:
    """The data rows of a file. `rows` maps a row number to its non-empty cells by column name."""

    columns: list[str]
    ignored_columns: list[str]
    rows: dict[int, dict[str, str]]
    problems: list[FileProblem]


@dataclass(frozen=True)
class _Header:
    row_number: int
    delimiter: str
    names: list[str]


def read_sheet(path: Path, required_columns: Collection[str], known_columns: Collection[str]) -> Sheet:
    """Read the rows below the header, which is the row that names the most `known_columns`."""
    text = _read_text(path)
    header = _find_header(text, known_columns)
    if header_problems := list(_check_header(header, required_columns, known_columns)):
        raise ImportRejectedError(header_problems)

    indexes = {name: index for index, name in enumerate(header.names) if name in known_columns}
    rows: dict[int, dict[str, str]] = {}
    problems: list[FileProblem] = []
    for row_number, cells in _iterate_records(text, header):
        if any(cells[len(header.names) :]):
            message = (
                f"has more cells than the header's {len(header.names)}; "
                f"a value that contains {header.delimiter!r} must be quoted"
            )
            problems.append(FileProblem(message, row_number))
        elif any(cells):
            rows[row_number] = {
                name: cells[index] for name, index in indexes.items() if index < len(cells) and cells[index]
            }
        if len(rows) + len(problems) > MAX_ROW_COUNT:
            raise ImportRejectedError(
                [FileProblem(f"the file has more than {MAX_ROW_COUNT:,} rows; split it")]
            )
    ignored_columns = [name for name in header.names if name and name not in known_columns]
    return Sheet(list(indexes), ignored_columns, rows, problems)


def _read_text(path: Path) -> str:
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ImportRejectedError(
            [FileProblem(f"the file is larger than {MAX_FILE_BYTES:,} bytes; split it")]
        )
    advice = 'save it as "CSV UTF-8"'
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        message = f"the file's encoding is not UTF-8 (invalid byte on line {line_number}); {advice}"
        raise ImportRejectedError([FileProblem(message)]) from error
    if "\0" in text:
        raise ImportRejectedError(
            [FileProblem(f"the file contains NUL bytes, so it is not UTF-8 text; {advice}")]
        )
    return unicodedata.normalize("NFC", text)


def _normalize_column_name(name: str) -> str:
    """Map `Product Ref`, `productRef` and `PRODUCT-REF` to `product_ref`."""
    return "_".join(re.findall(r"[^\W_]+", re.sub(r"(?<=[a-z])(?=[A-Z])", " ", name))).lower()


def _find_header(text: str, known_columns: Collection[str]) -> _Header:
    first_lines = list(islice(io.StringIO(text, newline=""), _HEADER_SEARCH_ROW_COUNT))
    candidates = [
        _Header(row_number, delimiter, [_normalize_column_name(cell) for cell in cells])
        for delimiter in _DELIMITERS
        for row_number, cells in _parse_records(first_lines, delimiter, is_strict=False)
    ]
    header = max(candidates, key=lambda row: len(set(row.names).intersection(known_columns)), default=None)
    if header is None or set(header.names).isdisjoint(known_columns):
        message = (
            f"the first {_HEADER_SEARCH_ROW_COUNT} rows contain no header; "
            f"expected the columns {', '.join(known_columns)}"
        )
        raise ImportRejectedError([FileProblem(message)])
    while not header.names[-1]:
        header.names.pop()
    return header


def _check_header(
    header: _Header, required_columns: Collection[str], known_columns: Collection[str]
) -> Iterator[FileProblem]:
    unknown_names = [name for name in header.names if name not in known_columns]
    for column in known_columns:
        if header.names.count(column) > 1:
            yield FileProblem("appears more than once in the header", header.row_number, column)
        elif column in header.names:
            continue
        # Ignoring a misspelled optional column, such as "store", would publish a local offer everywhere.
        elif similar_names := difflib.get_close_matches(column, unknown_names, 1, _MISSPELLING_SIMILARITY):
            yield FileProblem(f"is unknown; did you mean {column}?", header.row_number, similar_names[0])
        elif column in required_columns:
            yield FileProblem("is missing from the header", header.row_number, column)


def _iterate_records(text: str, header: _Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the rows below `header`, with each run of whitespace in a cell reduced to one space."""
    for row_number, cells in _parse_records(io.StringIO(text, newline=""), header.delimiter, is_strict=True):
        if row_number > header.row_number:
            # Interned, because dates, prices and categories repeat in most rows.
            yield row_number, [sys.intern(" ".join(cell.split())) for cell in cells]


def _parse_records(
    lines: Iterable[str], delimiter: str, *, is_strict: bool
) -> Iterator[tuple[int, list[str]]]:
    row_number = 0
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict):
            row_number += 1
            yield row_number, cells
    except csv.Error as error:
        message = f"is not valid CSV ({error}); check its quotation marks"
        raise ImportRejectedError([FileProblem(message, row_number + 1)]) from error
