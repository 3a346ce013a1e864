"""Re-encodes an upload from its pixels alone, so that none of its metadata is stored."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

import blurhash
from PIL import ExifTags, Image, ImageCms, ImageFilter, ImageOps

from ippuku.photos.errors import InvalidPhotoError, PhotoTooLargeError
from ippuku.photos.schemas import PhotoSize

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
# A thinner strip would be scaled down to less than one pixel.
MAX_ASPECT_RATIO = 100
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

MAX_EDGE_LENGTHS = {PhotoSize.CARD: 1280, PhotoSize.THUMBNAIL: 400}
TARGET_FILE_BYTES = 150_000
WEBP_QUALITIES = (80, 65, 50)

# The `blurhash` package is pure Python and slow, so its input is minimal.
BLURHASH_SAMPLE_LENGTH = 12
PREVIEW_SAMPLE_SIZE = (3, 3)
PREVIEW_SIZE = (24, 24)
PREVIEW_BLUR_RADIUS = 4


@dataclass(frozen=True)
class EncodedPhoto:
    files: dict[PhotoSize, bytes]
    blurhash: str
    blurred_preview: bytes


def encode_photo(content: bytes) -> EncodedPhoto:
    """Blocks for up to seconds. A request calls it through `encode_upload`."""
    image = decode_image(content)
    return EncodedPhoto(
        files={size: encode_webp(image, size) for size in PhotoSize},
        blurhash=compute_blurhash(image),
        blurred_preview=encode_blurred_preview(image),
    )


def decode_image(content: bytes) -> Image.Image:
    """Return the upright, opaque sRGB pixels of `content`, at most the size of a card."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            validate_size(source)
            edge_length = MAX_EDGE_LENGTHS[PhotoSize.CARD]
            source.thumbnail((edge_length, edge_length), Image.Resampling.LANCZOS)
            pixels = convert_to_srgb(source.convert("RGBA"), source.info.get("icc_profile"))
            orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"The image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("The body is not a complete JPEG, PNG or WebP image") from error

    # A new image has no EXIF, XMP, comment or colour profile that an encoder could copy.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    # Transposing `source` would rewrite all of its EXIF, which fails if any tag is malformed.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """iPhone photos are Display P3, and look dull if their values are read as sRGB."""
    if not icc_profile:
        return image
    srgb_profile = ImageCms.createProfile("sRGB")
    # Viewers also ignore a malformed profile. A grey or CMYK one does not apply to RGBA pixels.
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)
    return image


def validate_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoTooLargeError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")
    if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
        raise InvalidPhotoError(f"size={image.size} has an aspect ratio over {MAX_ASPECT_RATIO}")


def encode_webp(image: Image.Image, size: PhotoSize) -> bytes:
    """Use the first of `WEBP_QUALITIES` that meets `TARGET_FILE_BYTES`, or else the last."""
    resized = image.copy()
    resized.thumbnail((MAX_EDGE_LENGTHS[size], MAX_EDGE_LENGTHS[size]), Image.Resampling.LANCZOS)
    for quality in WEBP_QUALITIES:
        content = save_image(resized, image_format="WEBP", quality=quality)
        if len(content) < TARGET_FILE_BYTES:
            break
    return content


def compute_blurhash(image: Image.Image) -> str:
    length = BLURHASH_SAMPLE_LENGTH
    sample = image.resize((length, length), Image.Resampling.BOX)
    rows = [[sample.getpixel((x, y)) for x in range(length)] for y in range(length)]
    return str(blurhash.encode(rows, components_x=3, components_y=4))


def encode_blurred_preview(image: Image.Image) -> bytes:
    """Reduce `image` to nine colours before blurring it, so that sharpening recovers no face."""
    preview = (
        image.resize(PREVIEW_SAMPLE_SIZE, Image.Resampling.BOX)
        .resize(PREVIEW_SIZE, Image.Resampling.BILINEAR)
        .filter(ImageFilter.GaussianBlur(PREVIEW_BLUR_RADIUS))
    )
    return save_image(preview, image_format="JPEG", quality=70)


def save_image(image: Image.Image, *, image_format: str, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, format=image_format, quality=quality)
    return buffer.getvalue()
