from apiflask import APIBlueprint
from flask import Response, send_from_directory

from damson.media.service import MEDIA_URL_PREFIX, images

blueprint = APIBlueprint("media", __name__)

_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


@blueprint.get(f"{MEDIA_URL_PREFIX}<content_hash>.webp")
@blueprint.doc(hide=True)
def get_image(content_hash: str) -> Response:
    """Serve a stored image. Its name is a hash, so the response never changes."""
    response = send_from_directory(
        images.config.destination, f"{content_hash}.webp", mimetype="image/webp", max_age=_MAX_AGE_SECONDS
    )
    response.cache_control.immutable = True
    return response
