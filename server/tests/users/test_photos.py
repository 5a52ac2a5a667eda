from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.profile import build_image, put_photo
from wardiya.users.photos import MAX_PHOTO_BYTES


@pytest.fixture
async def photo_url(dispatcher_client, driver):
    return (await put_photo(dispatcher_client, driver, build_image())).json()["photoUrl"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_served_as_a_square_jpeg(dispatcher_client, driver, image_format):
    response = await put_photo(dispatcher_client, driver, build_image(image_format=image_format))

    photo = Image.open(BytesIO((await dispatcher_client.get(response.json()["photoUrl"])).content))
    assert (photo.format, photo.size) == ("JPEG", (512, 512))


async def test_photo_loses_its_metadata(dispatcher_client, driver):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private value"
    content = build_image(exif=exif, comment="private value")

    response = await put_photo(dispatcher_client, driver, content)

    photo_response = await dispatcher_client.get(response.json()["photoUrl"])
    assert b"private value" not in photo_response.content


async def test_photo_requires_sign_in(anonymous_client, photo_url):
    assert (await anonymous_client.get(photo_url)).status_code == 401


async def test_replaced_photo_has_a_new_url(dispatcher_client, driver, photo_url):
    response = await put_photo(dispatcher_client, driver, build_image())

    assert response.json()["photoUrl"] != photo_url


async def test_deleted_photo_is_no_longer_served(dispatcher_client, driver, photo_url):
    await dispatcher_client.delete(f"/drivers/{driver.id}/photo")

    assert (await dispatcher_client.get(photo_url)).status_code == 404


@pytest.mark.parametrize("content", [b"", b"text", build_image()[:-40]], ids=len)
async def test_invalid_image_is_a_field_error(dispatcher_client, driver, content):
    response = await put_photo(dispatcher_client, driver, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


async def test_file_over_the_size_limit_is_refused(dispatcher_client, driver):
    response = await put_photo(dispatcher_client, driver, bytes(MAX_PHOTO_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


async def test_image_over_the_pixel_limit_is_refused(dispatcher_client, driver):
    content = BytesIO()
    Image.new("1", (6000, 6000)).save(content, "PNG")

    response = await put_photo(dispatcher_client, driver, content.getvalue())

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
