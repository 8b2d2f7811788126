import logging
from collections.abc import Callable, Mapping
from datetime import datetime
from typing import Annotated, Any, cast
from uuid import UUID

from flask import Flask, current_app, has_request_context, request
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import URL, CursorResult, DateTime, Engine, Executable, MetaData, Text, func, make_url
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from damson.core.settings import Settings

logger = logging.getLogger(__name__)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(metadata=metadata, type_annotation_map={datetime: DateTime(timezone=True), str: Text})


class RequestSession(Session):
    """Runs the callbacks of `run_after_commit` once the transaction is durable."""

    def get_bind(self, *_args: object, **_options: object) -> Engine:
        """A GET request only reads, so it runs without a transaction.

        That saves the round trips of BEGIN and COMMIT. Each statement has its own snapshot either way.
        """
        if has_request_context() and request.method == "GET":
            return cast(Engine, current_app.extensions["autocommit_engine"])
        return db.engine

    def commit(self) -> None:
        callbacks = self.info.pop("after_commit", ())
        super().commit()
        for callback in callbacks:
            try:
                callback()
            except Exception:
                # The write has succeeded, so an unreachable Redis must not fail the request.
                logger.exception("after-commit callback failed")

    def rollback(self) -> None:
        self.info.pop("after_commit", None)
        super().rollback()


db = SQLAlchemy(model_class=Base, session_options={"class_": RequestSession, "expire_on_commit": False})


def execute_plain(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` in the session's transaction without the ORM: no autoflush, no model objects.

    For the few statements that are built once and run on every request or report.
    """
    return db.session.connection().execute(statement, parameters)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` after the next `db.session.commit()`. A rollback discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    url = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": settings.database_pool_timeout_seconds,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 3,
            "tcp_user_timeout": 10_000,
            # A cluster created in the C locale defaults to SQL_ASCII, for which psycopg returns bytes.
            "client_encoding": "utf8",
            "options": f"{url.query.get('options', '')} -c timezone=UTC",
        },
    }
    db.init_app(app)
    with app.app_context():
        app.extensions["autocommit_engine"] = db.engine.execution_options(isolation_level="AUTOCOMMIT")
