import io

import pytest
from PIL import ExifTags, Image

from damson.media.conversion import InvalidImageError, convert_to_webp


def encode_image(image, image_format="PNG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_image(image, image_format="PNG", **options):
    return Image.open(io.BytesIO(convert_to_webp(encode_image(image, image_format, **options))))


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGB", "JPEG"), ("CMYK", "JPEG"), ("L", "PNG"), ("P", "GIF"), ("RGB", "WEBP")]
)
def test_converts_to_webp(mode, image_format):
    assert convert_image(Image.new(mode, (8, 8)), image_format).format == "WEBP"


def test_scales_a_large_image_down_in_proportion():
    assert convert_image(Image.new("RGB", (2400, 1600))).size == (1200, 800)


def test_does_not_enlarge_a_small_image():
    assert convert_image(Image.new("RGB", (300, 200))).size == (300, 200)


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert convert_image(Image.new("RGB", (300, 200)), "JPEG", exif=exif).size == (200, 300)


def test_removes_exif_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Photographer"

    assert not convert_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif).getexif()


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("P", {"transparency": 0})])
def test_keeps_transparency(mode, options):
    assert convert_image(Image.new(mode, (8, 8)), **options).getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize("source", [b"", b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
def test_rejects_a_file_that_is_not_an_image(source):
    with pytest.raises(InvalidImageError, match="is not a JPEG"):
        convert_to_webp(source)


def test_rejects_a_truncated_image():
    source = encode_image(Image.effect_noise((200, 200), 50))

    with pytest.raises(InvalidImageError, match="corrupt"):
        convert_to_webp(source[: len(source) // 2])


@pytest.mark.parametrize("edge_pixels", [8001, 10_000, 14_000])
def test_rejects_a_decompression_bomb(edge_pixels):
    source = encode_image(Image.new("1", (edge_pixels, edge_pixels)))

    with pytest.raises(InvalidImageError, match="more than 64,000,000 pixels"):
        convert_to_webp(source)
