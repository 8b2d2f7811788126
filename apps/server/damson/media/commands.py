"""The `flask media` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup

from damson.media.conversion import InvalidImageError
from damson.media.service import store_image

commands = AppGroup("media", help="Manage the images of published content.")


@commands.command("add")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def add_image(file: Path) -> None:
    """Store the image FILE and print the value for an image_url column."""
    try:
        click.echo(store_image(file))
    except InvalidImageError as error:
        raise click.ClickException(f"{file} {error}") from error
