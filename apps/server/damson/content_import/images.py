"""Turns the image cells of a file into URLs."""

from pathlib import Path

from damson.media.conversion import InvalidImageError
from damson.media.service import MEDIA_URL_PREFIX, check_image, is_image_stored, store_image


class ImageBatch:
    """Checks images while rows are validated, and stores them only once the whole file is accepted."""

    def __init__(self, base_directory: Path) -> None:
        self._base_directory = base_directory.resolve()
        self._urls_by_path: dict[Path, str] = {}

    def resolve_image(self, text: str) -> str:
        """Return the URL for an `https://` URL, a stored image or a path below the base directory."""
        if text.startswith("https://"):
            return text
        if text.startswith(MEDIA_URL_PREFIX):
            if not is_image_stored(Path(text).name):
                raise ValueError(f"{text!r} is not a stored image")
            return MEDIA_URL_PREFIX + Path(text).name
        path = (self._base_directory / text.replace("\\", "/")).resolve()
        if "://" in text or not path.is_relative_to(self._base_directory):
            raise ValueError(f"{text!r} is neither an https:// URL nor inside the CSV file's directory")
        if path not in self._urls_by_path:
            try:
                self._urls_by_path[path] = check_image(path)
            except InvalidImageError as error:
                raise ValueError(f"{text!r} {error}") from error
        return self._urls_by_path[path]

    def store_images(self) -> None:
        for path in self._urls_by_path:
            store_image(path)
