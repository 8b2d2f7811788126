"""Validates an image and converts it to a WebP that suits a phone screen."""

import io
import warnings

from PIL import Image, ImageOps, UnidentifiedImageError

MAX_EDGE_PIXELS = 1200
MAX_SOURCE_PIXELS = 64_000_000
_SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
_WEBP_QUALITY = 85


class InvalidImageError(ValueError):
    """The file cannot be published as an image."""


def convert_to_webp(source: bytes) -> bytes:
    """Return `source` upright, at most `MAX_EDGE_PIXELS` a side, with its transparency and without EXIF."""
    image = _decode_image(source)
    # A CMYK or greyscale profile does not describe the converted pixels.
    icc_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), Image.Resampling.LANCZOS)
    output = io.BytesIO()
    image.save(output, "WEBP", quality=_WEBP_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def _decode_image(source: bytes) -> Image.Image:
    too_large_message = f"has more than {MAX_SOURCE_PIXELS:,} pixels"
    try:
        # Opening reads only the header, so the stricter limit below applies before any pixel is decoded.
        with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
            image = Image.open(io.BytesIO(source), formats=_SOURCE_FORMATS)
        if image.width * image.height <= MAX_SOURCE_PIXELS:
            return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(too_large_message) from error
    except UnidentifiedImageError as error:
        raise InvalidImageError("is not a JPEG, PNG, WebP or GIF image") from error
    # Pillow's decoders report corrupt data with any of these three.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"is a corrupt image ({error})") from error
    raise InvalidImageError(too_large_message)
