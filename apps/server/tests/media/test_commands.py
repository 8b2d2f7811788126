import re

import pytest
from PIL import Image


@pytest.fixture
def add_image(app):
    return lambda path: app.test_cli_runner().invoke(args=["media", "add", str(path)])


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "Apple photo.JPG"
    Image.new("RGB", (40, 30), "red").save(path)
    return path


def test_prints_a_content_hashed_url(add_image, image_path):
    assert re.fullmatch(r"/media/[0-9a-f]{32}\.webp\n", add_image(image_path).output)


def test_gives_a_renamed_copy_the_same_url(add_image, image_path):
    first_url = add_image(image_path).output

    assert add_image(image_path.rename(image_path.with_name("copy.jpg"))).output == first_url


def test_gives_an_edited_image_a_new_url(add_image, image_path):
    first_url = add_image(image_path).output
    Image.new("RGB", (40, 30), "green").save(image_path)

    assert add_image(image_path).output != first_url


def test_serves_the_image_as_immutable_webp_without_a_credential(add_image, image_path, client):
    with client.get(add_image(image_path).output.strip()) as response:
        assert response.mimetype == "image/webp"
        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
        assert response.data[8:12] == b"WEBP"


def test_rejects_a_file_that_is_not_an_image(add_image, image_path):
    image_path.write_text("not pixels")

    result = add_image(image_path)

    assert result.exit_code == 1
    assert "is not a JPEG, PNG, WebP or GIF image" in result.output


def test_rejects_a_file_over_the_byte_limit(add_image, image_path):
    image_path.write_bytes(bytes(25_000_001))

    assert "larger than 25,000,000 bytes" in add_image(image_path).output


@pytest.mark.parametrize("path", ["/media/unknown.webp", "/media/..%2Fother.webp", "/media/a%00b.webp"])
def test_answers_404_for_an_unknown_image(client, path):
    assert client.get(path).status_code == 404
