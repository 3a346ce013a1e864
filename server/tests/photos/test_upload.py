from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from ippuku.photos import service
from ippuku.photos.encoding import MAX_PHOTO_BYTES
from ippuku.photos.encoding_process import encode_upload
from tests.photos.images import (
    build_display_p3_profile,
    build_png_with_declared_size,
    download_image,
    encode_image,
    post_photo,
    upload_photo,
)


def build_rotated_jpeg_with_gps():
    """The stored pixels are landscape with a red left half, which is the top when upright."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 39.0, 29.0)}
    return encode_image(
        image,
        exif=exif,
        comment="private",
        xmp=b"<private/>",
        icc_profile=build_display_p3_profile(),
    )


async def test_orientation_6_is_stored_upright(client):
    photo = await upload_photo(client, build_rotated_jpeg_with_gps())

    card = await download_image(client, photo["cardUrl"])

    assert card.size == (40, 80)
    assert card.getpixel((20, 10)) == pytest.approx((255, 0, 0), abs=20)


@pytest.mark.parametrize("url_key", ["cardUrl", "thumbnailUrl"])
async def test_stored_photo_has_no_metadata(client, url_key):
    photo = await upload_photo(client, build_rotated_jpeg_with_gps())

    image = await download_image(client, photo[url_key])

    assert not image.info.keys() & {"exif", "xmp", "comment", "icc_profile"}


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "1"), ("WEBP", "RGBA")],
)
async def test_accepted_format_is_served_as_webp(client, image_format, mode):
    content = encode_image(Image.new(mode, (1500, 30)), image_format=image_format)

    photo = await upload_photo(client, content)

    assert (await download_image(client, photo["cardUrl"])).format == "WEBP"


async def test_malformed_exif_tag_does_not_prevent_rotation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # Renumbers the text tag Make (0x010F) as XResolution (0x011A), which must be a rational.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")
    content = encode_image(Image.new("RGB", (80, 40)), image_format="WEBP", exif=malformed_exif)

    photo = await upload_photo(client, content)

    assert (await download_image(client, photo["cardUrl"])).size == (40, 80)


async def test_transparent_pixels_become_white(client):
    content = encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), image_format="PNG")

    photo = await upload_photo(client, content)

    assert (await download_image(client, photo["cardUrl"])).getpixel((5, 5)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("url_key", "expected_size"), [("cardUrl", (960, 1280)), ("thumbnailUrl", (300, 400))]
)
async def test_large_photo_is_scaled_down(client, url_key, expected_size):
    photo = await upload_photo(client, encode_image(Image.new("RGB", (1500, 2000))))

    assert (await download_image(client, photo[url_key])).size == expected_size


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="text"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image(Image.new("RGB", (1, 5000))), id="strip"),
        *(
            pytest.param(
                encode_image(Image.effect_noise((200, 200), 50), image_format=image_format)[:5000],
                id=f"truncated {image_format}",
            )
            for image_format in ("JPEG", "PNG", "WEBP")
        ),
    ],
)
async def test_unreadable_image_is_refused(client, content):
    response = await post_photo(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")


@pytest.mark.parametrize("size", [(8001, 8000), (60_000, 60_000)])
async def test_image_over_64_megapixels_is_refused_by_its_header(client, size):
    response = await post_photo(client, build_png_with_declared_size(*size))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413)]
)
async def test_body_is_limited_to_10_mb(client, byte_count, expected_status):
    response = await post_photo(client, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


async def test_61st_upload_in_an_hour_is_refused(client):
    for _ in range(60):
        await post_photo(client, b"")

    response = await post_photo(client, encode_image())

    assert response.status_code == 429


async def test_encoding_holds_no_database_connection(app, client, monkeypatch):
    connection_counts = []

    async def encode_and_count_connections(chunks):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await encode_upload(chunks)

    monkeypatch.setattr(service, "encode_upload", encode_and_count_connections)

    await upload_photo(client)

    assert connection_counts == [0]


async def test_photo_is_served_without_session_and_cached_as_immutable(client, anonymous_client):
    photo = await upload_photo(client)

    response = await anonymous_client.get(photo["cardUrl"])

    assert "immutable" in response.headers["Cache-Control"]


async def test_unknown_photo_is_not_found(client):
    assert (await client.get(f"/photos/{uuid4()}/card")).status_code == 404
