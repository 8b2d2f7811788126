import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from damson.core.database import db


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_migrations_can_be_reverted_and_applied_again(app, engine):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        remaining_tables = inspect(engine).get_table_names()
        flask_migrate.upgrade()
    engine.dispose()

    assert remaining_tables == ["alembic_version"]
