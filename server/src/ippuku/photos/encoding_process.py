"""Encodes uploads in a child process, because a thread would compete with chat for the GIL."""

from collections.abc import AsyncIterable
from pathlib import Path

import anyio
import anyio.to_process

from ippuku.photos.encoding import EncodedPhoto, encode_photo

# A single process bounds the memory of decoded images and leaves the other cores to the event loop.
encoding_limiter = anyio.CapacityLimiter(1)


async def encode_upload(chunks: AsyncIterable[bytes]) -> EncodedPhoto:
    """Collect `chunks` in a temporary file, so that a queued upload takes no memory."""
    async with anyio.NamedTemporaryFile(prefix="ippuku-upload-") as file:
        async for chunk in chunks:
            await file.write(chunk)
        await file.flush()
        return await anyio.to_process.run_sync(
            encode_file, Path(file.wrapped.name), limiter=encoding_limiter
        )


def encode_file(path: Path) -> EncodedPhoto:
    return encode_photo(path.read_bytes())
