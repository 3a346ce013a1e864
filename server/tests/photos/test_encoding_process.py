import os
import signal
import tempfile
from unittest.mock import AsyncMock

import anyio.to_process
import pytest

from ippuku.core.errors import ServiceUnavailableError
from ippuku.photos import encoding_process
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


@pytest.fixture
async def child_process_id():
    await encode_upload(iterate_chunks(encode_image()))
    return await anyio.to_process.run_sync(os.getpid)


def exit_process(_path):
    os._exit(1)


async def test_encoded_upload_leaves_no_file(temporary_directory):
    await encode_upload(iterate_chunks(encode_image()))

    assert list(temporary_directory.glob("ippuku-upload-*")) == []


async def test_rejected_upload_leaves_no_file(temporary_directory):
    with pytest.raises(InvalidPhotoError):
        await encode_upload(iterate_chunks(b"not an image"))

    assert list(temporary_directory.glob("ippuku-upload-*")) == []


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
async def test_child_process_ignores_shutdown_signal(child_process_id, signal_number):
    os.kill(child_process_id, signal_number)

    assert await anyio.to_process.run_sync(os.getpid) == child_process_id


async def test_exit_of_child_process_is_reported_as_unavailable(monkeypatch):
    monkeypatch.setattr(encoding_process, "encode_in_child_process", exit_process)

    with pytest.raises(ServiceUnavailableError):
        await encode_upload(iterate_chunks(encode_image()))


async def test_exit_during_startup_is_reported_as_unavailable(monkeypatch):
    monkeypatch.setattr(anyio.to_process, "run_sync", AsyncMock(side_effect=ProcessLookupError))

    with pytest.raises(ServiceUnavailableError):
        await encode_upload(iterate_chunks(encode_image()))
