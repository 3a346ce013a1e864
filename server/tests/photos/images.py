"""Builds image files and uploads them."""

import struct
import zlib
from io import BytesIO

from PIL import Image, ImageCms

DISPLAY_P3_PRIMARIES = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def encode_image(image=None, *, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (60, 80), "teal")).save(buffer, image_format, **options)
    return buffer.getvalue()


def build_png_with_declared_size(width, height):
    """Return a small PNG whose header claims the given size."""
    content = bytearray(encode_image(image_format="PNG"))
    content[16:24] = struct.pack(">II", width, height)
    content[29:33] = struct.pack(">I", zlib.crc32(content[12:29]))
    return bytes(content)


def build_display_p3_profile():
    """Return an ICC profile with the transfer curve of sRGB and the primaries of Display P3."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for tag, primary in DISPLAY_P3_PRIMARIES.items():
        (tag_offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, tag_offset + 8, *(round(x * 65536) for x in primary))
    return bytes(profile)


async def post_photo(client, content):
    return await client.post("/api/photos", content=content, headers={"Content-Type": "image/jpeg"})


async def upload_photo(client, content=None):
    response = await post_photo(client, content or encode_image())
    return response.raise_for_status().json()


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).raise_for_status().content))
