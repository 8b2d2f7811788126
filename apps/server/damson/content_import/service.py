"""Imports a CSV file with two SQL statements for each batch of rows."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import cast
from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, Table, Text, any_, column, func, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY, insert

from damson.content_import.errors import FileProblem, ImportRejectedError
from damson.content_import.images import ImageBatch
from damson.content_import.rows import ContentRow, Record, RowContext
from damson.content_import.spreadsheet import read_sheet
from damson.content_import.validation import RecordKey, ValidRow, build_key, validate_rows
from damson.core.database import db
from damson.stores.models import Store

# Bounds the memory that stored records and statement parameters take.
ROWS_PER_BATCH = 5000


@dataclass(frozen=True, slots=True)
class ColumnChange:
    row_number: int
    column: str
    old_value: object
    new_value: object


@dataclass
class ImportSummary:
    ignored_columns: list[str]
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    changes: list[ColumnChange] = field(default_factory=list)


def import_file(row_type: type[ContentRow], path: Path, *, is_dry_run: bool) -> ImportSummary:
    """Create or update one record for each row of the file at `path`. The caller ends the transaction.

    A dry run executes the same SQL, so that the database's constraints are checked too, but stores no image.
    """
    csv_columns = row_type.get_csv_columns()
    sheet = read_sheet(path, [name for name, is_required in csv_columns.items() if is_required], csv_columns)
    images = ImageBatch(path.parent)
    store_ids_by_code = dict(db.session.execute(select(Store.code, Store.id)).all())
    rows = validate_rows(row_type, sheet, RowContext(store_ids_by_code, images.resolve_image))

    table = cast(Table, row_type.model.__table__)
    # Blocks other writers, so that two imports cannot both create one record. Readers are not blocked.
    db.session.execute(text(f"LOCK TABLE {table.name} IN SHARE ROW EXCLUSIVE MODE"))
    summary = ImportSummary(sheet.ignored_columns)
    remaining_rows = iter(rows.items())
    while batch := dict(islice(remaining_rows, ROWS_PER_BATCH)):
        if records := _select_changed_records(batch, _load_stored_records(row_type, table, batch), summary):
            _upsert_records(table, records)
    if not is_dry_run:
        images.store_images()
    return summary


def _load_stored_records(
    row_type: type[ContentRow], table: Table, rows: Mapping[RecordKey, ValidRow]
) -> dict[RecordKey, list[Record]]:
    references = literal(list({key[0] for key in rows}), ARRAY(Text))
    query = select(table).where(table.c[row_type.key_columns[0]] == any_(references))
    stored_records = defaultdict(list)
    for mapping in db.session.execute(query).mappings():
        record = dict(mapping)
        stored_records[build_key(row_type, record)].append(record)
    return stored_records


def _select_changed_records(
    rows: Mapping[RecordKey, ValidRow],
    stored_records: Mapping[RecordKey, list[Record]],
    summary: ImportSummary,
) -> list[Record]:
    """Return the new and changed records, each with its id, and count them in `summary`."""
    records: list[Record] = []
    for key, row in rows.items():
        match stored_records.get(key, []):
            case []:
                summary.created_count += 1
                records.append(row.record | {"id": uuid4()})
            case [stored_record]:
                if changes := _list_changes(row, stored_record):
                    summary.updated_count += 1
                    summary.changes.extend(changes)
                    records.append(row.record | {"id": stored_record["id"]})
                else:
                    summary.unchanged_count += 1
            case duplicates:
                ids = ", ".join(str(record["id"]) for record in duplicates)
                message = f"matches more than one stored record ({ids}); delete all but one"
                raise ImportRejectedError([FileProblem(message, row.row_number)])
    return records


def _list_changes(row: ValidRow, stored_record: Record) -> list[ColumnChange]:
    return [
        ColumnChange(row.row_number, name, stored_record[name], value)
        for name, value in row.record.items()
        # The stores are part of the key, so they can differ only in their order.
        if stored_record[name] != value and name != "store_ids"
    ]


def _upsert_records(table: Table, records: list[Record]) -> None:
    """Write `records` in one statement, as one JSON value, since bind parameters are limited to 65,535."""
    names = list(records[0])
    source = (
        func.json_to_recordset(literal(to_json(records).decode(), Text).cast(JSON))
        .table_valued(*(column(name, table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(names, select(source))
    updates = {name: statement.excluded[name] for name in names if name != "id"}
    db.session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=updates))
