"""The `flask content` commands."""

from collections.abc import Sequence
from pathlib import Path

import click
from flask.cli import AppGroup
from sqlalchemy.exc import DBAPIError

from damson.content_import.errors import ImportRejectedError
from damson.content_import.rows import ContentRow, CouponRow, OfferRow, StoreRow
from damson.content_import.service import ColumnChange, ImportSummary, import_file
from damson.content_import.staff_role import CONTENT_TABLES, StaffRoleError, grant_content_access
from damson.core.database import db

commands = AppGroup("content", help="Publish stores, offers and coupons.")

_ROW_TYPES: dict[str, type[ContentRow]] = {"offers": OfferRow, "stores": StoreRow, "coupons": CouponRow}
_MAX_LISTED_LINES = 50


@commands.command("import")
@click.argument("kind", type=click.Choice(list(_ROW_TYPES)))
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Check FILE and show what would change.")
def import_content(kind: str, file: Path, *, is_dry_run: bool) -> None:
    """Create and update records from the CSV file FILE: all of its rows, or none."""
    try:
        summary = import_file(_ROW_TYPES[kind], file, is_dry_run=is_dry_run)
    except ImportRejectedError as error:
        lines = _truncate_lines([str(problem) for problem in error.problems])
        raise click.ClickException("\n".join([f"nothing was imported from {file.name}", *lines])) from error
    except DBAPIError as error:
        raise click.ClickException(f"nothing was imported from {file.name}\n{error.orig}") from error
    if is_dry_run:
        db.session.rollback()
    else:
        db.session.commit()
    _print_summary(kind, summary, is_dry_run=is_dry_run)


@commands.command("grant")
@click.argument("role")
def grant_access(role: str) -> None:
    """Let the existing database role ROLE edit content, and nothing else."""
    try:
        grant_content_access(role)
    except StaffRoleError as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()
    click.echo(f"{role} can edit {', '.join(CONTENT_TABLES)}")


def _print_summary(kind: str, summary: ImportSummary, *, is_dry_run: bool) -> None:
    if summary.ignored_columns:
        click.echo(f"Warning: ignored the unknown columns {', '.join(summary.ignored_columns)}", err=True)
    for line in _truncate_lines([_describe_change(change) for change in summary.changes]):
        click.echo(line)
    click.echo(
        f"{kind}: {summary.created_count} created, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged{' (dry run: nothing was written)' if is_dry_run else ''}"
    )


def _describe_change(change: ColumnChange) -> str:
    old_value, new_value = (
        "empty" if value in (None, []) else value for value in (change.old_value, change.new_value)
    )
    return f"row {change.row_number}, column {change.column}: {old_value} -> {new_value}"


def _truncate_lines(lines: Sequence[str]) -> Sequence[str]:
    if len(lines) <= _MAX_LISTED_LINES:
        return lines
    return [*lines[:_MAX_LISTED_LINES], f"and {len(lines) - _MAX_LISTED_LINES:,} more"]
