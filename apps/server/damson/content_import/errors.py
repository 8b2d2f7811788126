"""Errors that reject an import."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class FileProblem:
    """One cause of rejection. `row_number` is 1-based, as a spreadsheet displays it."""

    message: str
    row_number: int | None = None
    column: str | None = None

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        if self.column is None:
            return f"row {self.row_number}: {self.message}"
        return f"row {self.row_number}, column {self.column}: {self.message}"


class ImportRejectedError(Exception):
    """The file has at least one problem, and nothing was written."""

    def __init__(self, problems: Sequence[FileProblem]) -> None:
        super().__init__(str(problems[0]))
        self.problems = problems
