import tempfile

import pytest

from ippuku.photos.encoding_process import encode_upload
from ippuku.photos.errors import InvalidPhotoError
from tests.photos.images import encode_image


async def iterate_chunks(content):
    for start in range(0, len(content), 100):
        yield content[start : start + 100]


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    return tmp_path


async def test_encoded_upload_leaves_no_file(temporary_directory):
    await encode_upload(iterate_chunks(encode_image()))

    assert list(temporary_directory.glob("ippuku-upload-*")) == []


async def test_rejected_upload_leaves_no_file(temporary_directory):
    with pytest.raises(InvalidPhotoError):
        await encode_upload(iterate_chunks(b"not an image"))

    assert list(temporary_directory.glob("ippuku-upload-*")) == []
