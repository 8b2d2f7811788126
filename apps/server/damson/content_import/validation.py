"""Validates the rows of a sheet, collecting every problem instead of stopping at the first."""

from collections.abc import Hashable, Mapping
from dataclasses import dataclass

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from damson.content_import.errors import FileProblem, ImportRejectedError
from damson.content_import.rows import ContentRow, Record, RowContext
from damson.content_import.spreadsheet import Sheet

RecordKey = tuple[Hashable, ...]


@dataclass(frozen=True, slots=True)
class ValidRow:
    row_number: int
    record: Record


def build_key(row_type: type[ContentRow], record: Mapping[str, object]) -> RecordKey:
    """Return what identifies `record`. The order of an array's elements does not matter."""
    values = (record[column] for column in row_type.key_columns)
    return tuple(tuple(sorted(value)) if isinstance(value, list) else value for value in values)


def validate_rows(row_type: type[ContentRow], sheet: Sheet, context: RowContext) -> dict[RecordKey, ValidRow]:
    """Return the distinct rows of `sheet`, or raise ImportRejectedError."""
    field_names = row_type.select_fields(sheet.columns)
    rows: dict[RecordKey, ValidRow] = {}
    problems = list(sheet.problems)
    for row_number, cells in sheet.rows.items():
        try:
            record = row_type.model_validate(cells, context=context).build_record(field_names)
        except ValidationError as error:
            problems.extend(_describe_errors(error.errors(), row_number, cells))
            continue
        first_row = rows.setdefault(build_key(row_type, record), ValidRow(row_number, record))
        if first_row.record != record:
            key_columns = ", ".join(
                row_type.model_fields[name].alias or name for name in row_type.key_columns
            )
            message = f"has the same {key_columns} as row {first_row.row_number}, but other values"
            problems.append(FileProblem(message, row_number))
    if problems:
        raise ImportRejectedError(sorted(problems, key=lambda problem: problem.row_number or 0))
    if not rows:
        raise ImportRejectedError([FileProblem("the file has no rows below its header")])
    return rows


def _describe_errors(
    errors: list[ErrorDetails], row_number: int, cells: Mapping[str, str]
) -> list[FileProblem]:
    empty_columns = [str(details["loc"][0]) for details in errors if details["type"] == "missing"]
    if len(empty_columns) > 1:
        message = (
            f"has no {', '.join(empty_columns)}; fill them in, or delete the row if it is a total or a note"
        )
        return [FileProblem(message, row_number)]
    return [_describe_error(details, row_number, cells) for details in errors]


def _describe_error(details: ErrorDetails, row_number: int, cells: Mapping[str, str]) -> FileProblem:
    column = str(details["loc"][0])
    if details["type"] == "missing":
        message = "is empty"
    elif details["type"] == "value_error":
        message = str(details["ctx"]["error"])
    else:
        message = f"{cells[column]!r} is invalid: {details['msg']}"
    return FileProblem(message, row_number, column)
