"""The privileges of the database role that staff edit content with."""

from sqlalchemy import text

from damson.core.database import db

CONTENT_TABLES = ("stores", "offers", "coupons", "campaigns", "rewards", "recipes", "ingredients")


class StaffRoleError(Exception):
    """The role is missing, or can access more than the content tables."""


def grant_content_access(role_name: str) -> None:
    """Let the existing role `role_name` edit the content tables. Only their owner's privileges are needed."""
    parameters = {"role_name": role_name, "content_tables": list(CONTENT_TABLES)}
    quoted_name = db.session.scalar(
        text("SELECT quote_ident(rolname) FROM pg_roles WHERE rolname = :role_name"), parameters
    )
    if quoted_name is None:
        raise StaffRoleError(f"role {role_name!r} does not exist; create it with CREATE ROLE first")
    readable_tables = db.session.scalars(
        text(
            "SELECT relname FROM pg_class"
            " WHERE relkind = 'r' AND relnamespace = to_regnamespace(quote_ident(current_schema()))"
            " AND relname <> ALL(:content_tables)"
            " AND has_any_column_privilege(CAST(:role_name AS name), oid, 'SELECT')"
            " ORDER BY relname"
        ),
        parameters,
    ).all()
    if readable_tables:
        raise StaffRoleError(
            f"role {role_name!r} can read {', '.join(readable_tables)}; use a role without other privileges"
        )
    db.session.connection().exec_driver_sql(
        f"GRANT SELECT, INSERT, UPDATE, DELETE ON {', '.join(CONTENT_TABLES)} TO {quoted_name}",
        execution_options={"no_parameters": True},
    )
