from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from damson.core.clock import get_now
from damson.core.database import db
from damson.stores.models import Store
from damson.till import keys
from damson.till.models import TillKey

commands = AppGroup("till", help="Manage till keys.")


@commands.command("create-key")
@click.argument("store_code")
@click.option("--label", default="", help="Shown by list-keys, such as the lane.")
def create_key(store_code: str, label: str) -> None:
    """Create a key for the store STORE_CODE and print it as the last line."""
    store = db.session.scalar(select(Store).filter_by(code=store_code))
    if store is None:
        raise click.ClickException(f"No store has the code {store_code!r}.")
    key = keys.create_key(store.id, label)
    db.session.commit()
    click.echo(f"New key for {store.name}. It is stored as a hash and cannot be shown again.", err=True)
    click.echo(key)


@commands.command("list-keys")
def list_keys() -> None:
    """Print each key's id, store code, creation date, state and label, separated by tabs."""
    for key, store_code in keys.list_keys():
        state = "revoked" if key.revoked_at else "active"
        click.echo(f"{key.id}\t{store_code}\t{key.created_at:%Y-%m-%d}\t{state}\t{key.label}")


@commands.command("revoke-key")
@click.argument("key_id", type=click.UUID)
def revoke_key(key_id: UUID) -> None:
    """Revoke the key KEY_ID, as printed by list-keys."""
    key = db.session.get(TillKey, key_id)
    if key is None:
        raise click.ClickException(f"No till key has the id {key_id}.")
    key.revoked_at = key.revoked_at or get_now()
    db.session.commit()
    click.echo(f"Revoked {key_id}.")
