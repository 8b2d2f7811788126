"""Stores images under names derived from their content."""

import hashlib
import io
from pathlib import Path
from uuid import uuid4

from flask import Flask
from flask_uploads import UploadSet, configure_uploads
from werkzeug.datastructures import FileStorage

from damson.media.conversion import InvalidImageError, convert_to_webp

MEDIA_URL_PREFIX = "/media/"
MAX_SOURCE_BYTES = 25_000_000
_HASH_LENGTH = 32

images = UploadSet("images", extensions=("webp",))


def init_media(app: Flask, media_directory: Path) -> None:
    """Store the images of `app` in `media_directory`."""
    app.config["UPLOADED_IMAGES_DEST"] = str(media_directory.resolve())
    app.config["UPLOADED_IMAGES_URL"] = MEDIA_URL_PREFIX
    configure_uploads(app, images)


def check_image(path: Path) -> str:
    """Return the URL path that `store_image` would return, or raise its error, without writing."""
    source, filename = _read_source(path)
    if not is_image_stored(filename):
        convert_to_webp(source)
    return images.url(filename)


def store_image(path: Path) -> str:
    """Store the image at `path`, unless it is stored already, and return its URL path."""
    source, filename = _read_source(path)
    if not is_image_stored(filename):
        upload = FileStorage(io.BytesIO(convert_to_webp(source)), filename=f"partial-{uuid4().hex}.webp")
        # Clients cache a name forever, so it must never refer to a partly written file.
        Path(images.path(images.save(upload))).replace(images.path(filename))
    return images.url(filename)


def is_image_stored(filename: str) -> bool:
    return Path(images.path(filename)).exists()


def _read_source(path: Path) -> tuple[bytes, str]:
    """Return the file's content and its stored name. Hashing the source lets a repeat skip the conversion."""
    try:
        with path.open("rb") as file:
            source = file.read(MAX_SOURCE_BYTES + 1)
    except OSError as error:
        raise InvalidImageError(f"cannot be read ({error.strerror})") from error
    if len(source) > MAX_SOURCE_BYTES:
        raise InvalidImageError(f"is larger than {MAX_SOURCE_BYTES:,} bytes")
    return source, f"{hashlib.sha256(source).hexdigest()[:_HASH_LENGTH]}.webp"
