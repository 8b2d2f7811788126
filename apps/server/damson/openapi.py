"""`python -m damson.openapi FILE` writes the OpenAPI document. It needs no database and no settings."""

import json
from pathlib import Path

import click

from damson.application import create_api


@click.command()
@click.argument("output_file", type=click.Path(dir_okay=False, path_type=Path), default="openapi.json")
def write_document(output_file: Path) -> None:
    output_file.write_text(json.dumps(create_api().spec, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    write_document()
