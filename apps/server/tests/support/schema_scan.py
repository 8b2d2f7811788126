from sqlalchemy import inspect, text


def find_tables_containing(database, value):
    """Return the tables with `value` in any column. It reads the catalogue, so it covers every table."""
    return {
        table_name
        for table_name in inspect(database.get_bind()).get_table_names()
        if database.scalar(
            text(f'SELECT count(*) FROM "{table_name}" AS r WHERE lower(r::text) ~ :pattern'),
            {"pattern": rf"\m{str(value).lower()}\M"},
        )
    }
