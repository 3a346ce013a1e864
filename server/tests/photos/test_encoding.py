from io import BytesIO

import blurhash
import pytest
from PIL import Image, ImageChops, ImageDraw

from ippuku.photos.encoding import encode_photo
from ippuku.photos.schemas import PhotoSize
from tests.photos.images import build_display_p3_profile, encode_image


def test_card_of_detailed_photo_is_under_150_kb():
    texture = Image.effect_noise((240, 320), 25).resize((1500, 2000), Image.Resampling.BICUBIC)

    encoded = encode_photo(encode_image(texture, quality=95))

    assert len(encoded.files[PhotoSize.CARD]) < 150_000


@pytest.mark.parametrize(
    ("icc_profile", "expected_color"),
    [
        pytest.param(build_display_p3_profile(), (255, 0, 0), id="Display P3"),
        pytest.param(b"malformed", (234, 51, 35), id="malformed"),
        pytest.param(None, (234, 51, 35), id="missing"),
    ],
)
def test_pixels_are_converted_from_the_color_profile_to_srgb(icc_profile, expected_color):
    content = encode_image(Image.new("RGB", (60, 80), (234, 51, 35)), icc_profile=icc_profile)

    card = Image.open(BytesIO(encode_photo(content).files[PhotoSize.CARD]))

    assert card.getpixel((30, 40)) == pytest.approx(expected_color, abs=8)


def test_blurhash_has_the_colour_of_the_photo():
    encoded = encode_photo(encode_image(Image.new("RGB", (60, 80), (200, 40, 40))))

    assert blurhash.decode(encoded.blurhash, 4, 4)[2][2] == pytest.approx([200, 40, 40], abs=25)


def test_blurred_preview_is_the_same_for_photos_that_differ_in_features():
    previews = []
    for eye_x in (110, 170):
        image = Image.new("RGB", (300, 300), "white")
        ImageDraw.Draw(image).rectangle((eye_x, 120, eye_x + 20, 140), fill="black")
        encoded = encode_photo(encode_image(image, image_format="PNG"))
        previews.append(Image.open(BytesIO(encoded.blurred_preview)))

    assert ImageChops.difference(*previews).getbbox() is None
